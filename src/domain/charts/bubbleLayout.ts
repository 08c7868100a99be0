import { sortByReturnRate, sortByStake } from '@/domain/analysis/ranking';
import { findMinBy } from '@/domain/extremes';
import { type BetTotals, sumTotals } from '@/domain/totals';

import type { Axis } from './axes';
import { findPlacement, type Placement } from './bubblePlacement';
import { calculateDistance, isPointInBox, type Point, type Size } from './geometry';
import { estimateLabelWidth, LABEL_HEIGHT } from './labelMetrics';
import { createPlot, EDGE_PADDING, type Plot } from './plot';
import { BREAK_EVEN_RATE, createRateAxis, getPlottedRate } from './rateAxis';

export interface Bubble<Group> extends Placement {
  group: Group;
  label: string;
}

export interface BubbleLayout<Group> {
  plot: Plot;
  /** Largest first, so that smaller bubbles are drawn on top. */
  bubbles: Bubble<Group>[];
}

interface Arrangement {
  radiusFactor: number;
  /** Puts bubbles with similar rates far apart, instead of ordering all bubbles by stake. */
  isStaggered: boolean;
}

const PREFERRED_ARRANGEMENT: Arrangement = { radiusFactor: 1, isStaggered: false };
/** Tried in this order while a bubble has no room for its label. */
const DENSER_ARRANGEMENTS: Arrangement[] = [
  { radiusFactor: 0.85, isStaggered: false },
  { radiusFactor: 0.8, isStaggered: true },
  { radiusFactor: 0.65, isStaggered: false },
  { radiusFactor: 0.6, isStaggered: true },
  { radiusFactor: 0.45, isStaggered: true },
  { radiusFactor: 0.45, isStaggered: false },
];
/** The fractional parts of its multiples are spread evenly, and consecutive ones are far apart. */
const GOLDEN_RATIO = 1.618;

const MAX_RADIUS = 32;
/** A bubble whose proportional radius is smaller would be invisible. */
const MIN_RADIUS = 2;
/** The largest fraction of the chart's area that all bubbles cover together. */
const MAX_AREA_FRACTION = 0.14;
/** A bubble in this fraction at either end of the rate axis can extend past the plot. */
const EDGE_FRACTION = 0.15;
const OUTLINE_MARGIN = 3;
/** The horizontal position has no meaning: it only keeps bubbles and labels apart. */
const X_AXIS: Axis = { domain: [0, 1], ticks: [] };

/** Returns the function from a group to the radius that makes its area proportional to stake. */
function createRadiusScale(
  groups: readonly BetTotals[],
  { width, height }: Size,
  radiusFactor: number,
) {
  const maxStakeYen = Math.max(...groups.map(({ stakeYen }) => stakeYen));
  const areaPerYen = Math.min(
    (Math.PI * MAX_RADIUS ** 2) / maxStakeYen,
    (width * height * MAX_AREA_FRACTION) / sumTotals(groups).stakeYen,
  );
  return ({ stakeYen }: BetTotals) =>
    Math.max(MIN_RADIUS, radiusFactor * Math.sqrt((stakeYen * areaPerYen) / Math.PI));
}

function createBubblePlot(
  groups: readonly BetTotals[],
  size: Size,
  getRadius: (group: BetTotals) => number,
): Plot {
  const yAxis = createRateAxis(groups, { startsAtZero: false });
  const [minRate, maxRate] = yAxis.domain;

  function getPaddingAt(edgeRate: number, margin: number): number {
    const edgeGroups = groups.filter(
      (group) =>
        Math.abs(getPlottedRate(group, yAxis) - edgeRate) < (maxRate - minRate) * EDGE_FRACTION,
    );
    return Math.max(EDGE_PADDING, ...edgeGroups.map((group) => getRadius(group) + margin));
  }

  return createPlot(size, X_AXIS, yAxis, {
    top: getPaddingAt(maxRate, OUTLINE_MARGIN),
    bottom: getPaddingAt(minRate, OUTLINE_MARGIN + LABEL_HEIGHT),
  });
}

function arrangeBubbles<Group extends BetTotals>(
  groups: readonly Group[],
  size: Size,
  getLabel: (group: Group) => string,
  { radiusFactor, isStaggered }: Arrangement,
): BubbleLayout<Group> {
  const getRadius = createRadiusScale(groups, size, radiusFactor);
  const plot = createBubblePlot(groups, size, getRadius);
  const bounds = { ...plot.box, top: 0, right: size.width - 1, bottom: size.height };
  const breakEvenY = plot.scaleY(BREAK_EVEN_RATE);
  const groupsByRate = sortByReturnRate(groups);
  const bubbles: Bubble<Group>[] = [];

  for (const [index, group] of sortByStake(groups).entries()) {
    const label = getLabel(group);
    const xFraction = isStaggered
      ? (groupsByRate.indexOf(group) * GOLDEN_RATIO + 0.5) % 1
      : (index + 0.5) / groups.length;
    const circle = {
      x: plot.scaleX(xFraction),
      y: plot.scaleY(getPlottedRate(group, plot.yAxis)),
      radius: getRadius(group),
    };
    const placement = findPlacement(circle, estimateLabelWidth(label), bubbles, {
      bounds,
      breakEvenY,
    });
    bubbles.push({ group, label, ...placement });
  }
  return { plot, bubbles };
}

function countMissingLabels({ bubbles }: BubbleLayout<unknown>): number {
  return bubbles.filter(({ labelBox }) => labelBox === null).length;
}

/** Returns the first arrangement that labels every bubble, or else the one that labels most. */
export function createBubbleLayout<Group extends BetTotals>(
  groups: readonly Group[],
  size: Size,
  getLabel: (group: Group) => string,
): BubbleLayout<Group> {
  let bestLayout = arrangeBubbles(groups, size, getLabel, PREFERRED_ARRANGEMENT);
  for (const arrangement of DENSER_ARRANGEMENTS) {
    if (countMissingLabels(bestLayout) === 0) {
      break;
    }
    const layout = arrangeBubbles(groups, size, getLabel, arrangement);
    if (countMissingLabels(layout) < countMissingLabels(bestLayout)) {
      bestLayout = layout;
    }
  }
  return bestLayout;
}

/**
 * Returns the group of the label that contains target, or else of the smallest bubble that
 * contains it, or else of the nearest outline.
 */
export function findTappedBubbleGroup<Group>(
  bubbles: readonly Bubble<Group>[],
  target: Point,
): Group | undefined {
  const labelledBubble = bubbles.find(({ labelBox }) => labelBox && isPointInBox(target, labelBox));
  const nearestBubble = findMinBy([...bubbles].reverse(), (bubble) =>
    Math.max(0, calculateDistance(bubble, target) - bubble.radius),
  );
  return (labelledBubble ?? nearestBubble)?.group;
}
