import type { Column, ColumnIndexes } from '@/csv/file/columns';
import type { IntegerErrorReason, ParseResult } from '@/domain/validation';

import { memoizeReader } from './memoizeReader';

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

type TextParser<Value> = (text: string) => ParseResult<Value, CellErrorReason>;

/** Returns the trimmed text of a cell: empty for a column that the file or the row lacks. */
export function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '').trim();
}

/** Passes the trimmed text of column to parseText, and adds the column to an error. */
export function parseCell<Value>(
  cells: readonly string[],
  indexes: ColumnIndexes,
  column: Column,
  parseText: TextParser<Value>,
): CellResult<Value> {
  const result = parseText(getCell(cells, indexes[column]));
  return result.isValid ? result : { ...result, column };
}

/** Returns a reader of column that calls parseText once for each distinct text. */
export function createCellReader<Value>(
  indexes: ColumnIndexes,
  column: Column,
  parseText: TextParser<Value>,
): RowReader<Value> {
  return memoizeReader(indexes, [column], (cells) => parseCell(cells, indexes, column, parseText));
}
