import { findMinBy } from '@/domain/extremes';
import type { Language } from '@/domain/language';
import type { Amounts } from '@/domain/totals';
import { STAKE_LIMITS } from '@/domain/validation';

import { createAmountAxis, createLogAmountAxis, fitTicksToWidth } from './axes';
import { calculateDistance, type Point, type Size } from './geometry';
import { calculateYAxisWidth, createPlot, type Plot } from './plot';
import { createRateAxis, getPlottedRate } from './rateAxis';

export interface RacePoint<Race> extends Point {
  race: Race;
}

export interface ScatterLayout<Race> {
  plot: Plot;
  points: RacePoint<Race>[];
}

/** Keeps the largest stake off the end of its axis. */
const AXIS_MARGIN_FACTOR = 1.04;
/** A linear axis is unreadable when most points are in this first fraction of it. */
const CROWDED_AXIS_FRACTION = 0.05;

function getMaxStake(races: readonly Amounts[]): number {
  return races.reduce((max, { stakeYen }) => Math.max(max, stakeYen), 0);
}

export function needsLogStakeAxis(races: readonly Amounts[]): boolean {
  const crowdedStakeYen = getMaxStake(races) * CROWDED_AXIS_FRACTION;
  return races.filter(({ stakeYen }) => stakeYen < crowdedStakeYen).length > races.length / 2;
}

export function createScatterLayout<Race extends Amounts>(
  races: readonly Race[],
  size: Size,
  language: Language,
): ScatterLayout<Race> {
  const isLogAxis = needsLogStakeAxis(races);
  const xAxis = isLogAxis
    ? createLogAmountAxis([STAKE_LIMITS.min, getMaxStake(races)], language)
    : createAmountAxis([0, getMaxStake(races) * AXIS_MARGIN_FACTOR], language);
  const yAxis = createRateAxis(races, { startsAtZero: true });
  const xAxisWidth = size.width - calculateYAxisWidth(yAxis);
  const plot = createPlot(size, fitTicksToWidth(xAxis, xAxisWidth), yAxis);
  const points = races.map((race) => ({
    race,
    x: plot.scaleX(isLogAxis ? Math.log10(race.stakeYen) : race.stakeYen),
    y: plot.scaleY(getPlottedRate(race, yAxis)),
  }));
  return { plot, points };
}

/**
 * Returns the point nearest to target. Races with equal stake and payout share a position, so
 * repeated taps there cycle through them, from the last in points to the first.
 */
export function findTappedPoint<Race>(
  points: readonly RacePoint<Race>[],
  target: Point,
  selectedPoint: RacePoint<Race> | undefined,
): RacePoint<Race> | undefined {
  const nearestPoint = findMinBy(points, (point) => calculateDistance(point, target));
  const candidates = points.filter(({ x, y }) => x === nearestPoint?.x && y === nearestPoint.y);
  const selectedIndex = candidates.findIndex((point) => point === selectedPoint);
  return candidates[selectedIndex - 1] ?? candidates.at(-1);
}
