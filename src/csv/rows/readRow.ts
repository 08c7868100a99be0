import { parseBetType } from '@/csv/cells/betTypeCell';
import {
  type CellError,
  createCellError,
  createCellReader,
  createLenientReader,
} from '@/csv/cells/cellReader';
import { findWeekday, parseDate } from '@/csv/cells/dateCell';
import { listDateOrders } from '@/csv/columns/dateOrders';
import { type ColumnMapping, getFieldIndexes } from '@/csv/columns/mapping';
import type { Row, Table } from '@/csv/table/table';
import type { IsoDate } from '@/domain/dates';
import type { ValidRow } from '@/domain/fileRows';

import { createAmountsReader } from './readAmounts';
import { createRaceReader } from './readRace';
import { createNoteReader, createSelectionReader } from './readTexts';
import { createSplitValueCheck } from './splitValues';

export function createRowReader(table: Table, mapping: ColumnMapping, today: IsoDate) {
  const indexes = getFieldIndexes(mapping);
  const dateOrders = listDateOrders(table, mapping);
  const checkSplitValues = createSplitValueCheck(table, indexes);
  const readDate = createCellReader(indexes, 'date', (text) => parseDate(text, dateOrders, today));
  const readWeekday = createLenientReader(indexes, 'weekday', findWeekday);
  const readBetType = createCellReader(indexes, 'betType', (text) =>
    parseBetType('betType' in indexes ? text : 'other'),
  );
  const readRace = createRaceReader(indexes);
  const readAmounts = createAmountsReader(indexes);
  const readSelection = createSelectionReader(indexes);
  const readNote = createNoteReader(mapping);

  /** Returns the bet in row, or the first error among its cells. */
  function readRow(row: Row, rowNumber: number): ValidRow | CellError {
    const splitValueError = checkSplitValues(row);
    if (splitValueError) {
      return splitValueError;
    }
    const date = readDate(row);
    if (!date.isValid) {
      return date;
    }
    const weekday = readWeekday(row);
    if (weekday !== null && weekday !== new Date(date.value).getUTCDay()) {
      return createCellError('weekday', 'wrongWeekday');
    }
    const typeCell = readBetType(row);
    if (!typeCell.isValid) {
      return typeCell;
    }
    const { betType } = typeCell.value;
    const race = readRace(row, date.value, betType);
    if (!race.isValid) {
      return race;
    }
    const amounts = readAmounts(row);
    if (!amounts.isValid) {
      return amounts;
    }
    const selection = readSelection(row, typeCell.value);
    if (!selection.isValid) {
      return selection;
    }
    const note = readNote(row, typeCell.value);
    if (!note.isValid) {
      return note;
    }
    const { stakeYen, refundYen, payoutYen, isPending } = amounts.value;
    return {
      rowNumber,
      race: race.value,
      betType,
      stakeYen,
      refundYen,
      payoutYen,
      isPending,
      selection: selection.value,
      note: note.value,
    };
  }

  return { readRow, readDate };
}
