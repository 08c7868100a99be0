/** Detects the rows that hold no bet. */

import type { FieldIndexes } from '@/csv/columns/mapping';
import { getCell, getShortCell, listShortCells, type Row } from '@/csv/table/table';
import { foldText } from '@/domain/textFolding';
import { isBlank, parseYen } from '@/domain/validation';

const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand |sub-?)?totals?|sum|average)\b|^計:?$|[合小総累月年集]\s*計|平均|回収率|的中率/;

/** Free text, such as the note `平均ペース`, is a label only when that is all that it says. */
const WHOLE_LABEL_PATTERN =
  /^(?:(?:grand |sub-?)?totals?|sum|average|計|平均|回収率|的中率|.{0,8}[合小総累月年集]\s*計):?$/;

function isTotalLabel(text: string): boolean {
  return text !== '' && TOTAL_LABEL_PATTERN.test(foldText(text));
}

/** Returns true for an empty row, and for one that holds only a spreadsheet's unused formulas. */
export function isEmptyRow(row: Row, indexes: FieldIndexes): boolean {
  const { date, course, raceName, betType, stake, payout, profit } = indexes;
  return (
    [date, course, raceName, betType].every((index) => getCell(row, index) === '') &&
    [stake, payout ?? profit].every((index) => !parseYen(getShortCell(row, index)))
  );
}

/**
 * Returns true for a row with a label such as `合計`. When the row has a bet type, only that cell can
 * be the label. Cells to the right of the stake, other than the note, may belong to another table.
 */
export function isTotalRow(row: Row, indexes: FieldIndexes): boolean {
  const { date, course, raceName, raceNumber, betType, stake, note } = indexes;
  const betTypeText = getShortCell(row, betType);
  // A total row may count the tickets in this column.
  if (!isBlank(betTypeText) && parseYen(betTypeText) === null) {
    return isTotalLabel(betTypeText);
  }
  const raceTexts = [course, raceName, raceNumber].map((index) => getShortCell(row, index));
  const namesRace = raceTexts.some((text) => text !== '');
  const otherTexts = namesRace
    ? []
    : [...listShortCells(row.slice(0, stake)), getShortCell(row, note)];
  return (
    [getShortCell(row, date), ...raceTexts].some(isTotalLabel) ||
    otherTexts.some((text) => WHOLE_LABEL_PATTERN.test(foldText(text)))
  );
}
