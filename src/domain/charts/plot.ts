import { findMinBy } from '@/domain/extremes';

import { type Axis, createScale, type Scale } from './axes';
import type { Box, Point, Size } from './geometry';
import { estimateLabelWidth, LABEL_HEIGHT } from './labelMetrics';

/** A Cartesian coordinate system inside a chart. */
export interface Plot {
  size: Size;
  /** The area that the axes span. Tick labels are outside it. */
  box: Box;
  xAxis: Axis;
  yAxis: Axis;
  scaleX: Scale;
  scaleY: Scale;
}

interface VerticalPadding {
  top: number;
  bottom: number;
}

export const TICK_LABEL_GAP = 9;

/** Fits the selection marker of a point on the edge of the plot. */
const EDGE_PADDING = 10;

const DEFAULT_PADDING = { top: EDGE_PADDING, bottom: TICK_LABEL_GAP + LABEL_HEIGHT + 2 };

export function calculateYAxisWidth({ ticks }: Axis): number {
  return Math.max(...ticks.map(({ label }) => estimateLabelWidth(label))) + TICK_LABEL_GAP;
}

/** Returns how far the last tick label would extend past the end of an axis of axisWidth. */
function calculateLabelOverflow(axis: Axis, axisWidth: number): number {
  const lastTick = axis.ticks.at(-1);
  if (!lastTick) {
    return 0;
  }
  const distanceToEnd = createScale(axis, [axisWidth, 0])(lastTick.value);
  return estimateLabelWidth(lastTick.label) / 2 - distanceToEnd;
}

export function createPlot(
  size: Size,
  xAxis: Axis,
  yAxis: Axis,
  padding: VerticalPadding = DEFAULT_PADDING,
): Plot {
  const left = calculateYAxisWidth(yAxis);
  const right =
    size.width - Math.max(EDGE_PADDING, calculateLabelOverflow(xAxis, size.width - left));
  const box = { left, right, top: padding.top, bottom: size.height - padding.bottom };
  return {
    size,
    box,
    xAxis,
    yAxis,
    scaleX: createScale(xAxis, [box.left, box.right]),
    scaleY: createScale(yAxis, [box.bottom, box.top]),
  };
}

/** Returns the distance between two columns, on a plot whose xAxis is a column axis. */
export function getColumnWidth({ scaleX }: Plot): number {
  return scaleX(1) - scaleX(0);
}

/** Returns the item in the column nearest to target, on a plot whose xAxis is a column axis. */
export function findTappedColumn<Item>(
  { scaleX }: Plot,
  items: readonly Item[],
  target: Point,
): Item | undefined {
  return findMinBy(items, (item) => Math.abs(scaleX(items.indexOf(item)) - target.x));
}
