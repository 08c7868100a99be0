export type Row = readonly string[];

export interface Table {
  /** Every row of the file, so that a row's number is its index plus 1. Cells are not trimmed. */
  rows: readonly Row[];
  delimiter: string;
  /** The index of the header, or of the first bet in a file with no header. */
  firstRowIndex: number;
  hasHeader: boolean;
  /** True for a file that the app wrote, and that nothing has saved again since. */
  isExport: boolean;
  /** True for an export whose last row lacks cells and a line ending. */
  isTruncated: boolean;
}

/** A date, a stake and a payout. */
export const MIN_COLUMN_COUNT = 3;
/** Later columns are never read. A spreadsheet can save thousands of empty ones. */
const MAX_COLUMN_COUNT = 100;

/** Only a note or a selection can be longer. Longer text never reaches a pattern. */
export const MAX_CELL_LENGTH = 210;

/** Returns the trimmed text of a cell: empty for a column that the file or the row lacks. */
export function getCell(row: Row, index: number | undefined): string {
  return index === undefined ? '' : (row[index] ?? '').trim();
}

/** Returns cell trimmed, or an empty text when it is over MAX_CELL_LENGTH. */
export function toShortText(cell: string): string {
  const text = cell.trim();
  return text.length > MAX_CELL_LENGTH ? '' : text;
}

export function getShortCell(row: Row, index: number | undefined): string {
  return toShortText(getCell(row, index));
}

export function listShortCells(row: Row): string[] {
  return row.slice(0, MAX_COLUMN_COUNT).map(toShortText);
}

export function getFirstRow({ rows, firstRowIndex }: Pick<Table, 'rows' | 'firstRowIndex'>): Row {
  return rows[firstRowIndex] ?? [];
}
