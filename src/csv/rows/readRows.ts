import { listYenValues } from '@/csv/cells/amountCells';
import { type CellError, createCellError } from '@/csv/cells/cellReader';
import { isRepeatedHeader } from '@/csv/columns/headers';
import { type ColumnMapping, getFieldIndexes, getFirstDataIndex } from '@/csv/columns/mapping';
import { RACE_DETAIL_HEADERS } from '@/csv/exportColumns';
import {
  getCell,
  getFirstRow,
  getShortCell,
  listShortCells,
  MAX_CELL_LENGTH,
  type Row,
  type Table,
} from '@/csv/table/table';
import type { IsoDate } from '@/domain/dates';
import type { FileRows, InvalidRow, ValidRow } from '@/domain/fileRows';
import { processInBatches, type ProgressReporter } from '@/domain/progress';

import { createRowReader } from './readRow';
import { createBlankCellFiller } from './repeatBlankCells';
import { isEmptyRow, isTotalRow } from './rowKinds';

function hasRaceDetailHeaders(table: Table): boolean {
  const headers = listShortCells(getFirstRow(table)).map((header) => header.toLowerCase());
  return RACE_DETAIL_HEADERS.every((header) => headers.includes(header));
}

/**
 * Sorts the rows of table into valid and invalid ones, and drops titles, totals and empty rows.
 * mapping must have no missing field.
 */
export async function readRows(
  table: Table,
  mapping: ColumnMapping,
  today: IsoDate,
  reportProgress: ProgressReporter,
): Promise<FileRows> {
  const indexes = getFieldIndexes(mapping);
  const { readRow, readDate } = createRowReader(table, mapping, today);
  const fillBlankCells = createBlankCellFiller(mapping);
  const firstDataIndex = getFirstDataIndex(table, mapping);
  const validRows: ValidRow[] = [];
  const invalidRows: InvalidRow[] = [];

  function describeRow(row: Row, rowNumber: number, error: CellError): InvalidRow {
    const { field, reason, value = getCell(row, indexes[field]) } = error;
    const date = readDate(row);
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

  function holdsNoBet(row: Row, { date }: InvalidRow): boolean {
    return (
      isEmptyRow(row, indexes) ||
      isTotalRow(row, indexes) ||
      (date === null && mapping.hasHeader && isRepeatedHeader(row, getFirstRow(table)))
    );
  }

  function addRow(row: Row, rowNumber: number) {
    const isCutShort = table.isCutShort && rowNumber === table.rows.length;
    const result = isCutShort ? createCellError('payout', 'cutShort') : readRow(row, rowNumber);
    if ('reason' in result) {
      const invalidRow = describeRow(row, rowNumber, result);
      if (!holdsNoBet(row, invalidRow)) {
        invalidRows.push(invalidRow);
      }
    } else if (indexes.betType !== undefined || !isTotalRow(row, indexes)) {
      // With no bet type column, a dated subtotal has every required cell.
      validRows.push(result);
    }
  }

  table.rows.slice(0, table.firstRowIndex).forEach((row, index) => {
    const invalidRow = describeRow(row, index + 1, createCellError('date', 'aboveHeader'));
    const date = readDate(row);
    const hasDate = date.isValid || date.reason === 'ambiguousDate';
    if (hasDate && invalidRow.stakeYen !== null && !isTotalRow(row, indexes)) {
      invalidRows.push(invalidRow);
    }
  });
  let rowNumber = firstDataIndex;
  await processInBatches(table.rows.slice(firstDataIndex), reportProgress, (batch) => {
    for (const row of batch) {
      rowNumber += 1;
      addRow(mapping.repeatsBlankCells ? fillBlankCells(row) : row, rowNumber);
    }
  });
  return { validRows, invalidRows, hasExactRaces: hasRaceDetailHeaders(table) };
}
