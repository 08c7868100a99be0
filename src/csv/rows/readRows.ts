import { createCellError } from '@/csv/cells/cellReader';
import { isRepeatedHeader } from '@/csv/columns/headers';
import { type ColumnMapping, getFieldIndexes, getFirstDataIndex } from '@/csv/columns/mapping';
import { RACE_DETAIL_HEADERS } from '@/csv/exportColumns';
import { getFirstRow, listShortCells, type Row, type Table } from '@/csv/table/table';
import type { IsoDate } from '@/domain/dates';
import type { FileRows, InvalidRow, ValidRow } from '@/domain/fileRows';
import { processInBatches, type ProgressReporter } from '@/domain/progress';

import { createInvalidRow, listBetsAboveHeader } from './invalidRows';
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
  const invalidRows = listBetsAboveHeader(table, indexes, readDate);

  function isNonBetRow(row: Row, { date }: InvalidRow): boolean {
    return (
      isEmptyRow(row, indexes) ||
      isTotalRow(row, indexes) ||
      (date === null && mapping.hasHeader && isRepeatedHeader(row, getFirstRow(table)))
    );
  }

  function addRow(row: Row, rowNumber: number) {
    const isTruncated = table.isTruncated && rowNumber === table.rows.length;
    const result = isTruncated ? createCellError('payout', 'truncated') : readRow(row, rowNumber);
    if ('reason' in result) {
      const invalidRow = createInvalidRow(row, rowNumber, result, indexes, readDate(row));
      if (!isNonBetRow(row, invalidRow)) {
        invalidRows.push(invalidRow);
      }
    } else if (indexes.betType !== undefined || !isTotalRow(row, indexes)) {
      // With no bet type column, a dated subtotal has every required cell.
      validRows.push(result);
    }
  }

  let rowNumber = firstDataIndex;
  await processInBatches(table.rows.slice(firstDataIndex), reportProgress, (batch) => {
    for (const row of batch) {
      rowNumber += 1;
      addRow(mapping.repeatsBlankCells ? fillBlankCells(row) : row, rowNumber);
    }
  });
  return { validRows, invalidRows, hasExactRaces: hasRaceDetailHeaders(table) };
}
