import { listYenValues } from '@/csv/cells/amountCells';
import { type CellError, type CellResult, createCellError } from '@/csv/cells/cellReader';
import type { FieldIndexes } from '@/csv/columns/mapping';
import { getCell, getShortCell, MAX_CELL_LENGTH, type Row, type Table } from '@/csv/table/table';
import type { IsoDate } from '@/domain/dates';
import type { InvalidRow } from '@/domain/fileRows';

import { isTotalRow } from './rowKinds';

export function createInvalidRow(
  row: Row,
  rowNumber: number,
  error: CellError,
  indexes: FieldIndexes,
  date: CellResult<IsoDate>,
): InvalidRow {
  const { field, reason, value = getCell(row, indexes[field]) } = error;
  const stakeYen = listYenValues(getShortCell(row, indexes.stake)).at(-1) ?? 0;
  const raceIndexes = [indexes.course, indexes.raceNumber, indexes.raceName];
  return {
    rowNumber,
    field,
    reason,
    value: value.slice(0, MAX_CELL_LENGTH),
    raceText: raceIndexes
      .map((index) => getShortCell(row, index))
      .filter(Boolean)
      .join(' '),
    date: date.isValid ? date.value : null,
    stakeYen: stakeYen > 0 ? stakeYen : null,
  };
}

/** Returns the rows above the header of table that have a date and a stake, and are no total. */
export function listBetsAboveHeader(
  table: Table,
  indexes: FieldIndexes,
  readDate: (row: Row) => CellResult<IsoDate>,
): InvalidRow[] {
  const error = createCellError('date', 'aboveHeader');
  return table.rows.slice(0, table.firstRowIndex).flatMap((row, index) => {
    const date = readDate(row);
    const hasDate = date.isValid || date.reason === 'ambiguousDate';
    const invalidRow = createInvalidRow(row, index + 1, error, indexes, date);
    return hasDate && invalidRow.stakeYen !== null && !isTotalRow(row, indexes) ? invalidRow : [];
  });
}
