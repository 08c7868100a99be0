import type { ImportChanges } from '@/csv/preview/importChanges';

interface MainChange {
  kind: 'import' | 'update';
  betCount: number;
}

/** Returns the change that a button or a title names. A betCount of 0 means that there is none. */
export function getMainChange({
  addedBets,
  updatedBets,
  deletedBetIds,
}: ImportChanges): MainChange {
  return addedBets.length > 0
    ? { kind: 'import', betCount: addedBets.length }
    : { kind: 'update', betCount: updatedBets.length + deletedBetIds.length };
}
