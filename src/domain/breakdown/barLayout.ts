import { createAmountAxis, createColumnAxis } from '@/domain/charts/axes';
import type { Size } from '@/domain/charts/geometry';
import { LABEL_HEIGHT } from '@/domain/charts/labelMetrics';
import { createPlot, getColumnWidth, type Plot } from '@/domain/charts/plot';
import type { Language } from '@/domain/language';

export interface Bar {
  /** The profit at which the bar ends. It differs from the real one for a capped or a tiny bar. */
  plottedYen: number;
  isCapped: boolean;
}

export interface BarLayout {
  plot: Plot;
  bars: Bar[];
  barWidth: number;
  labelsTop: number;
}

/** A gain above this multiple of every other bar would flatten them. */
const OUTLIER_RATIO = 5;
/** The height of a capped bar, as a multiple of the next largest. */
const CAP_RATIO = 1.5;
/** A cap keeps the other bars comparable, so it needs at least two of them. */
const MIN_BAR_COUNT_FOR_CAP = 3;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 48;
const BAR_WIDTH_FRACTION = 0.64;
/** Fits the mark above a capped bar. */
const TOP_PADDING = 14;
const LABEL_GAP = 8;

/** Returns the height in yen that replaces an outlying gain, or null when profitsYen has none. */
export function findProfitCap(profitsYen: readonly number[]): number | null {
  const [largestYen = 0, secondYen = 0] = [...profitsYen].sort(
    (first, second) => Math.abs(second) - Math.abs(first),
  );
  const secondSizeYen = Math.abs(secondYen);
  const isOutlier = secondSizeYen > 0 && largestYen > OUTLIER_RATIO * secondSizeYen;
  return isOutlier && profitsYen.length >= MIN_BAR_COUNT_FOR_CAP ? CAP_RATIO * secondSizeYen : null;
}

/** Lays out one bar for each of profitsYen. */
export function createBarLayout(
  profitsYen: readonly number[],
  size: Size,
  language: Language,
): BarLayout {
  const capYen = findProfitCap(profitsYen);
  const yAxis = createAmountAxis(
    [Math.min(0, ...profitsYen), capYen ?? Math.max(0, ...profitsYen)],
    language,
  );
  const labelsTop = size.height - 2 * LABEL_HEIGHT;
  const plot = createPlot(size, createColumnAxis(profitsYen.length), yAxis, {
    top: TOP_PADDING,
    bottom: size.height - labelsTop + LABEL_GAP,
  });
  const [minYen, maxYen] = yAxis.domain;
  const minSizeYen = (MIN_BAR_HEIGHT * (maxYen - minYen)) / (plot.box.bottom - plot.box.top);

  return {
    plot,
    bars: profitsYen.map((profitYen) => ({
      plottedYen: Math.min(
        maxYen,
        Math.sign(profitYen) * Math.max(Math.abs(profitYen), minSizeYen),
      ),
      isCapped: profitYen > maxYen,
    })),
    barWidth: Math.min(MAX_BAR_WIDTH, getColumnWidth(plot) * BAR_WIDTH_FRACTION),
    labelsTop,
  };
}
