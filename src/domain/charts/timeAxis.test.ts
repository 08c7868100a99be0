import fc from 'fast-check';

import { shiftDate } from '@/domain/dates';

import { createScale } from './axes';
import { estimateLabelWidth } from './labelMetrics';
import { createTimeAxis } from './timeAxis';

const anyAxis = fc
  .record({
    startOffset: fc.nat(1500),
    dayCount: fc.oneof(
      fc.integer({ min: 1, max: 150 }),
      fc.integer({ min: 1, max: 900 }),
      fc.integer({ min: 1, max: 15_000 }),
    ),
    width: fc.integer({ min: 170, max: 320 }),
    language: fc.constantFrom('en', 'ja'),
  })
  .map(({ startOffset, dayCount, width, language }) => {
    const startDate = shiftDate('1985-01-01', startOffset);
    const dateRange = { startDate, endDate: shiftDate(startDate, dayCount) };
    return { width, ...createTimeAxis(dateRange, width, language) };
  });

function assertForAnyAxis(checkAxis) {
  fc.assert(fc.property(anyAxis, checkAxis), { seed: 1, numRuns: 1000 });
}

it.each([
  ['one day', '2026-12-26', '2026-12-27', ['Dec 26', 'Dec 27']],
  ['a month', '2026-12-01', '2026-12-27', ['Dec 6', 'Dec 13', 'Dec 20', 'Dec 27']],
  ['a year', '2026-01-01', '2026-12-27', ['Jan', 'Apr', 'Jul', 'Oct']],
  ['a winter', '2026-10-20', '2027-02-10', ['Nov 2026', 'Dec 2026', 'Jan 2027', 'Feb 2027']],
  ['two years', '2025-01-04', '2026-12-19', ['Jul 2025', 'Jan 2026', 'Jul 2026']],
  ['twenty years', '2006-06-01', '2026-12-27', ['2010', '2015', '2020', '2025']],
])('labels %s', (_, startDate, endDate, expectedLabels) => {
  const { ticks } = createTimeAxis({ startDate, endDate }, 260, 'en');

  expect(ticks.map((tick) => tick.label)).toEqual(expectedLabels);
});

it('always has a tick', () => {
  assertForAnyAxis(({ ticks }) => {
    expect(ticks).not.toHaveLength(0);
  });
});

it('never repeats a label', () => {
  assertForAnyAxis(({ ticks }) => {
    expect(new Set(ticks.map((tick) => tick.label)).size).toBe(ticks.length);
  });
});

it('spaces the ticks evenly, apart from the lengths of months', () => {
  assertForAnyAxis(({ ticks }) => {
    const gaps = ticks.slice(1).map((tick, index) => tick.value - ticks[index].value);

    expect(Math.max(0, ...gaps) - Math.min(...gaps)).toBeLessThanOrEqual(3);
  });
});

it('never lets two labels collide', () => {
  assertForAnyAxis(({ width, ...axis }) => {
    const scale = createScale(axis, [0, width]);
    const edges = axis.ticks.flatMap(({ value, label }) => [
      scale(value) - estimateLabelWidth(label) / 2,
      scale(value) + estimateLabelWidth(label) / 2,
    ]);

    expect(edges).toEqual(edges.toSorted((first, second) => first - second));
  });
});
