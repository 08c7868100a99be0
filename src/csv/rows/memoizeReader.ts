import type { Column, ColumnIndexes } from '@/csv/file/columns';

type Reader<Result> = (cells: readonly string[]) => Result;

function memoizeByCell<Result>(index: number, readRow: Reader<Result>): Reader<Result> {
  const resultsByCell = new Map<string | undefined, Result>();
  return (cells) => {
    let result = resultsByCell.get(cells[index]);
    if (result === undefined) {
      result = readRow(cells);
      resultsByCell.set(cells[index], result);
    }
    return result;
  };
}

/** Each index adds one level of maps, which is several times faster than joining cells to a key. */
function memoizeByCells<Result>(
  [index, ...otherIndexes]: number[],
  readRow: Reader<Result>,
): Reader<Result> {
  if (index === undefined) {
    const result = readRow([]);
    return () => result;
  }
  if (otherIndexes.length === 0) {
    return memoizeByCell(index, readRow);
  }
  const getReader = memoizeByCell(index, () => memoizeByCells(otherIndexes, readRow));
  return (cells) => getReader(cells)(cells);
}

/**
 * Returns a reader that calls readRow once for each distinct content of columns, which must be all
 * the columns that readRow reads. A long history repeats a few hundred amounts and race names.
 */
export function memoizeReader<Result>(
  columnIndexes: ColumnIndexes,
  columns: readonly Column[],
  readRow: Reader<Result>,
): Reader<Result> {
  const indexes = columns.flatMap((column) => columnIndexes[column] ?? []);
  return memoizeByCells(indexes, readRow);
}
