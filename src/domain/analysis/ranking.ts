import { findMaxBy, findMinBy } from '@/domain/extremes';
import {
  type Amounts,
  type BetTotals,
  calculateProfit,
  calculateReturnRate,
} from '@/domain/totals';

export type Comparison<Group> =
  | { kind: 'tooFewBets' }
  /** group is one of the compared groups, which all have its value. */
  | { kind: 'equal'; group: Group }
  | {
      kind: 'different';
      best: Group;
      worst: Group;
      /** True when a group with too few bets is above best or below worst. */
      hasExcludedOutlier: boolean;
    };

/** The number of bets that each side of a comparison needs. */
export const MIN_COMPARISON_BET_COUNT = 10;

/** Returns the return rate of a group that has a stake, as every group of bets does. */
export function getGroupReturnRate(group: Amounts): number {
  return calculateReturnRate(group) ?? 0;
}

export function getOutcome(profitYen: number): 'gain' | 'even' | 'loss' {
  if (profitYen === 0) {
    return 'even';
  }
  return profitYen > 0 ? 'gain' : 'loss';
}

/** Returns a copy of groups, highest profit first. The return rate decides between equal profits. */
export function sortByProfit<Group extends Amounts>(groups: readonly Group[]): Group[] {
  return [...groups].sort(
    (first, second) =>
      calculateProfit(second) - calculateProfit(first) ||
      getGroupReturnRate(second) - getGroupReturnRate(first),
  );
}

/** Returns a copy of groups, largest stake first. */
export function sortByStake<Group extends Amounts>(groups: readonly Group[]): Group[] {
  return [...groups].sort((first, second) => second.stakeYen - first.stakeYen);
}

/** Compares the groups that have at least MIN_COMPARISON_BET_COUNT bets. */
export function compareGroups<Group extends BetTotals>(
  groups: readonly Group[],
  getValue: (group: Group) => number,
): Comparison<Group> {
  const eligibleGroups = groups.filter(({ betCount }) => betCount >= MIN_COMPARISON_BET_COUNT);
  const best = findMaxBy(eligibleGroups, getValue);
  const worst = findMinBy(eligibleGroups, getValue);
  if (!best || !worst || eligibleGroups.length < 2) {
    return { kind: 'tooFewBets' };
  }
  if (getValue(best) === getValue(worst)) {
    return { kind: 'equal', group: best };
  }
  return {
    kind: 'different',
    best,
    worst,
    hasExcludedOutlier: groups
      .map(getValue)
      .some((value) => value > getValue(best) || value < getValue(worst)),
  };
}
