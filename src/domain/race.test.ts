import { getDistanceCategory } from './race';

describe('getDistanceCategory', () => {
  it.each([
    [1600, 'short'],
    [1601, 'medium'],
    [2200, 'medium'],
    [2201, 'long'],
  ])('classifies %i m as %s', (distanceM, expected) => {
    expect(getDistanceCategory(distanceM)).toBe(expected);
  });
});
