import type { Axis } from './axes';
import { type Box, createLinearScale, type Scale, type Size } from './geometry';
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
export const EDGE_PADDING = 10;

const DEFAULT_PADDING = { top: EDGE_PADDING, bottom: TICK_LABEL_GAP + LABEL_HEIGHT + 2 };

export function calculateYAxisWidth({ ticks }: Axis): number {
  return Math.max(...ticks.map(({ label }) => estimateLabelWidth(label))) + TICK_LABEL_GAP;
}

/** Returns how far the last tick label would extend past the end of an axis of axisWidth. */
function calculateLabelOverflow({ domain, ticks }: Axis, axisWidth: number): number {
  const lastTick = ticks.at(-1);
  if (!lastTick) {
    return 0;
  }
  const distanceToEnd = createLinearScale(domain, [axisWidth, 0])(lastTick.value);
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
    scaleX: createLinearScale(xAxis.domain, [box.left, box.right]),
    scaleY: createLinearScale(yAxis.domain, [box.bottom, box.top]),
  };
}
