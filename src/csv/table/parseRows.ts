import Papa from 'papaparse';

import type { ProgressReporter } from '@/domain/progress';

import { createErrorResult, type FileResult } from './fileError';
import type { Row } from './table';

const MAX_ROW_COUNT = 200_000;
/** The number of characters that are parsed between two progress reports. */
const CHUNK_LENGTH = 100_000;
const LONE_CARRIAGE_RETURN_PATTERN = /\r(?!\n)/g;

/**
 * Makes every row end in LF, because Papa Parse accepts one line ending a file. The CR of a CRLF
 * stays in the last cell, which is trimmed like any other.
 */
export function normalizeLineEndings(text: string): string {
  return `${text.replace(LONE_CARRIAGE_RETURN_PATTERN, '\n').trimEnd()}\n`;
}

/**
 * Parses whole rows from startIndex on. A chunk that ends inside quotes is parsed again at twice
 * the length. Papa Parse's own chunks take quadratic time on a long row.
 */
function parseChunk(text: string, delimiter: string, startIndex: number, minLength: number) {
  const endIndex = text.indexOf('\n', startIndex + minLength) + 1 || text.length;
  const { data, errors } = Papa.parse<string[]>(text.slice(startIndex, endIndex), {
    delimiter,
    newline: '\n',
  });
  const [error] = errors;
  if (error?.code === 'MissingQuotes' && endIndex < text.length) {
    return parseChunk(text, delimiter, startIndex, 2 * (endIndex - startIndex));
  }
  // The final LF starts an empty row.
  return { chunkRows: data.slice(0, -1), error, endIndex };
}

/** Splits normalized text into rows. Rows up to firstRowIndex do not count towards the limit. */
export async function parseRows(
  text: string,
  { delimiter, firstRowIndex }: { delimiter: string; firstRowIndex: number },
  reportProgress: ProgressReporter,
): Promise<FileResult<Row[]>> {
  const rows: Row[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const { chunkRows, error, endIndex } = parseChunk(text, delimiter, startIndex, CHUNK_LENGTH);
    if (error) {
      const rowNumber = rows.length + (error.row ?? 0) + 1;
      return createErrorResult({ reason: 'unclosedQuote', rowNumber });
    }
    chunkRows.forEach((row) => rows.push(row));
    if (rows.length - (firstRowIndex + 1) > MAX_ROW_COUNT) {
      return createErrorResult({ reason: 'tooManyRows', maxRowCount: MAX_ROW_COUNT });
    }
    startIndex = endIndex;
    await reportProgress(startIndex / text.length);
  }
  return { isValid: true, value: rows };
}
