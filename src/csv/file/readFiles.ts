import { RACE_DETAIL_HEADERS } from '@/csv/exportFile';
import { readTickets, type TicketRows } from '@/csv/rows/readTickets';
import type { DateRange, IsoDate } from '@/domain/dates';
import { type ProgressReporter, scaleProgress } from '@/domain/progress';

import { decodeText } from './decodeText';
import { findHeader } from './findHeader';
import { normalizeLineEndings } from './parseRows';
import { type FileResult, type Refusal, refuseFile } from './refusal';

export interface SourceFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface TicketFile extends TicketRows {
  name: string;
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
  const normalizedText = normalizeLineEndings(text);
  const header = findHeader(normalizedText);
  if (!header.isValid) {
    return header;
  }
  const rows = await readTickets(normalizedText, header.value, today, reportProgress);
  if (!rows.isValid) {
    return rows;
  }
  const headers = header.value.cells.map((cell) => cell.trim().toLowerCase());
  const hasExactRaces = RACE_DETAIL_HEADERS.every((cell) => headers.includes(cell));
  return { isValid: true, value: { ...rows.value, name, hasExactRaces } };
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
