import { type CellError, createCellError } from '@/csv/cells/cellReader';
import type { FieldIndexes } from '@/csv/columns/mapping';
import { getFirstRow, getShortCell, type Row, type Table } from '@/csv/table/table';

const GROUPED_NUMBER_PATTERN = /^\D*[1-9]\d{0,2},\d{3}円?$/;
const PAYOUT_REMAINDER_PATTERN = /^\d\d0円?$/;

/** Returns the amount that a comma split over the cell at index and the next one, or null. */
function findSplitAmount(row: Row, index: number, { delimiter }: Table): string | null {
  const text = [getShortCell(row, index), getShortCell(row, index + 1)].join(delimiter);
  return GROUPED_NUMBER_PATTERN.test(text) ? text : null;
}

function checkExtraCells(row: Row, table: Table, indexes: FieldIndexes): CellError | null {
  const payoutIndex = indexes.payout ?? indexes.profit;
  for (const field of ['stake', 'payout', 'profit'] as const) {
    const index = indexes[field];
    // A stake of 500 before a payout of 800 is not a stake of 500,800.
    const text =
      index === undefined || index + 1 === payoutIndex ? null : findSplitAmount(row, index, table);
    if (text !== null) {
      return createCellError(field, 'extraCells', text);
    }
  }
  const lastCells = row.slice(getFirstRow(table).length - 1);
  return lastCells.some((cell, index) => index > 0 && cell.trim() !== '')
    ? createCellError('note', 'extraCells', lastCells.join(table.delimiter))
    : null;
}

/** Returns a check for a value that an unquoted comma split: `10,500` would be read as 10. */
export function createSplitValueCheck(table: Table, indexes: FieldIndexes) {
  const columnCount = getFirstRow(table).length;
  const field = 'payout' in indexes ? 'payout' : 'profit';
  const { [field]: payout, note } = indexes;
  // A split payout leaves such a row with no extra cell when the comma of its empty note is missing.
  const hasNoteAfterPayout = !table.isExport && payout !== undefined && note === payout + 1;

  return (row: Row): CellError | null => {
    if (row.length > columnCount) {
      return checkExtraCells(row, table, indexes);
    }
    if (!hasNoteAfterPayout || !PAYOUT_REMAINDER_PATTERN.test(getShortCell(row, note))) {
      return null;
    }
    const text = findSplitAmount(row, payout, table);
    return text === null ? null : createCellError(field, 'ambiguousPayout', text);
  };
}
