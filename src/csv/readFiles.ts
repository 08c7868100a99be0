import type { DateRange, IsoDate } from '@/domain/dates';
import { type ProgressReporter, scaleProgress } from '@/domain/progress';
import type { RaceDetails } from '@/domain/race';

import { decodeText } from './decodeText';
import { RACE_DETAIL_HEADERS } from './exportFile';
import { parseTable } from './parseTable';
import { readTickets, type TicketRows } from './readTickets';
import { type FileResult, type Refusal, refuseFile } from './refusal';

export interface SourceFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface TicketFile extends TicketRows {
  name: string;
  /** The distinct race objects of tickets. Several can describe one race in different words. */
  races: RaceDetails[];
  /** True for an export with race details, in which each race has exactly one description. */
  hasExactRaces: boolean;
}

export interface RefusedFile {
  name: string;
  refusal: Refusal;
}

export interface ImportFiles {
  ticketFiles: TicketFile[];
  refusedFiles: RefusedFile[];
  /** The first and the last race date, or null when no row is valid. */
  dateRange: DateRange | null;
}

const MAX_SIZE_MB = 20;

export async function readFileText(
  name: string,
  text: string,
  today: IsoDate,
  reportProgress: ProgressReporter,
): Promise<FileResult<TicketFile>> {
  const table = await parseTable(text, scaleProgress(reportProgress, 0, 0.5));
  if (!table.isValid) {
    return table;
  }
  const rows = await readTickets(table.value, today, scaleProgress(reportProgress, 0.5, 1));
  if (!rows.isValid) {
    return rows;
  }
  const races = [...new Set(rows.value.tickets.map((ticket) => ticket.race))];
  const headerCells = table.value.header.cells;
  const hasExactRaces = RACE_DETAIL_HEADERS.every((header) => headerCells.includes(header));
  return { isValid: true, value: { ...rows.value, name, races, hasExactRaces } };
}

async function readText({ sizeBytes, readBytes }: SourceFile): Promise<FileResult<string>> {
  if (sizeBytes > MAX_SIZE_MB * 1024 * 1024) {
    return refuseFile({ reason: 'tooLarge', maxSizeMb: MAX_SIZE_MB });
  }
  return readBytes().then(decodeText, () => refuseFile({ reason: 'unreadable' }));
}

function getDateRange(ticketFiles: readonly TicketFile[]): DateRange | null {
  const dates = ticketFiles.flatMap(({ races }) => races.map((race) => race.date));
  const sortedDates = [...new Set(dates)].sort();
  const [startDate, endDate] = [sortedDates[0], sortedDates.at(-1)];
  return startDate && endDate ? { startDate, endDate } : null;
}

/** Decodes, parses and validates each of sourceFiles. A refused file does not affect the others. */
export async function readFiles(
  sourceFiles: readonly SourceFile[],
  today: IsoDate,
  reportProgress: ProgressReporter,
): Promise<ImportFiles> {
  const ticketFiles: TicketFile[] = [];
  const refusedFiles: RefusedFile[] = [];
  const fileCount = sourceFiles.length;
  for (const [index, sourceFile] of sourceFiles.entries()) {
    const { name } = sourceFile;
    const reportFile = scaleProgress(reportProgress, index / fileCount, (index + 1) / fileCount);
    const text = await readText(sourceFile);
    await reportFile(0);
    const file = text.isValid ? await readFileText(name, text.value, today, reportFile) : text;
    if (file.isValid) {
      ticketFiles.push(file.value);
    } else {
      refusedFiles.push({ name, refusal: file.refusal });
    }
  }
  return { ticketFiles, refusedFiles, dateRange: getDateRange(ticketFiles) };
}
