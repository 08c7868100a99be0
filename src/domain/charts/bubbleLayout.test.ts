import { createBubbleLayout } from './bubbleLayout';
import { LABEL_HEIGHT } from './labelMetrics';
import { findTappedColumn } from './plot';
import { getPlottedRate } from './rateAxis';

const COURSES = [
  { stakeYen: 900_000, payoutYen: 0 },
  { stakeYen: 500, payoutYen: 400 },
  { stakeYen: 100, payoutYen: 5_000_000 },
];
const { plot, scaleRadius, labelsTop } = createBubbleLayout(COURSES, 7, {
  width: 320,
  height: 256,
});

it('gives ¥500 five times the area of ¥100, beside a stake of ¥900,000', () => {
  expect((scaleRadius(500) / scaleRadius(100)) ** 2).toBeCloseTo(5);
});

it('keeps the largest bubble narrower than the distance between columns', () => {
  expect(2 * scaleRadius(900_000)).toBeLessThan(plot.scaleX(1) - plot.scaleX(0));
});

it('keeps a bubble at 0% above the labels', () => {
  expect(plot.scaleY(0) + scaleRadius(900_000)).toBeLessThan(labelsTop);
});

it('keeps the largest bubble inside the chart at the top of the rate axis', () => {
  expect(plot.box.top - scaleRadius(900_000)).toBeGreaterThan(0);
});

it('centres a bubble on its return rate', () => {
  expect(getPlottedRate(COURSES[1], plot.yAxis)).toBe(80);
});

it('puts a course above 300% on the top edge', () => {
  expect(plot.scaleY(getPlottedRate(COURSES[2], plot.yAxis))).toBe(plot.box.top);
});

it('keeps the rate labels of a short chart with one column apart', () => {
  const shortPlot = createBubbleLayout(COURSES, 1, { width: 246, height: 187 }).plot;

  expect(shortPlot.scaleY(0) - shortPlot.scaleY(20)).toBeGreaterThan(LABEL_HEIGHT);
});

it('selects the course of the tapped column, however small its bubble', () => {
  expect(findTappedColumn(plot, COURSES, { x: plot.scaleX(0.6), y: 250 })).toBe(COURSES[1]);
});
