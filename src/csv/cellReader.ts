import type { IntegerErrorReason, ParseResult } from '@/domain/validation';

import type { Column, ColumnIndexes } from './columns';

type CellErrorReason =
  | IntegerErrorReason
  | 'tooLong'
  | 'notADate'
  | 'ambiguousDate'
  | 'futureDate'
  | 'unknownCourse'
  | 'unknownBetType'
  | 'notARaceNumber'
  | 'unclearRefund'
  | 'extraCells';

export interface CellError {
  column: Column;
  reason: CellErrorReason;
}

export type CellResult<Value> = { isValid: true; value: Value } | ({ isValid: false } & CellError);

/** Reads a value from the cells of one row. */
export type RowReader<Value> = (cells: readonly string[]) => CellResult<Value>;

/** Returns the trimmed text of a cell: empty for a column that the file or the row lacks. */
export function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '').trim();
}

/**
 * Returns a reader that calls readRow once for each distinct content of columns, which must be all
 * the columns that readRow reads. A long history repeats a few hundred amounts and race names.
 */
export function memoizeReader<Value>(
  columnIndexes: ColumnIndexes,
  columns: readonly Column[],
  readRow: RowReader<Value>,
): RowReader<Value> {
  const indexes = columns.flatMap((column) => columnIndexes[column] ?? []);
  const resultsByKey = new Map<string | undefined, CellResult<Value>>();
  const getKey = createKeyGetter(indexes);

  return (cells) => {
    const key = getKey(cells);
    let result = resultsByKey.get(key);
    if (!result) {
      result = readRow(cells);
      resultsByKey.set(key, result);
    }
    return result;
  };
}

function createKeyGetter(indexes: number[]): (cells: readonly string[]) => string | undefined {
  const [firstIndex] = indexes;
  if (firstIndex === undefined) {
    return () => '';
  }
  return indexes.length === 1
    ? (cells) => cells[firstIndex]
    : (cells) => indexes.map((index) => cells[index]).join('\0');
}

/** Returns a memoized reader that passes the trimmed text of column to parseText. */
export function createCellReader<Value>(
  columnIndexes: ColumnIndexes,
  column: Column,
  parseText: (text: string) => ParseResult<Value, CellErrorReason>,
): RowReader<Value> {
  return memoizeReader(columnIndexes, [column], (cells) => {
    const result = parseText(getCell(cells, columnIndexes[column]));
    return result.isValid ? result : { ...result, column };
  });
}
