import { getGroupReturnRate } from '@/domain/analysis/ranking';
import { formatInteger } from '@/domain/numberFormat';
import type { Amounts } from '@/domain/totals';

import { type Axis, createAxis, getTickStep, listRoundValues } from './axes';
import type { Interval } from './geometry';

export const BREAK_EVEN_RATE = 100;
/** A higher return rate is drawn on the top edge, so that it does not flatten the other points. */
export const MAX_AXIS_RATE = 1000;

/** Keeps the break-even line off the ends of the axis. */
const BREAK_EVEN_MARGIN = 10;

export function isAboveRateAxis(amounts: Amounts): boolean {
  return getGroupReturnRate(amounts) > MAX_AXIS_RATE;
}

/** Returns the value on axis at which amounts are drawn. */
export function getPlottedRate(amounts: Amounts, axis: Axis): number {
  return Math.min(getGroupReturnRate(amounts), axis.domain[1]);
}

/** Returns the smallest interval that contains break-even and every rate up to MAX_AXIS_RATE. */
function getRateInterval(groups: readonly Amounts[]): Interval {
  let minRate = BREAK_EVEN_RATE - BREAK_EVEN_MARGIN;
  let maxRate = BREAK_EVEN_RATE + BREAK_EVEN_MARGIN;
  for (const rate of groups.map(getGroupReturnRate)) {
    if (rate <= MAX_AXIS_RATE) {
      minRate = Math.min(minRate, rate);
      maxRate = Math.max(maxRate, rate);
    }
  }
  return [minRate, maxRate];
}

function formatTickRate(rate: number): string {
  return `${formatInteger(rate)}%`;
}

/** Extends axis by one tick, for the rates above MAX_AXIS_RATE. */
function addOverflowTick({ domain: [minRate, maxRate], ticks }: Axis, step: number): Axis {
  const tick = { value: maxRate + step, label: `>${formatTickRate(MAX_AXIS_RATE)}` };
  return { domain: [minRate, tick.value], ticks: [...ticks, tick] };
}

/** Returns an axis that encloses break-even and the return rates of groups. */
export function createRateAxis(
  groups: readonly Amounts[],
  { startsAtZero }: { startsAtZero: boolean },
): Axis {
  const [minRate, maxRate] = getRateInterval(groups);
  const interval: Interval = [startsAtZero ? 0 : minRate, maxRate];
  const rates = [...new Set([...listRoundValues(interval), BREAK_EVEN_RATE])];
  const axis = createAxis(
    rates.sort((first, second) => first - second),
    formatTickRate,
  );
  return axis.domain[1] < MAX_AXIS_RATE && groups.some(isAboveRateAxis)
    ? addOverflowTick(axis, getTickStep(interval))
    : axis;
}
