import courseDistances from '@assets/course-distances.json';

import {
  findOnlySurface,
  getCommonDistances,
  listCommonConditions,
  listCourseSurfaces,
} from './commonDistances';
import { RACECOURSES } from './masterData';
import { SURFACES } from './race';

it('lists the most frequent conditions of a course first', () => {
  expect(listCommonConditions('nakayama', null).slice(0, 3)).toEqual([
    { surface: 'dirt', distanceM: 1800 },
    { surface: 'dirt', distanceM: 1200 },
    { surface: 'turf', distanceM: 1600 },
  ]);
});

it.each([
  ['tokyo', 'dirt', [1300, 1400, 1600, 2100]],
  ['nakayama', null, [1200, 1600, 1800, 2000, 2200, 2400, 2500, 3600]],
  ['obihiro', null, [200]],
  ['overseas', 'turf', [1200, 1400, 1600, 1800, 2000, 2400]],
])('gives the distances of %s on %s in ascending order', (courseId, surface, expected) => {
  expect(getCommonDistances(courseId, surface)).toEqual(expected);
});

it.each([
  ['nakayama', ['turf', 'dirt', 'jump']],
  ['morioka', ['turf', 'dirt']],
  ['overseas', ['turf', 'dirt', 'jump']],
])('lists the surfaces of %s', (courseId, expected) => {
  expect(listCourseSurfaces(courseId)).toEqual(expected);
});

it.each([
  ['oi', 'dirt'],
  ['morioka', null],
])('finds the only surface of %s: %s', (courseId, expected) => {
  expect(findOnlySurface(courseId)).toBe(expected);
});

describe('the asset', () => {
  it('covers every course in Japan', () => {
    expect([...Object.keys(courseDistances), 'overseas', 'other']).toEqual(
      RACECOURSES.map((course) => course.id),
    );
  });

  it('holds 235 valid rows', () => {
    const validRows = Object.values(courseDistances)
      .flat()
      .filter(([surface]) => SURFACES.includes(surface))
      .filter(([, distanceM]) => distanceM >= 200 && distanceM <= 5000);

    expect(validRows).toHaveLength(235);
  });
});
