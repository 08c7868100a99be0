import { parseBetType } from '@/csv/cells/betTypeCell';
import {
  type ColumnMapping,
  getFieldIndexes,
  getFirstDataIndex,
  listColumnIndexes,
} from '@/csv/columns/mapping';
import { getCell, getShortCell, type Row, type Table } from '@/csv/table/table';
import type { Field } from '@/domain/fileRows';

import { isEmptyRow, isTotalRow } from './rowKinds';

const RACE_FIELDS: Field[] = ['raceName', 'raceNumber'];
const RACE_DETAIL_FIELDS: Field[] = ['surface', 'distance', 'grade', 'raceClass'];

/**
 * Returns a function that takes the data rows of a table in order, and gives each the date, course
 * and race that it leaves blank, as below a merged cell. A row that gains nothing is returned as is.
 */
export function createBlankCellFiller(mapping: ColumnMapping): (row: Row) => Row {
  const indexes = getFieldIndexes(mapping);
  const meetingIndexes = listColumnIndexes(indexes, ['date', 'course']);
  const raceIndexes = listColumnIndexes(indexes, RACE_FIELDS);
  const detailIndexes = listColumnIndexes(indexes, RACE_DETAIL_FIELDS);
  let previousRow: Row = [];

  function listRepeatedIndexes(row: Row): number[] {
    const isBlankOrEqual = (index: number) =>
      [getCell(previousRow, index), ''].includes(getCell(row, index));
    // A race never carries over to another meeting, and a name never to another number.
    const isSameRace = [...meetingIndexes, ...raceIndexes].every(isBlankOrEqual);
    return [...meetingIndexes, ...(isSameRace ? [...raceIndexes, ...detailIndexes] : [])].filter(
      (index) => getCell(row, index) === '' && getCell(previousRow, index) !== '',
    );
  }

  return (row) => {
    if (isEmptyRow(row, indexes) || isTotalRow(row, indexes)) {
      return row;
    }
    const betType = parseBetType(getShortCell(row, indexes.betType));
    const isWin5 = betType.isValid && betType.value.betType === 'win5';
    const repeatedIndexes = listRepeatedIndexes(row).filter(
      (index) => !isWin5 || index === indexes.date,
    );
    const filledRow = [...row];
    for (const index of repeatedIndexes) {
      filledRow[index] = getCell(previousRow, index);
    }
    previousRow = filledRow;
    return repeatedIndexes.length > 0 ? filledRow : row;
  };
}

/** Returns the number of bets in table whose date, course or race is blank. */
export function countRowsWithBlankCells(table: Table, mapping: ColumnMapping): number {
  const indexes = getFieldIndexes(mapping);
  const indexGroups = [['date'] as const, ['course'] as const, RACE_FIELDS]
    .map((fields) => listColumnIndexes(indexes, fields))
    .filter((group) => group.length > 0);
  return table.rows
    .slice(getFirstDataIndex(table, mapping))
    .filter((row) =>
      indexGroups.some((group) => group.every((index) => getCell(row, index) === '')),
    )
    .filter((row) => !isEmptyRow(row, indexes) && !isTotalRow(row, indexes)).length;
}
