import { getHeatmapColor } from './heatmapMetrics';

it.each([
  ['returnRate', 0, 'rgba(184, 62, 58, 1)'],
  ['returnRate', 50, 'rgba(129, 64, 95, 1)'],
  ['returnRate', 100, 'rgba(74, 66, 132, 1)'],
  ['returnRate', 200, 'rgba(18, 128, 84, 1)'],
  ['returnRate', 5_000_000, 'rgba(18, 128, 84, 1)'],
  ['hitRate', 50, 'rgba(74, 66, 132, 1)'],
  ['hitRate', 100, 'rgba(18, 128, 84, 1)'],
  ['hitRate', null, '#45454D'],
])('colours a %s of %s as %s', (metric, rate, expectedColor) => {
  expect(getHeatmapColor(rate, metric)).toBe(expectedColor);
});
