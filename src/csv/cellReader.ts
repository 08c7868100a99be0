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

function getIndexes(columnIndexes: ColumnIndexes, columns: readonly Column[]): number[] {
  return columns.flatMap((column) => columnIndexes[column] ?? []);
}

/** Each index adds one level of maps, which is several times faster than joining cells to a key. */
function memoizeByCells<Value>(indexes: number[], readRow: RowReader<Value>): RowReader<Value> {
  const index = indexes[0];
  if (index === undefined) {
    let result: CellResult<Value> | undefined;
    return (cells) => (result ??= readRow(cells));
  }
  const otherIndexes = indexes.slice(1);
  const readersByCell = new Map<string | undefined, RowReader<Value>>();
  return (cells) => {
    let reader = readersByCell.get(cells[index]);
    if (!reader) {
      reader = memoizeByCells(otherIndexes, readRow);
      readersByCell.set(cells[index], reader);
    }
    return reader(cells);
  };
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
  return memoizeByCells(getIndexes(columnIndexes, columns), readRow);
}

/** Like memoizeReader, for content that repeats only in consecutive rows. */
export function memoizeLastRow<Value>(
  columnIndexes: ColumnIndexes,
  columns: readonly Column[],
  readRow: RowReader<Value>,
): RowReader<Value> {
  const indexes = getIndexes(columnIndexes, columns);
  let lastCells: readonly string[] = [];
  let lastResult: CellResult<Value> | undefined;
  return (cells) => {
    if (!lastResult || indexes.some((index) => cells[index] !== lastCells[index])) {
      lastCells = cells;
      lastResult = readRow(cells);
    }
    return lastResult;
  };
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
