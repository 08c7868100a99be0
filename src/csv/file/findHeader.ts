import Papa from 'papaparse';

import { type Column, type ColumnIndexes, mapColumns } from './columns';
import { type FileResult, refuseFile } from './refusal';

export interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columnIndexes: ColumnIndexes;
}

const DELIMITERS = [',', ';', '\t'];
const CONTENT_PATTERN = /[^\s,;"]/;
const SEARCHED_TEXT_LENGTH = 50_000;
const SEARCHED_ROW_COUNT = 100;
/** A row that lacks more required columns than this is not an attempt at a header. */
const MAX_MISSING_COLUMN_COUNT = 4;

/**
 * Returns the first row of text that names every required column, and the delimiter with which it
 * does. Papa Parse's own guess is wrong when a tab-separated file has a title row and `1,000`.
 */
export function findHeader(text: string): FileResult<Header> {
  if (!CONTENT_PATTERN.test(text)) {
    return refuseFile({ reason: 'empty' });
  }

  let fewestMissingColumns: Column[] | undefined;
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text.slice(0, SEARCHED_TEXT_LENGTH), {
      delimiter,
      newline: '\n',
      preview: SEARCHED_ROW_COUNT,
    });
    for (const [rowIndex, cells] of rows.entries()) {
      const { columnIndexes, missingColumns, repeatedColumns } = mapColumns(cells);
      if (missingColumns.length === 0) {
        return repeatedColumns.length === 0
          ? { isValid: true, value: { delimiter, rowIndex, cells, columnIndexes } }
          : refuseFile({ reason: 'repeatedColumn', columns: repeatedColumns });
      }
      if (!fewestMissingColumns || missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
    }
  }

  return fewestMissingColumns && fewestMissingColumns.length <= MAX_MISSING_COLUMN_COUNT
    ? refuseFile({ reason: 'missingColumns', columns: fewestMissingColumns })
    : refuseFile({ reason: 'noHeader' });
}
