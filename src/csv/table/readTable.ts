import Papa from 'papaparse';

import { countMainFields, isRepeatedHeader } from '@/csv/columns/headers';
import { BET_HEADERS } from '@/csv/exportColumns';
import type { ProgressReporter } from '@/domain/progress';

import { decodeText } from './decodeText';
import { createErrorResult, type FileResult } from './fileError';
import { findLayout } from './findLayout';
import { normalizeLineEndings, parseRows } from './parseRows';
import { getFirstRow, MIN_COLUMN_COUNT, type Row, type Table } from './table';

export interface SourceFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

const MAX_SIZE_MB = 20;
const CONTENT_PATTERN = /[^\s,;"]/;
const DIGIT_PATTERN = /[\d０-９]/;
const EXPORT_START_PATTERN = new RegExp(
  `^${Papa.BYTE_ORDER_MARK}${BET_HEADERS.join()}[a-z_,]*\r\n`,
);

function hasContent(row: Row): boolean {
  return row.some((cell) => CONTENT_PATTERN.test(cell));
}

/** Returns the index of a later row that heads a table with other columns, or -1. */
function findSecondHeaderIndex(table: Table): number {
  const header = getFirstRow(table);
  const fieldCount = countMainFields(header);
  return table.rows.findIndex(
    (row, index) =>
      index > table.firstRowIndex &&
      // Every bet has a digit, so few rows reach the slower checks.
      !row.some((cell) => DIGIT_PATTERN.test(cell)) &&
      countMainFields(row) >= Math.max(fieldCount, MIN_COLUMN_COUNT) &&
      !isRepeatedHeader(row, header),
  );
}

function checkTable(table: Table): FileResult<Table> {
  const { rows, firstRowIndex, hasHeader } = table;
  if (hasHeader && !rows.some((row, index) => index !== firstRowIndex && hasContent(row))) {
    return createErrorResult({ reason: 'empty' });
  }
  const secondHeaderIndex = findSecondHeaderIndex(table);
  return secondHeaderIndex === -1
    ? { isValid: true, value: table }
    : createErrorResult({ reason: 'secondHeader', rowNumber: secondHeaderIndex + 1 });
}

export async function parseTable(
  text: string,
  reportProgress: ProgressReporter,
): Promise<FileResult<Table>> {
  if (!CONTENT_PATTERN.test(text)) {
    return createErrorResult({ reason: 'empty' });
  }
  const normalizedText = normalizeLineEndings(text);
  const layout = findLayout(normalizedText);
  if (!layout) {
    return createErrorResult({ reason: 'notATable' });
  }
  const parsedRows = await parseRows(normalizedText, layout, reportProgress);
  if (!parsedRows.isValid) {
    return parsedRows;
  }
  const rows = parsedRows.value;
  const isExport = EXPORT_START_PATTERN.test(text);
  const lacksLastCells = (rows.at(-1)?.length ?? 0) < getFirstRow({ ...layout, rows }).length;
  const isTruncated = isExport && lacksLastCells && !text.endsWith('\n');
  return checkTable({ ...layout, rows, isExport, isTruncated });
}

export async function readTable(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<FileResult<Table>> {
  const text = decodeText(bytes);
  await reportProgress(0);
  return text.isValid ? parseTable(text.value, reportProgress) : text;
}

/** Like readTable, but a file over the size limit is never loaded. */
export async function readSourceFile(
  { sizeBytes, readBytes }: SourceFile,
  reportProgress: ProgressReporter,
): Promise<FileResult<Table>> {
  if (sizeBytes > MAX_SIZE_MB * 1024 * 1024) {
    return createErrorResult({ reason: 'tooLarge', maxSizeMb: MAX_SIZE_MB });
  }
  const bytes = await readBytes().catch(() => null);
  return bytes ? readTable(bytes, reportProgress) : createErrorResult({ reason: 'unreadable' });
}
