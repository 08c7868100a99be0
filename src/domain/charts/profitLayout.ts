import type { ProfitDay, ProfitSeries } from '@/domain/analysis/profitSeries';
import { findMinBy } from '@/domain/extremes';
import type { Language } from '@/domain/language';

import { createAmountAxis } from './axes';
import { createLinearScale, type Point, type Size } from './geometry';
import { calculateYAxisWidth, createPlot, type Plot } from './plot';
import { createLinePath, downsampleLine } from './svgPaths';
import { createTimeAxis, toDayNumber } from './timeAxis';

type Scales = Pick<Plot, 'scaleX' | 'scaleY'>;

export interface ProfitShape {
  linePath: string;
  /** The region between the line and zero. */
  areaPath: string;
  topY: number;
  zeroY: number;
  bottomY: number;
  endPoint: Point;
}

/** From one racing weekend to the next. */
const MAX_SLOPED_GAP_DAYS = 8;
/** Half the width of the widest date label. */
const MAX_RIGHT_PADDING = 26;
/** Fits the end dot. */
const SPARKLINE_PADDING = 7;

export function getDayPoint({ scaleX, scaleY }: Scales, day: ProfitDay): Point {
  return { x: scaleX(day.dayNumber), y: scaleY(day.cumulativeProfitYen) };
}

export function findNearestDay(
  { scaleX }: Scales,
  days: readonly ProfitDay[],
  { x }: Point,
): ProfitDay | undefined {
  return findMinBy(days, (day) => Math.abs(scaleX(day.dayNumber) - x));
}

/** The line stays level through a long gap, where a slope would suggest results on days with no bet. */
function listLinePoints(scales: Scales, days: readonly ProfitDay[]): Point[] {
  return days.flatMap((day, index) => {
    const point = getDayPoint(scales, day);
    const nextDay = days[index + 1];
    return nextDay && nextDay.dayNumber - day.dayNumber > MAX_SLOPED_GAP_DAYS
      ? [point, { x: scales.scaleX(nextDay.dayNumber - 1), y: point.y }]
      : point;
  });
}

export function createProfitShape(scales: Scales, series: ProfitSeries): ProfitShape {
  const origin = { x: scales.scaleX(toDayNumber(series.originDate)), y: scales.scaleY(0) };
  const points = [origin, ...listLinePoints(scales, series.days)];
  const linePath = createLinePath(downsampleLine(points));
  return {
    linePath,
    areaPath: `${linePath}V${origin.y}Z`,
    topY: scales.scaleY(series.maxProfitYen),
    zeroY: origin.y,
    bottomY: scales.scaleY(series.minProfitYen),
    endPoint: getDayPoint(scales, series.lastDay),
  };
}

export function createProfitPlot(series: ProfitSeries, size: Size, language: Language): Plot {
  const yAxis = createAmountAxis([series.minProfitYen, series.maxProfitYen], language);
  const dateRange = { startDate: series.originDate, endDate: series.lastDay.date };
  const xAxisWidth = size.width - calculateYAxisWidth(yAxis) - MAX_RIGHT_PADDING;
  return createPlot(size, createTimeAxis(dateRange, xAxisWidth, language), yAxis);
}

export function createSparklineShape(series: ProfitSeries, { width, height }: Size): ProfitShape {
  const scaleX = createLinearScale(
    [toDayNumber(series.originDate), series.lastDay.dayNumber],
    [1, width - SPARKLINE_PADDING],
  );
  const scaleY = createLinearScale(
    [series.minProfitYen, series.maxProfitYen],
    [height - SPARKLINE_PADDING, SPARKLINE_PADDING],
  );
  return createProfitShape({ scaleX, scaleY }, series);
}
