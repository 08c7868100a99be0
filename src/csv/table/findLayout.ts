import Papa from 'papaparse';

import { countMainFields } from '@/csv/columns/headers';
import { findMaxBy } from '@/domain/extremes';
import { parseYen } from '@/domain/validation';

import { listShortCells, MIN_COLUMN_COUNT, type Table } from './table';

type Layout = Pick<Table, 'delimiter' | 'firstRowIndex' | 'hasHeader'>;

interface Sample {
  delimiter: string;
  rows: string[][];
}

// A tab comes first, so that it wins a tie against the commas of `1,000`.
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_TEXT_LENGTH = 50_000;
const SAMPLE_ROW_COUNT = 100;

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell !== '').length;
}

function findKnownHeader(samples: Sample[]): Layout | null {
  const candidates = samples.flatMap(({ delimiter, rows }) =>
    rows.map((cells, rowIndex) => ({ delimiter, rowIndex, fieldCount: countMainFields(cells) })),
  );
  const best = findMaxBy(candidates, ({ fieldCount }) => fieldCount);
  return best && best.fieldCount >= MIN_COLUMN_COUNT
    ? { delimiter: best.delimiter, firstRowIndex: best.rowIndex, hasHeader: true }
    : null;
}

/** Skips titles, which are much narrower than the table. A row with no amount is a header. */
function findFirstWideRow(samples: Sample[]): Layout | null {
  const sample = findMaxBy(samples, ({ rows }) => countFilledCells(rows.flat()));
  if (!sample) {
    return null;
  }
  const widths = sample.rows.map(countFilledCells);
  const minWidth = Math.max(MIN_COLUMN_COUNT, Math.max(...widths) / 2);
  const firstRowIndex = widths.findIndex((width) => width >= minWidth);
  const hasHeader = sample.rows[firstRowIndex]?.every((cell) => parseYen(cell) === null);
  return hasHeader === undefined ? null : { delimiter: sample.delimiter, firstRowIndex, hasHeader };
}

/**
 * Returns the delimiter of text and the row at which its table starts, or null when it has none.
 * Papa Parse's own guess is wrong when a tab-separated file has a title row and `1,000`.
 */
export function findLayout(text: string): Layout | null {
  const samples = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_TEXT_LENGTH), {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROW_COUNT,
    });
    return { delimiter, rows: data.map(listShortCells) };
  });
  return findKnownHeader(samples) ?? findFirstWideRow(samples);
}
