import Papa from 'papaparse';

import type { ProgressReporter } from '@/domain/progress';

import { findHeader, type Header } from './findHeader';
import { type FileResult, refuseFile } from './refusal';

export interface Table {
  header: Header;
  /** Every row of the file. The row number that a spreadsheet shows is the index plus 1. */
  rows: string[][];
}

const MAX_ROW_COUNT = 200_000;
const PARSE_BATCH_SIZE = 5000;
const CONTENT_PATTERN = /[^\s,;"]/;

export async function parseTable(
  fileText: string,
  reportProgress: ProgressReporter,
): Promise<FileResult<Table>> {
  if (!CONTENT_PATTERN.test(fileText)) {
    return refuseFile({ reason: 'empty' });
  }
  // Papa Parse accepts one line ending a file, and its cursor does not count a byte order mark.
  let remainingText = fileText
    .replace(/^\uFEFF+/, '')
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .trimEnd();
  const headerResult = findHeader(remainingText);
  if (!headerResult.isValid) {
    return headerResult;
  }

  const header = headerResult.value;
  const rows: string[][] = [];
  while (remainingText !== '') {
    const { data, errors, meta } = Papa.parse<string[]>(remainingText, {
      delimiter: header.delimiter,
      newline: '\n',
      preview: PARSE_BATCH_SIZE,
      // The fast mode splits all of remainingText, whatever the value of preview.
      fastMode: false,
    });
    if (errors[0]) {
      const rowNumber = rows.length + (errors[0].row ?? 0) + 1;
      return refuseFile({ reason: 'unclosedQuote', rowNumber });
    }
    rows.push(...data);
    if (rows.length - (header.rowIndex + 1) > MAX_ROW_COUNT) {
      return refuseFile({ reason: 'tooManyRows', maxRowCount: MAX_ROW_COUNT });
    }
    remainingText = meta.truncated ? remainingText.slice(meta.cursor) : '';
    await reportProgress(1 - remainingText.length / fileText.length);
  }
  return { isValid: true, value: { header, rows } };
}
