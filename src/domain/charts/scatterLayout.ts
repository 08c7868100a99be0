import { findMinBy } from '@/domain/extremes';
import type { Language } from '@/domain/language';
import type { Amounts } from '@/domain/totals';
import { STAKE_LIMITS } from '@/domain/validation';

import {
  type Axis,
  createAmountAxis,
  createLogAmountAxis,
  createScale,
  fitTicksToWidth,
} from './axes';
import { calculateDistance, type Interval, type Point, type Size } from './geometry';
import { calculateYAxisWidth, createPlot, type Plot } from './plot';
import { createRateAxis, getPlottedRate, RATE_CAPS } from './rateAxis';

export type ScatterAxes = Pick<Plot, 'xAxis' | 'yAxis'>;

/** A linear axis is unreadable when over a quarter of the points are in this first fraction of it. */
const CROWDED_AXIS_FRACTION = 0.05;
/** The size of a plot on a phone, in dot diameters. Overlap is judged on it at any screen size. */
const PLOT_SIZE_IN_DOTS = { width: 32, height: 25 };

function createStakeAxis(races: readonly Amounts[], language: Language): Axis {
  const maxStakeYen = races.reduce((max, { stakeYen }) => Math.max(max, stakeYen), 0);
  const crowdedRaces = races.filter(
    ({ stakeYen }) => stakeYen < maxStakeYen * CROWDED_AXIS_FRACTION,
  );
  return crowdedRaces.length > races.length / 4
    ? createLogAmountAxis([STAKE_LIMITS.min, maxStakeYen], language)
    : createAmountAxis([0, maxStakeYen], language);
}

export function createScatterAxes(races: readonly Amounts[], language: Language): ScatterAxes {
  return {
    xAxis: createStakeAxis(races, language),
    yAxis: createRateAxis(races, RATE_CAPS.scatter),
  };
}

export function createScatterPlot({ xAxis, yAxis }: ScatterAxes, size: Size): Plot {
  return createPlot(size, fitTicksToWidth(xAxis, size.width - calculateYAxisWidth(yAxis)), yAxis);
}

export function getRacePoint({ scaleX, scaleY, yAxis }: Plot, race: Amounts): Point {
  return { x: scaleX(race.stakeYen), y: scaleY(getPlottedRate(race, yAxis)) };
}

/** Returns the race nearest to target. Of races at one position, it returns the last. */
export function findNearestRace<Race extends Amounts>(
  plot: Plot,
  races: readonly Race[],
  target: Point,
): Race | undefined {
  return findMinBy([...races].reverse(), (race) =>
    calculateDistance(getRacePoint(plot, race), target),
  );
}

/** Returns the values within one dot of value, on an axis that is dotCount dots long. */
function getOverlapInterval(axis: Axis, dotCount: number, value: number): Interval {
  const scale = createScale(axis, [0, dotCount]);
  return [scale.invert(scale(value) - 1), scale.invert(scale(value) + 1)];
}

/** Returns race, and then from last to first the other races whose dots overlap its dot. */
export function listRacesAtDot<Race extends Amounts>(
  { xAxis, yAxis }: ScatterAxes,
  races: readonly Race[],
  race: Race,
): Race[] {
  const [minStakeYen, maxStakeYen] = getOverlapInterval(
    xAxis,
    PLOT_SIZE_IN_DOTS.width,
    race.stakeYen,
  );
  const [minRate, maxRate] = getOverlapInterval(
    yAxis,
    PLOT_SIZE_IN_DOTS.height,
    getPlottedRate(race, yAxis),
  );
  const otherRaces = races
    .filter(
      (other) => other !== race && other.stakeYen > minStakeYen && other.stakeYen < maxStakeYen,
    )
    .filter((other) => {
      const rate = getPlottedRate(other, yAxis);
      return rate > minRate && rate < maxRate;
    });
  return [race, ...otherRaces.reverse()];
}
