import type { FieldIndexes } from '@/csv/columns/mapping';
import { MAX_CELL_LENGTH, type Row, toShortText } from '@/csv/table/table';
import type { Field, RowErrorReason } from '@/domain/fileRows';
import type { ParseResult } from '@/domain/validation';

export interface CellError {
  isValid: false;
  field: Field;
  reason: RowErrorReason;
  /** The rejected text, when it is not the cell of field. */
  value?: string;
}

export type CellResult<Value> = { isValid: true; value: Value } | CellError;

export function createCellError(field: Field, reason: RowErrorReason, value?: string): CellError {
  return { isValid: false, field, reason, value };
}

/** Returns a reader of column index that calls parseCell once for each distinct cell. */
function createColumnReader<Result>(
  index: number | undefined,
  parseCell: (cell: string) => Result,
): (row: Row) => Result {
  if (index === undefined) {
    const blankResult = parseCell('');
    return () => blankResult;
  }
  // A long history repeats a few hundred dates, amounts and names.
  const resultsByCell = new Map<string, Result>();
  return (row) => {
    const cell = row[index] ?? '';
    let result = resultsByCell.get(cell);
    if (result === undefined) {
      result = parseCell(cell);
      resultsByCell.set(cell, result);
    }
    return result;
  };
}

/** Returns a reader of field. parseText gets trimmed text, which is empty without the column. */
export function createCellReader<Value>(
  indexes: FieldIndexes,
  field: Field,
  parseText: (text: string) => ParseResult<Value, RowErrorReason>,
): (row: Row) => CellResult<Value> {
  return createColumnReader(indexes[field], (cell) => {
    const text = cell.trim();
    if (text.length > MAX_CELL_LENGTH) {
      return createCellError(field, 'tooLong');
    }
    const result = parseText(text);
    return result.isValid ? result : createCellError(field, result.reason);
  });
}

/** Like createCellReader, for a field that never makes a row invalid. */
export function createLenientReader<Value>(
  indexes: FieldIndexes,
  field: Field,
  findValue: (text: string) => Value,
): (row: Row) => Value {
  return createColumnReader(indexes[field], (cell) => findValue(toShortText(cell)));
}
