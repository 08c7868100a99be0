import masterData from '@assets/master-data.json';

import { shiftDate } from './dates';
import {
  findCourseId,
  getCoveredYears,
  getRacecourse,
  listMasterRaces,
  MASTER_DATA_VERSION,
  RACECOURSES,
} from './masterData';
import { GRADES, SURFACES } from './race';
import { getRaceNameKey } from './raceNameKey';

const races = listMasterRaces();

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listSpellings({ name, aliases }) {
  return [name.en, name.ja, ...aliases];
}

describe('the bundled asset', () => {
  it('has a version of the form YYYY.NN', () => {
    expect(MASTER_DATA_VERSION).toMatch(/^\d{4}\.\d{2}$/);
  });

  it('holds 3,191 races', () => {
    expect(races).toHaveLength(3191);
  });

  it.each([
    ['central', 11],
    ['local', 15],
  ])('holds every %s racecourse', (organiser, expectedCount) => {
    expect(RACECOURSES.filter((course) => course.organiser === organiser)).toHaveLength(
      expectedCount,
    );
  });

  it('gives every race its own id', () => {
    expect(findDuplicates(races.map((race) => race.id))).toEqual([]);
  });

  it('uses a race number once for each date and course', () => {
    const keys = races
      .filter((race) => race.raceNumber !== null)
      .map((race) => `${race.date} ${race.courseId} ${race.raceNumber}`);

    expect(findDuplicates(keys)).toEqual([]);
  });

  it('lists the races in date order', () => {
    const dates = races.map((race) => race.date);

    expect(dates).toEqual([...dates].sort());
  });

  it.each([
    ['a real date', ({ date }) => shiftDate(date, 0) === date],
    [
      'a scheduled date that is another real date, or none',
      ({ date, scheduledDate }) =>
        scheduledDate === null ||
        (scheduledDate !== date && shiftDate(scheduledDate, 0) === scheduledDate),
    ],
    ['a known course', ({ courseId }) => RACECOURSES.some(({ id }) => id === courseId)],
    ['a known grade', ({ grade }) => GRADES.includes(grade)],
    ['a known surface', ({ surface }) => SURFACES.includes(surface)],
    ['a distance of 1,000 to 3,600 m', ({ distanceM }) => distanceM >= 1000 && distanceM <= 3600],
    [
      'a race number of 1 to 12, or none',
      ({ raceNumber }) => raceNumber === null || (raceNumber >= 1 && raceNumber <= 12),
    ],
    ['a name in each language', ({ name }) => name.en && name.ja && name.en !== name.ja],
  ])('gives every race %s', (_description, isValid) => {
    expect(races.filter((race) => !isValid(race))).toEqual([]);
  });

  it('has a race for every name', () => {
    const usedNameIds = new Set(races.map((race) => race.id.slice('YYYY-'.length)));

    expect(masterData.raceNames.filter(({ id }) => !usedNameIds.has(id))).toEqual([]);
  });

  it('resolves every spelling of a race name to that name alone', () => {
    const unresolvedSpellings = masterData.raceNames.flatMap((entry) =>
      listSpellings(entry).filter((spelling) => getRaceNameKey(spelling) !== entry.id),
    );

    expect(unresolvedSpellings).toEqual([]);
  });

  it('resolves every spelling of a course to that course', () => {
    const unresolvedSpellings = masterData.racecourses.flatMap((course) =>
      listSpellings(course).filter((spelling) => findCourseId(spelling) !== course.id),
    );

    expect(unresolvedSpellings).toEqual([]);
  });
});

describe('listMasterRaces', () => {
  it('builds a race from its row and its name', () => {
    expect(races).toContainEqual({
      id: '2026-arima-kinen',
      source: 'master',
      scheduledDate: null,
      isNumberConfirmed: false,
      nameSource: 'master',
      raceClass: null,
      date: '2026-12-27',
      courseId: 'nakayama',
      raceNumber: 11,
      name: { en: 'Arima Kinen', ja: '有馬記念' },
      grade: 'G1',
      surface: 'turf',
      distanceM: 2500,
    });
  });
});

describe('getCoveredYears', () => {
  it.each([
    ['central', { firstYear: 2006, lastYear: 2027 }],
    ['local', { firstYear: 2018, lastYear: 2027 }],
  ])('returns the years of the %s races', (organiser, expected) => {
    expect(getCoveredYears(organiser)).toEqual(expected);
  });
});

describe('getRacecourse', () => {
  it('returns the names and the organiser', () => {
    expect(getRacecourse('oi')).toMatchObject({
      name: { en: 'Oi', ja: '大井' },
      organiser: 'local',
    });
  });

  it('throws for an unknown courseId', () => {
    expect(() => getRacecourse('ascot')).toThrow('Unknown courseId "ascot"');
  });
});

describe('findCourseId', () => {
  it.each(['TOKYO', 'ｔｏｋｙｏ', '　東京 ', '府中'])('reads "%s" as tokyo', (text) => {
    expect(findCourseId(text)).toBe('tokyo');
  });

  it.each(['', 'Ascot', '東', 'Tokyo Dome', 'constructor'])('returns null for "%s"', (text) => {
    expect(findCourseId(text)).toBeNull();
  });
});
