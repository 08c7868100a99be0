import { foldText } from '@/domain/textFolding';
import { parseYen } from '@/domain/validation';

import { getCell } from './cellReader';
import { mapColumns, normalizeHeader } from './columns';
import type { Header } from './findHeader';

const TOTAL_LABEL_PATTERN = /^(?:(?:grand |sub-?)?totals?|sum|計):?$|[合小総累月年]計/;
const DIGIT_PATTERN = /\d/;
const LEADING_DIGITS_PATTERN = /^[¥￥\\]?[1-9]\d{0,2}$/;
const DIGIT_GROUP_PATTERN = /^\d{3}円?$/;

/** Returns true for an empty row, and for one that holds only a spreadsheet's unused formulas. */
export function isEmptyRow(cells: readonly string[], { columnIndexes }: Header): boolean {
  const { date, course, raceName, betType, stake, payout } = columnIndexes;
  return (
    [date, course, raceName, betType].every((index) => getCell(cells, index) === '') &&
    [stake, payout].every((index) => !parseYen(getCell(cells, index)))
  );
}

/** A row that has a bet type is a ticket, even when its race name or note is `合計`. */
export function isTotalRow(cells: readonly string[], { columnIndexes }: Header): boolean {
  const betTypeText = getCell(cells, columnIndexes.betType);
  const labelCells = betTypeText === '' ? cells : [betTypeText];
  return labelCells.some((cell) => TOTAL_LABEL_PATTERN.test(foldText(cell).trim()));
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
 * Returns the text that an unquoted delimiter split over several cells, or null when there is none.
 * A payout of `10,500` without quotes would otherwise be read as 10.
 */
export function findSplitValue(cells: readonly string[], header: Header): string | null {
  const columnCount = header.cells.length;
  if (cells.length <= columnCount) {
    return null;
  }
  const { stake, payout } = header.columnIndexes;
  const amountIndex = [stake, payout].find(
    (index) =>
      index !== undefined &&
      LEADING_DIGITS_PATTERN.test(getCell(cells, index)) &&
      DIGIT_GROUP_PATTERN.test(getCell(cells, index + 1)) &&
      // A stake of 500 may be followed by a payout of 800.
      index + 1 !== payout,
  );
  if (amountIndex !== undefined && header.delimiter === ',') {
    return cells.slice(amountIndex, amountIndex + 2).join(',');
  }
  const hasExtraText = cells.slice(columnCount).some((cell) => cell.trim() !== '');
  return hasExtraText ? cells.slice(columnCount - 1).join(header.delimiter) : null;
}
