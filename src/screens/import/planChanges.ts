import type { PlanSummary } from '@/domain/importPlan';

interface PlanChange {
  kind: 'addedBets' | 'changedBets' | 'refunds' | 'changedRaces';
  count: number;
}

/** Returns the kinds of change that summary has, the most important first. */
export function listChanges(summary: PlanSummary): PlanChange[] {
  const changes: PlanChange[] = [
    { kind: 'addedBets', count: summary.addedBetCount },
    { kind: 'changedBets', count: summary.updatedBetCount + summary.removedBetCount },
    { kind: 'refunds', count: summary.refundedBetCount },
    { kind: 'changedRaces', count: summary.updatedRaceCount + summary.removedRaceCount },
  ];
  return changes.filter(({ count }) => count > 0);
}

/** Returns the change that a button or a title names. Its count is 0 when there is nothing to write. */
export function getMainChange(summary: PlanSummary): PlanChange {
  return listChanges(summary)[0] ?? { kind: 'addedBets', count: 0 };
}
