import type { IsoDate } from '@/domain/dates';
import { processInBatches, type ProgressReporter } from '@/domain/progress';

import { type CellError, getCell } from './cellReader';
import type { Header } from './findHeader';
import type { Table } from './parseTable';
import { type FileResult, refuseFile } from './refusal';
import { findSplitValue, isEmptyRow, isHeaderRow, isRepeatedHeader, isTotalRow } from './rowShapes';
import { createTicketReader, type Ticket } from './ticketReader';

export interface InvalidRow extends CellError {
  /** As a spreadsheet shows it: a line break within a cell does not count. */
  rowNumber: number;
  /** The text that was rejected. */
  value: string;
  /** The row's race as it is written, by which the user recognises the row. */
  raceText: string;
}

export interface TicketRows {
  tickets: Ticket[];
  invalidRows: InvalidRow[];
}

const SPLIT_VALUE_ERROR = { isValid: false, column: 'note', reason: 'extraCells' } as const;

function isIgnoredRow(cells: readonly string[], rowNumber: number, header: Header): boolean {
  return (
    rowNumber <= header.rowIndex + 1 ||
    isEmptyRow(cells, header) ||
    isTotalRow(cells, header) ||
    isRepeatedHeader(cells, header)
  );
}

/** Sorts the rows of table into tickets and invalid rows, and drops titles, totals and empty rows. */
export async function readTickets(
  table: Table,
  today: IsoDate,
  reportProgress: ProgressReporter,
): Promise<FileResult<TicketRows>> {
  const { header, rows } = table;
  const indexes = header.columnIndexes;
  const readTicket = createTicketReader(table, today);
  const tickets: Ticket[] = [];
  const invalidRows: InvalidRow[] = [];
  const headerRowNumbers: number[] = [];
  let rowNumber = 0;

  function readRow(cells: readonly string[]) {
    rowNumber += 1;
    const splitValue = findSplitValue(cells, header);
    const ticket = splitValue === null ? readTicket(cells) : SPLIT_VALUE_ERROR;
    if (ticket.isValid) {
      tickets.push(ticket.value);
    } else if (!isIgnoredRow(cells, rowNumber, header)) {
      const { column, reason } = ticket;
      const value = splitValue ?? getCell(cells, indexes[column]);
      const raceText = getCell(cells, indexes.raceName) || getCell(cells, indexes.raceNumber);
      invalidRows.push({ rowNumber, column, value, reason, raceText });
      if (isHeaderRow(cells, header)) {
        headerRowNumbers.push(rowNumber);
      }
    }
  }

  await processInBatches(rows, reportProgress, (batch) => batch.forEach(readRow));

  // The rows below a different header were read with the wrong columns.
  if (headerRowNumbers[0] !== undefined) {
    return refuseFile({ reason: 'secondHeader', rowNumber: headerRowNumbers[0] });
  }
  return tickets.length + invalidRows.length === 0
    ? refuseFile({ reason: 'empty' })
    : { isValid: true, value: { tickets, invalidRows } };
}
