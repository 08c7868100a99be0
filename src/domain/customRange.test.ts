import { findRangePreset, getPresetRange, setRangeBound } from './customRange';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };

it.each([
  ['lastWeek', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
])('gives %s on %s as %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

it('finds the preset that equals a range', () => {
  expect(findRangePreset(DECEMBER, '2027-01-09')).toBe('lastMonth');
});

it('finds no preset for any other range', () => {
  expect(findRangePreset(DECEMBER, '2027-02-09')).toBeNull();
});

it('keeps the other bound when the bounds stay in order', () => {
  expect(setRangeBound(DECEMBER, 'startDate', '2026-12-20')).toEqual({
    startDate: '2026-12-20',
    endDate: '2026-12-31',
  });
});

it('moves the other bound when the bounds would cross', () => {
  expect(setRangeBound(DECEMBER, 'endDate', '2026-11-20')).toEqual({
    startDate: '2026-11-20',
    endDate: '2026-11-20',
  });
});
