import { scaleLinear } from 'victory-vendor/d3-scale';

import type { ProfitDay, ProfitSeries } from '@/domain/analysis/profitSeries';
import { findMinBy } from '@/domain/extremes';
import type { Language } from '@/domain/language';

import { createTrimmedAmountAxis } from './axes';
import type { Point, Size } from './geometry';
import { calculateYAxisWidth, createPlot, type Plot } from './plot';
import { createAreaPath, createLinePath, downsampleLine } from './svgPaths';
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

function createDateScale({ originDate, endDate }: ProfitSeries, left: number, right: number) {
  return scaleLinear([toDayNumber(originDate), toDayNumber(endDate)], [left, right]);
}

export function getDayPoint({ scaleX, scaleY }: Scales, day: ProfitDay): Point {
  return { x: scaleX(day.dayNumber), y: scaleY(day.cumulativeProfitYen) };
}

export function getEndPoint({ scaleX, scaleY }: Scales, series: ProfitSeries): Point {
  return { x: scaleX(toDayNumber(series.endDate)), y: scaleY(series.lastDay.cumulativeProfitYen) };
}

export function findNearestDay(
  { scaleX }: Scales,
  days: readonly ProfitDay[],
  { x }: Point,
): ProfitDay | undefined {
  return findMinBy(days, (day) => Math.abs(scaleX(day.dayNumber) - x));
}

/** The line stays level through a long gap, where a slope would suggest results on days with no bet. */
function listLinePoints(scales: Scales, series: ProfitSeries): Point[] {
  let previousDayNumber = toDayNumber(series.originDate);
  let previousY = scales.scaleY(0);
  const points = [{ x: scales.scaleX(previousDayNumber), y: previousY }];
  for (const day of series.days) {
    if (day.dayNumber - previousDayNumber > MAX_SLOPED_GAP_DAYS) {
      points.push({ x: scales.scaleX(day.dayNumber - 1), y: previousY });
    }
    const point = getDayPoint(scales, day);
    points.push(point);
    previousDayNumber = day.dayNumber;
    previousY = point.y;
  }
  if (toDayNumber(series.endDate) > previousDayNumber) {
    points.push(getEndPoint(scales, series));
  }
  return downsampleLine(points);
}

export function createProfitShape(scales: Scales, series: ProfitSeries): ProfitShape {
  const points = listLinePoints(scales, series);
  const zeroY = scales.scaleY(0);
  return {
    linePath: createLinePath(points),
    areaPath: createAreaPath(points, zeroY),
    topY: scales.scaleY(series.maxProfitYen),
    zeroY,
    bottomY: scales.scaleY(series.minProfitYen),
    endPoint: getEndPoint(scales, series),
  };
}

/** Returns the line of previousSeries across the whole plot, which spans the period after it. */
export function createPreviousLinePath(
  { box, scaleY }: Plot,
  previousSeries: ProfitSeries,
): string {
  const scaleX = createDateScale(previousSeries, box.left, box.right);
  return createLinePath(listLinePoints({ scaleX, scaleY }, previousSeries));
}

/** Returns a plot that spans the dates of series, and the profits of both series. */
export function createProfitPlot(
  series: ProfitSeries,
  previousSeries: ProfitSeries | null,
  size: Size,
  language: Language,
): Plot {
  const yAxis = createTrimmedAmountAxis(
    [
      Math.min(series.minProfitYen, previousSeries?.minProfitYen ?? 0),
      Math.max(series.maxProfitYen, previousSeries?.maxProfitYen ?? 0),
    ],
    language,
  );
  const dateRange = { startDate: series.originDate, endDate: series.endDate };
  const xAxisWidth = size.width - calculateYAxisWidth(yAxis) - MAX_RIGHT_PADDING;
  return createPlot(size, createTimeAxis(dateRange, xAxisWidth, language), yAxis);
}

export function createSparklineShape(series: ProfitSeries, { width, height }: Size): ProfitShape {
  const scaleX = createDateScale(series, 1, width - SPARKLINE_PADDING);
  const scaleY = scaleLinear(
    [series.minProfitYen, series.maxProfitYen],
    [height - SPARKLINE_PADDING, SPARKLINE_PADDING],
  );
  return createProfitShape({ scaleX, scaleY }, series);
}
