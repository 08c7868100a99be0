import type { ImportChanges } from '@/csv/preview/importChanges';

interface MainChange {
  kind: 'addedBets' | 'changedBets' | 'changedRaces' | 'refunds';
  count: number;
}

/** Returns the change that a button or a title names, or null when there is nothing to write. */
export function findMainChange(changes: ImportChanges): MainChange | null {
  const candidates: MainChange[] = [
    { kind: 'addedBets', count: changes.addedBets.length },
    { kind: 'changedBets', count: changes.updatedBets.length + changes.deletedBetIds.length },
    { kind: 'changedRaces', count: changes.completedRaces.length },
    { kind: 'refunds', count: changes.refundedTickets.length },
  ];
  return candidates.find(({ count }) => count > 0) ?? null;
}
