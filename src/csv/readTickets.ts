import type { IsoDate } from '@/domain/dates';
import { type ProgressReporter, scaleProgress } from '@/domain/progress';
import type { RaceDetails } from '@/domain/race';

import { type CellError, createCellReader, getCell, type RowReader } from './cellReader';
import { DATE_ORDERS, type DateOrder, inferDateOrders, parseDate } from './dateCell';
import type { Header } from './findHeader';
import { parseRows } from './parseRows';
import { type FileResult, refuseFile } from './refusal';
import { findSplitValue, isEmptyRow, isHeaderRow, isRepeatedHeader, isTotalRow } from './rowShapes';
import { createTicketReader, type Ticket } from './ticketReader';

export interface InvalidRow extends CellError {
  rowNumber: number;
  /** The text that was rejected. */
  value: string;
  /** The row's race as it is written, by which the user recognises the row. */
  raceText: string;
}

export interface TicketRows {
  tickets: Ticket[];
  /** The distinct race objects of tickets. Several can describe one race. */
  races: RaceDetails[];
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

async function readRows(
  text: string,
  header: Header,
  readDate: RowReader<IsoDate>,
  reportProgress: ProgressReporter,
): Promise<FileResult<TicketRows>> {
  const indexes = header.columnIndexes;
  const readTicket = createTicketReader(indexes, readDate);
  const tickets: Ticket[] = [];
  const races: RaceDetails[] = [];
  const invalidRows: InvalidRow[] = [];
  const headerRowNumbers: number[] = [];

  function readRow(cells: readonly string[], rowNumber: number) {
    const splitValue = findSplitValue(cells, header);
    const ticket = splitValue === null ? readTicket(cells) : SPLIT_VALUE_ERROR;
    if (ticket.isValid) {
      tickets.push(ticket.value);
      if (ticket.value.race !== races.at(-1)) {
        races.push(ticket.value.race);
      }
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

  const refusal = await parseRows(text, header, readRow, reportProgress);
  if (refusal) {
    return refuseFile(refusal);
  }
  // The rows below a different header were read with the wrong columns.
  if (headerRowNumbers[0] !== undefined) {
    return refuseFile({ reason: 'secondHeader', rowNumber: headerRowNumbers[0] });
  }
  return tickets.length + invalidRows.length === 0
    ? refuseFile({ reason: 'empty' })
    : { isValid: true, value: { tickets, races, invalidRows } };
}

/** Sorts the rows of text into tickets and invalid rows, and drops titles, totals and empty rows. */
export async function readTickets(
  text: string,
  header: Header,
  today: IsoDate,
  reportProgress: ProgressReporter,
): Promise<FileResult<TicketRows>> {
  const dateTexts: string[] = [];

  function createDateReader(dateOrders: readonly DateOrder[]) {
    return createCellReader(header.columnIndexes, 'date', (dateText) => {
      dateTexts.push(dateText);
      return parseDate(dateText, dateOrders, today);
    });
  }

  const rows = await readRows(
    text,
    header,
    createDateReader(DATE_ORDERS),
    scaleProgress(reportProgress, 0, 0.8),
  );
  if (!rows.isValid || !rows.value.invalidRows.some((row) => row.reason === 'ambiguousDate')) {
    return rows;
  }
  // The last date of a file can settle the order of the first, so such a file is read again.
  const readOrderedDate = createDateReader(inferDateOrders(dateTexts));
  return readRows(text, header, readOrderedDate, scaleProgress(reportProgress, 0.8, 1));
}
