import { type BetTotals, calculateProfit, sumTotals } from '@/domain/totals';

import { type Breakdown, type BreakdownGroup, calculateStakePerRace } from './breakdown';

export interface GroupImpact {
  /** True when another group has the same profit. */
  isTied: boolean;
  stakePerRaceYen: number;
  /** The stake per race of the other groups, apart from the excluded one. */
  otherStakePerRaceYen: number;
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
export function assessGroupImpact(breakdown: Breakdown, group: BreakdownGroup): GroupImpact {
  const { groups, excludedGroup } = breakdown;
  const otherGroups = groups.filter(({ value }) => value !== group.value);
  const remainingTotals = sumTotals(excludedGroup ? [...otherGroups, excludedGroup] : otherGroups);
  return {
    isTied: otherGroups.some((other) => calculateProfit(other) === calculateProfit(group)),
    stakePerRaceYen: calculateStakePerRace([group]),
    otherStakePerRaceYen: calculateStakePerRace(otherGroups),
    overallTotals: sumTotals([remainingTotals, group]),
    remainingTotals,
  };
}
