import { createBubbleLayout } from './bubbleLayout';
import { findTappedColumn } from './plot';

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

it('selects the course of the tapped column, however small its bubble', () => {
  expect(findTappedColumn(plot, COURSES, { x: plot.scaleX(0.6), y: 250 })).toBe(COURSES[1]);
});
