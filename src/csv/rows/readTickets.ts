import type { Header } from '@/csv/file/findHeader';
import { parseRows } from '@/csv/file/parseRows';
import { type FileResult, refuseFile } from '@/csv/file/refusal';
import type { IsoDate } from '@/domain/dates';
import { type ProgressReporter, scaleProgress } from '@/domain/progress';
import type { RaceDetails } from '@/domain/race';

import { type CellError, createCellReader, getCell, type RowReader } from './cellReader';
import { DATE_ORDERS, type DateOrder, inferDateOrders, parseDate } from './dateCell';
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
  /** The distinct race objects of tickets. Several can describe one race. */
  races: RaceDetails[];
  invalidRows: InvalidRow[];
}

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
  const columnCount = header.cells.length;
  let rowNumber = 0;
  let lastRace: RaceDetails | undefined;

  function rejectRow(cells: readonly string[], { column, reason }: CellError, value: string) {
    if (isIgnoredRow(cells, rowNumber, header)) {
      return;
    }
    const raceText = getCell(cells, indexes.raceName) || getCell(cells, indexes.raceNumber);
    invalidRows.push({ rowNumber, column, value, reason, raceText });
    if (isHeaderRow(cells, header)) {
      headerRowNumbers.push(rowNumber);
    }
  }

  function readRow(cells: readonly string[]) {
    rowNumber += 1;
    const splitValue = cells.length > columnCount && findSplitValue(cells, header);
    if (splitValue) {
      rejectRow(cells, { column: splitValue.column, reason: 'extraCells' }, splitValue.text);
      return;
    }
    const ticket = readTicket(cells);
    if ('reason' in ticket) {
      rejectRow(cells, ticket, getCell(cells, indexes[ticket.column]));
      return;
    }
    tickets.push(ticket);
    if (ticket.race !== lastRace) {
      lastRace = ticket.race;
      races.push(lastRace);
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
