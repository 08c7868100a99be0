import { scaleSqrt } from 'victory-vendor/d3-scale';

import type { Amounts } from '@/domain/totals';

import { createColumnAxis, type Scale } from './axes';
import type { Size } from './geometry';
import { LABEL_HEIGHT } from './labelMetrics';
import { calculateYAxisWidth, createPlot, type Plot } from './plot';
import { createRateAxis, RATE_CAPS } from './rateAxis';

export interface BubbleLayout {
  plot: Plot;
  /** Maps a stake to the radius that makes the area proportional to it. */
  scaleRadius: Scale;
  labelsTop: number;
}

/** The most columns on one page of the chart. */
export const MAX_BUBBLE_COLUMN_COUNTS = { narrow: 5, regular: 7 };

/** A fraction of the chart's height. The rate axis is shorter than the chart by two radii. */
const MAX_RADIUS_FRACTION = 0.12;
/** Fits the outline of a bubble. */
const BUBBLE_MARGIN = 2;
/** Long labels alternate between two lines. */
const LABELS_HEIGHT = 2 * LABEL_HEIGHT;

/**
 * Lays out columnCount columns for one page of groups. Every page has the rate axis and the radius
 * scale of all groups, so that pages can be compared.
 */
export function createBubbleLayout(
  groups: readonly Amounts[],
  columnCount: number,
  size: Size,
): BubbleLayout {
  const yAxis = createRateAxis(groups, RATE_CAPS.bubble);
  const columnWidth = (size.width - calculateYAxisWidth(yAxis)) / columnCount;
  const maxRadius = Math.min(size.height * MAX_RADIUS_FRACTION, columnWidth / 2 - BUBBLE_MARGIN);
  const maxStakeYen = Math.max(...groups.map(({ stakeYen }) => stakeYen));
  return {
    plot: createPlot(size, createColumnAxis(columnCount), yAxis, {
      top: maxRadius + BUBBLE_MARGIN,
      bottom: maxRadius + BUBBLE_MARGIN + LABELS_HEIGHT,
    }),
    scaleRadius: scaleSqrt([0, maxStakeYen], [0, maxRadius]),
    labelsTop: size.height - LABELS_HEIGHT,
  };
}
