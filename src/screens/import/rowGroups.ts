import type { ResultPair } from '@/csv/preview/compareBets';
import type { ImportPreview } from '@/csv/preview/importPreview';
import type { ImportBet } from '@/csv/preview/importRecords';

export type RowGroup = 'valid' | 'duplicate' | 'invalid' | 'result' | 'refunded';
export type GroupRow = ImportBet | ResultPair | ImportPreview['invalidRows'][number];
export type RowGroups = Record<RowGroup, readonly GroupRow[]>;

/** The groups in the order in which they need the user's attention. */
const PRIORITY_ORDER: RowGroup[] = ['invalid', 'valid', 'result', 'duplicate', 'refunded'];

/** Every row of the files is in exactly one group. */
export function getRowGroups(preview: ImportPreview): RowGroups {
  return {
    valid: preview.changes.addedBets,
    duplicate: preview.duplicateRows,
    invalid: preview.invalidRows,
    result: preview.answers.areSameTickets ? preview.resultPairs : [],
    refunded: preview.refundedRows,
  };
}

export function getInitialGroup(groups: RowGroups): RowGroup {
  return PRIORITY_ORDER.find((group) => groups[group].length > 0) ?? 'valid';
}
