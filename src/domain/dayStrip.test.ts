import { centerStripRange, updateStripRange } from './dayStrip';

const TODAY = '2027-01-09';
const STRIP_RANGE = { startDate: '2026-12-23', endDate: '2026-12-29' };

it('centres the strip on a past date', () => {
  expect(centerStripRange('2026-12-26', TODAY)).toEqual(STRIP_RANGE);
});

it('ends the strip today when centring would show the future', () => {
  expect(centerStripRange('2027-01-08', TODAY)).toEqual({
    startDate: '2027-01-03',
    endDate: TODAY,
  });
});

it('keeps the strip when an inner day is selected', () => {
  expect(updateStripRange(STRIP_RANGE, '2026-12-24', TODAY)).toEqual(STRIP_RANGE);
});

it('re-centres the strip when its first day is selected', () => {
  expect(updateStripRange(STRIP_RANGE, '2026-12-23', TODAY)).toEqual({
    startDate: '2026-12-20',
    endDate: '2026-12-26',
  });
});
