import Papa from 'papaparse';

import type { ProgressReporter } from '@/domain/progress';

import type { Header } from './findHeader';
import type { Refusal } from './refusal';

const MAX_ROW_COUNT = 200_000;
/** The number of characters that are parsed between two progress reports. */
const CHUNK_LENGTH = 50_000;
const LONE_CARRIAGE_RETURN_PATTERN = /\r(?!\n)/g;

/**
 * Makes every row end in LF, because Papa Parse accepts one line ending a file. The CR of a CRLF
 * stays in the last cell, which is trimmed like any other, so a usual file is not copied.
 */
export function normalizeLineEndings(text: string): string {
  return text.replace(LONE_CARRIAGE_RETURN_PATTERN, '\n').trimEnd();
}

/**
 * Passes each row of text to handleRow, without keeping the cells of the whole file in memory.
 * Resolves to null after the last row, or to the refusal that stopped it.
 */
export function parseRows(
  text: string,
  header: Header,
  handleRow: (cells: readonly string[]) => void,
  reportProgress: ProgressReporter,
): Promise<Refusal | null> {
  let rowCount = 0;

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>): Refusal | null {
    // An error beyond data is in the row that the chunk cut short, which is parsed again.
    const errorRowIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    if (errorRowIndex !== undefined) {
      return { reason: 'unclosedQuote', rowNumber: rowCount + errorRowIndex + 1 };
    }
    data.forEach(handleRow);
    rowCount += data.length;
    return rowCount - (header.rowIndex + 1) > MAX_ROW_COUNT
      ? { reason: 'tooManyRows', maxRowCount: MAX_ROW_COUNT }
      : null;
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: header.delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        const refusal = handleChunk(chunk);
        if (refusal) {
          resolve(refusal);
        } else {
          reportProgress(chunk.meta.cursor / text.length)
            .then(() => parser.resume())
            .catch(reject);
        }
      },
      complete: () => resolve(null),
    });
  });
}
