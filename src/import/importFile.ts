import type { FileRows, ValidRow } from '@/domain/fileRows';
import type { StoredBet } from '@/domain/storedRecords';

export interface ImportFile extends FileRows {
  /** Unique among the files of one import. The ids of the file's records derive from it. */
  id: number;
  name: string;
}

const ROW_ID_PREFIX = 'row-';

/** Returns the bet that row adds. Its id is the same in every preview, so answers can refer to it. */
export function createRowBet(fileId: number, row: ValidRow, raceId: string): StoredBet {
  return {
    id: `${ROW_ID_PREFIX}${fileId}-${row.rowNumber}`,
    raceId,
    betType: row.betType,
    stakeYen: row.stakeYen,
    refundYen: row.refundYen,
    payoutYen: row.payoutYen,
    isPending: row.isPending,
    selection: row.selection,
    note: row.note,
  };
}

/** Returns true for a bet that a file of the import adds, and false for a stored one. */
export function isRowBet({ id }: StoredBet): boolean {
  return id.startsWith(ROW_ID_PREFIX);
}
