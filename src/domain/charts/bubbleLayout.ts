import { sortByStake } from '@/domain/analysis/ranking';
import { findMinBy } from '@/domain/extremes';
import { type BetTotals, sumTotals } from '@/domain/totals';

import { type Axis, createRateAxis, getPlottedRate } from './axes';
import { findPlacement, type Placement } from './bubblePlacement';
import { calculateDistance, type Point, type Size } from './geometry';
import { estimateLabelWidth } from './labelMetrics';
import { createPlot, EDGE_PADDING, type Plot } from './plot';

export interface Bubble<Group> extends Placement {
  group: Group;
  label: string;
}

export interface BubbleLayout<Group> {
  plot: Plot;
  /** Largest first, so that smaller bubbles are drawn on top. */
  bubbles: Bubble<Group>[];
}

const MAX_RADIUS = 32;
/** A bubble whose proportional radius is smaller would be invisible. */
const MIN_RADIUS = 2;
/** The largest fraction of the chart's area that all bubbles cover together. */
const MAX_AREA_FRACTION = 0.11;
/** A bubble in this fraction at either end of the rate axis can extend past the plot. */
const EDGE_FRACTION = 0.15;
/** The horizontal position has no meaning: it only keeps bubbles and labels apart. */
const X_AXIS: Axis = { domain: [0, 1], ticks: [] };

/** Returns the function from a group to the radius that makes its area proportional to stake. */
function createRadiusScale(groups: readonly BetTotals[], { width, height }: Size) {
  const maxStakeYen = Math.max(...groups.map(({ stakeYen }) => stakeYen));
  const areaPerYen = Math.min(
    (Math.PI * MAX_RADIUS ** 2) / maxStakeYen,
    (width * height * MAX_AREA_FRACTION) / sumTotals(groups).stakeYen,
  );
  return ({ stakeYen }: BetTotals) =>
    Math.max(MIN_RADIUS, Math.sqrt((stakeYen * areaPerYen) / Math.PI));
}

function createBubblePlot(
  groups: readonly BetTotals[],
  size: Size,
  getRadius: (group: BetTotals) => number,
): Plot {
  const yAxis = createRateAxis(Math.max(...groups.map(getPlottedRate)));
  const [minRate, maxRate] = yAxis.domain;

  function getPaddingAt(edgeRate: number): number {
    const edgeGroups = groups.filter(
      (group) => Math.abs(getPlottedRate(group) - edgeRate) < maxRate * EDGE_FRACTION,
    );
    return Math.max(EDGE_PADDING, ...edgeGroups.map((group) => getRadius(group) + 2));
  }

  return createPlot(size, X_AXIS, yAxis, {
    top: getPaddingAt(maxRate),
    bottom: getPaddingAt(minRate),
  });
}

export function createBubbleLayout<Group extends BetTotals>(
  groups: readonly Group[],
  size: Size,
  getLabel: (group: Group) => string,
): BubbleLayout<Group> {
  const getRadius = createRadiusScale(groups, size);
  const plot = createBubblePlot(groups, size, getRadius);
  const bounds = { ...plot.box, top: 0, bottom: size.height };
  const bubbles: Bubble<Group>[] = [];

  for (const [index, group] of sortByStake(groups).entries()) {
    const label = getLabel(group);
    const circle = {
      x: plot.scaleX((index + 0.5) / groups.length),
      y: plot.scaleY(getPlottedRate(group)),
      radius: getRadius(group),
    };
    bubbles.push({
      group,
      label,
      ...findPlacement(circle, estimateLabelWidth(label), bubbles, bounds),
    });
  }
  return { plot, bubbles };
}

/** Returns the group of the smallest bubble that contains target, or else of the nearest outline. */
export function findTappedBubbleGroup<Group>(
  bubbles: readonly Bubble<Group>[],
  target: Point,
): Group | undefined {
  return findMinBy([...bubbles].reverse(), (bubble) =>
    Math.max(0, calculateDistance(bubble, target) - bubble.radius),
  )?.group;
}
