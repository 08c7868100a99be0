import { listStripDates } from './dayStrip';

const TODAY = '2027-01-09';

it('centres the strip on a past date', () => {
  expect(listStripDates('2026-12-31', TODAY, 3)).toEqual([
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
  ]);
});

it('ends the strip two days after today', () => {
  expect(listStripDates(TODAY, TODAY, 7).at(-1)).toBe('2027-01-11');
});
