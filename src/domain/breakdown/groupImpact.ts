import { type BetTotals, calculateProfit, sumTotals } from '@/domain/totals';

import type { BreakdownGroup } from './breakdown';
import { type BreakdownReport, calculateRaceStake, type RaceStake } from './raceStake';

export interface GroupImpact {
  /** True when another group has the same profit. */
  isTied: boolean;
  raceStake: RaceStake | null;
  /** The stake per race of the other groups, apart from the excluded one. */
  otherRaceStake: RaceStake | null;
  /** Every bet of the breakdown, the excluded ones too, so that it equals Home's totals. */
  overallTotals: BetTotals;
  /** overallTotals without the group. */
  remainingTotals: BetTotals;
}

/** Returns the group that the insight describes: worst if it lost money, and otherwise best. */
export function selectInsightGroup(best: BreakdownGroup, worst: BreakdownGroup): BreakdownGroup {
  return calculateProfit(worst) < 0 ? worst : best;
}

/** Compares group with the rest of breakdown, which must have another group. */
export function assessGroupImpact(breakdown: BreakdownReport, group: BreakdownGroup): GroupImpact {
  const { groups, excludedGroup, wholeDays } = breakdown;
  const otherGroups = groups.filter(({ value }) => value !== group.value);
  const remainingTotals = sumTotals(excludedGroup ? [...otherGroups, excludedGroup] : otherGroups);
  return {
    isTied: otherGroups.some((other) => calculateProfit(other) === calculateProfit(group)),
    raceStake: calculateRaceStake([group], wholeDays),
    otherRaceStake: calculateRaceStake(otherGroups, wholeDays),
    overallTotals: sumTotals([remainingTotals, group]),
    remainingTotals,
  };
}
