import { getGroupReturnRate } from '@/domain/analysis/ranking';
import { formatInteger } from '@/domain/numberFormat';
import type { Amounts } from '@/domain/totals';

import { type Axis, createAxis, listRoundValues } from './axes';

export const BREAK_EVEN_RATE = 100;

/** A higher return rate is drawn on the edge of the chart, so that it does not flatten the rest. */
export const RATE_CAPS = { radar: 300, scatter: 1000, bubble: 300 };

/** Keeps the break-even line off the top of the axis. */
const MIN_TOP_RATE = 110;

export function isAboveRateCap(amounts: Amounts, rateCap: number): boolean {
  return getGroupReturnRate(amounts) > rateCap;
}

/** Returns the value on axis at which amounts are drawn. */
export function getPlottedRate(amounts: Amounts, axis: Axis): number {
  return Math.min(getGroupReturnRate(amounts), axis.domain[1]);
}

export function formatTickRate(rate: number): string {
  return `${formatInteger(rate)}%`;
}

/**
 * Returns an axis from 0 that encloses break-even and the return rates up to rateCap. If it ends
 * below rateCap, it has one more tick for the groups above rateCap.
 */
export function createRateAxis(groups: readonly Amounts[], rateCap: number): Axis {
  const uncappedRates = groups.map(getGroupReturnRate).filter((rate) => rate <= rateCap);
  const topRate = uncappedRates.reduce((max, rate) => Math.max(max, rate), MIN_TOP_RATE);
  const roundRates = listRoundValues([0, topRate]);
  const [, step = 0] = roundRates;
  const endRate = Math.max(...roundRates);
  const hasOverflowTick = endRate < rateCap && uncappedRates.length < groups.length;
  const rates = new Set([...roundRates, BREAK_EVEN_RATE]);
  if (hasOverflowTick) {
    rates.add(endRate + step);
  }
  return createAxis(
    [...rates].sort((first, second) => first - second),
    (rate) => (rate > endRate ? `>${formatTickRate(rateCap)}` : formatTickRate(rate)),
  );
}
