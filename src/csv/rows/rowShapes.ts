import { type Column, mapColumns, normalizeHeader } from '@/csv/file/columns';
import type { Header } from '@/csv/file/findHeader';
import { foldText } from '@/domain/textFolding';
import { isBlank, parseYen } from '@/domain/validation';

import { getCell } from './cellReader';

const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand |sub-?)?totals?|sum|average)\b|^計:?$|[合小総累月年集]\s*計|平均|回収率|的中率/;
const DIGIT_PATTERN = /\d/;
const GROUPED_NUMBER_PATTERN = /^\D*[1-9]\d{0,2},\d{3}円?$/;

/** Returns true for an empty row, and for one that holds only a spreadsheet's unused formulas. */
export function isEmptyRow(cells: readonly string[], { columnIndexes }: Header): boolean {
  const { date, course, raceName, betType, stake, payout } = columnIndexes;
  return (
    [date, course, raceName, betType].every((index) => getCell(cells, index) === '') &&
    [stake, payout].every((index) => !parseYen(getCell(cells, index)))
  );
}

function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL_PATTERN.test(foldText(cell).trim());
}

/** A row that has a bet type is a ticket, even when its race name or note is `合計`. */
export function isTotalRow(cells: readonly string[], { columnIndexes }: Header): boolean {
  const betTypeText = getCell(cells, columnIndexes.betType);
  // A total row may count the tickets in this column.
  if (!isBlank(betTypeText) && parseYen(betTypeText) === null) {
    return isTotalLabel(betTypeText);
  }
  // A ticket that only lacks its bet type must be listed, whatever its note says.
  const noteIndex = getCell(cells, columnIndexes.course) === '' ? undefined : columnIndexes.note;
  return cells.some((cell, index) => index !== noteIndex && isTotalLabel(cell));
}

/** Files that were joined into one repeat their header. */
export function isRepeatedHeader(cells: readonly string[], header: Header): boolean {
  return Object.values(header.columnIndexes).every(
    (index) =>
      normalizeHeader(getCell(cells, index)) === normalizeHeader(getCell(header.cells, index)),
  );
}

export function isHeaderRow(cells: readonly string[], { columnIndexes }: Header): boolean {
  // mapColumns is too slow to run on every invalid row, and no header is an amount.
  return (
    !DIGIT_PATTERN.test(getCell(cells, columnIndexes.stake)) &&
    mapColumns(cells).missingColumns.length === 0
  );
}

/**
 * For a row with more cells than header, returns the value that an unquoted delimiter split, or null
 * when the row only ends in empty cells. A payout of `10,500` would otherwise be read as 10.
 */
export function findSplitValue(
  cells: readonly string[],
  header: Header,
): { column: Column; text: string } | null {
  const indexes = header.columnIndexes;
  for (const column of ['stake', 'payout'] as const) {
    const index = indexes[column];
    // A stake of 500 before a payout of 800 is not a stake of 500,800.
    if (index !== undefined && index + 1 !== indexes.payout) {
      const text = cells.slice(index, index + 2).join(header.delimiter);
      if (GROUPED_NUMBER_PATTERN.test(text)) {
        return { column, text };
      }
    }
  }
  const lastCells = cells.slice(header.cells.length - 1);
  return lastCells.slice(1).some((cell) => cell.trim() !== '')
    ? { column: 'note', text: lastCells.join(header.delimiter) }
    : null;
}
