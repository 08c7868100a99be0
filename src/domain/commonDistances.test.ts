import { getCommonDistances } from './commonDistances';

it('gives the distances of the course and surface', () => {
  expect(getCommonDistances('tokyo', 'dirt')).toEqual([1300, 1400, 1600, 2100]);
});

it('gives the dirt distances of a dirt-only course before a surface is chosen', () => {
  expect(getCommonDistances('obihiro', null)).toEqual([200]);
});

it('gives general distances for an overseas race', () => {
  expect(getCommonDistances('overseas', 'turf')).toEqual([1200, 1400, 1600, 1800, 2000]);
});
