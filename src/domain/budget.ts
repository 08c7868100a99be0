import { type DateRange, isDateInRange, type IsoDate } from './dates';

/** One month's limit on stakes, and the stakes of that month. */
export interface Budget {
  limitYen: number;
  dateRange: DateRange;
  stakeYen: number;
}

export interface DatedStake {
  date: IsoDate;
  stakeYen: number;
}

/** Returns budget as it will be once draft is saved, in place of replacedStake if there is one. */
export function applyDraftStake(
  budget: Budget,
  draft: DatedStake,
  replacedStake?: DatedStake,
): Budget {
  function getStakeInMonth(stake?: DatedStake): number {
    return stake && isDateInRange(stake.date, budget.dateRange) ? stake.stakeYen : 0;
  }

  return {
    ...budget,
    stakeYen: budget.stakeYen + getStakeInMonth(draft) - getStakeInMonth(replacedStake),
  };
}
