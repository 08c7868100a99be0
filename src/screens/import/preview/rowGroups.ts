import type { InvalidRow } from '@/domain/fileRows';
import { listAddedBets } from '@/domain/importPlan';
import type { StoredBet } from '@/domain/storedRecords';
import type { ImportDraft } from '@/hooks/import/importPipeline';
import type { Match } from '@/import/matching/match';

export type RowGroup = 'valid' | 'duplicate' | 'invalid' | 'updated' | 'refunded';
export type GroupRow = StoredBet | Match | (InvalidRow & { fileName?: string });
export type RowGroups = Record<RowGroup, readonly GroupRow[]>;

/** The first of these groups that has rows is selected at first. */
const PRIORITY_ORDER: RowGroup[] = ['invalid', 'valid', 'updated', 'duplicate', 'refunded'];

/** Returns true for the bet of a row that the user added despite a certain match. */
export function isAddedAnyway({ answers }: ImportDraft, bet: StoredBet): boolean {
  return answers.matches.byMatchId.get(bet.id) === 'separate';
}

export function getRowGroups(draft: ImportDraft): RowGroups {
  const { files, preview } = draft;
  const addedBets = listAddedBets(preview.plan);
  // Bets that were added anyway come first, so that a collapsed list shows their "Don't add".
  const orderedBets = addedBets
    .filter((bet) => isAddedAnyway(draft, bet))
    .concat(addedBets.filter((bet) => !isAddedAnyway(draft, bet)));

  return {
    valid: orderedBets.filter((bet) => bet.stakeYen > 0),
    refunded: orderedBets.filter((bet) => bet.stakeYen === 0),
    duplicate: preview.duplicates,
    updated: preview.updates,
    invalid: files.flatMap(({ name, invalidRows }) =>
      files.length === 1 ? invalidRows : invalidRows.map((row) => ({ ...row, fileName: name })),
    ),
  };
}

export function getInitialGroup(groups: RowGroups): RowGroup {
  return PRIORITY_ORDER.find((group) => groups[group].length > 0) ?? 'valid';
}
