import type { PlanSummary } from '@/domain/importPlan';

interface MainChange {
  kind: 'addedBets' | 'changedBets' | 'refunds' | 'changedRaces';
  count: number;
}

/** Returns the change that a button or a title names. Its count is 0 when there is nothing to write. */
export function getMainChange(summary: PlanSummary): MainChange {
  const candidates: MainChange[] = [
    { kind: 'addedBets', count: summary.addedBetCount },
    { kind: 'changedBets', count: summary.updatedBetCount + summary.removedBetCount },
    { kind: 'refunds', count: summary.refundedBetCount },
    { kind: 'changedRaces', count: summary.updatedRaceCount + summary.removedRaceCount },
  ];
  return candidates.find(({ count }) => count > 0) ?? { kind: 'addedBets', count: 0 };
}
