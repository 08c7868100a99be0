import type { Column, ColumnIndexes } from '@/csv/file/columns';
import { unescapeFormula } from '@/csv/formulaEscaping';
import type { IsoDate } from '@/domain/dates';
import type { RaceDetails } from '@/domain/race';
import { createCustomRaceName } from '@/domain/raceIdentity';
import { parseRaceName } from '@/domain/validation';

import { type CellResult, getCell, parseCell, type RowReader } from './cellReader';
import { memoizeReader } from './memoizeReader';
import {
  combineRaceCells,
  findGrade,
  findSurface,
  findDistance,
  parseCourse,
  parseOptionalDistance,
  parseOptionalRaceNumber,
  splitRaceText,
} from './raceCells';

const IDENTITY_COLUMNS: Column[] = ['course', 'raceNumber', 'raceName'];
const CONDITION_COLUMNS: Column[] = ['grade', 'surface', 'distance'];

function readIdentityCells(
  cells: readonly string[],
  indexes: ColumnIndexes,
): CellResult<Pick<RaceDetails, 'courseId' | 'raceNumber' | 'name' | 'nameSource'>> {
  const course = parseCell(cells, indexes, 'course', parseCourse);
  if (!course.isValid) {
    return course;
  }
  const statedNumber = parseCell(cells, indexes, 'raceNumber', parseOptionalRaceNumber);
  if (!statedNumber.isValid) {
    return statedNumber;
  }

  const { courseId, foreignCourseName } = course.value;
  const raceText = unescapeFormula(getCell(cells, indexes.raceName));
  const { raceNumber, nameText } =
    'raceNumber' in indexes
      ? combineRaceCells(statedNumber.value, raceText)
      : splitRaceText(raceText);
  const fullName = parseRaceName(`${foreignCourseName} ${nameText}`);
  if (!fullName.isValid && (fullName.reason === 'tooLong' || raceNumber === null)) {
    return { ...fullName, column: 'raceName' in indexes ? 'raceName' : 'raceNumber' };
  }
  const typedName = fullName.isValid ? fullName.value : '';
  const name = createCustomRaceName({ courseId, raceNumber, typedName });
  return { isValid: true, value: { courseId, raceNumber, ...name } };
}

function readConditionCells(
  cells: readonly string[],
  indexes: ColumnIndexes,
): CellResult<Pick<RaceDetails, 'grade' | 'surface' | 'distanceM'>> {
  const distance = parseCell(cells, indexes, 'distance', parseOptionalDistance);
  if (!distance.isValid) {
    return distance;
  }
  const grade = findGrade(getCell(cells, indexes.grade));
  // Either column can hold both, as `芝1600`.
  const surfaceText = getCell(cells, indexes.surface);
  const surface = findSurface(surfaceText) ?? findSurface(getCell(cells, indexes.distance));
  const distanceM = distance.value ?? findDistance(surfaceText);
  return { isValid: true, value: { grade, surface, distanceM } };
}

/** Returns a check of whether two rows have the same text in every column that describes a race. */
export function createRaceComparator(indexes: ColumnIndexes) {
  // A column that the file lacks compares the date again.
  const { date = 0, course = date, raceNumber = date, raceName = date } = indexes;
  const { grade = date, surface = date, distance = date } = indexes;
  return (first: readonly string[], second: readonly string[]): boolean =>
    first[raceName] === second[raceName] &&
    first[raceNumber] === second[raceNumber] &&
    first[date] === second[date] &&
    first[course] === second[course] &&
    first[grade] === second[grade] &&
    first[surface] === second[surface] &&
    first[distance] === second[distance];
}

export function createRaceReader(
  indexes: ColumnIndexes,
  readDate: RowReader<IsoDate>,
): RowReader<RaceDetails> {
  const readIdentity = memoizeReader(indexes, IDENTITY_COLUMNS, (cells) =>
    readIdentityCells(cells, indexes),
  );
  const readConditions = memoizeReader(indexes, CONDITION_COLUMNS, (cells) =>
    readConditionCells(cells, indexes),
  );

  return (cells) => {
    const date = readDate(cells);
    if (!date.isValid) {
      return date;
    }
    const identity = readIdentity(cells);
    if (!identity.isValid) {
      return identity;
    }
    const conditions = readConditions(cells);
    if (!conditions.isValid) {
      return conditions;
    }
    return {
      isValid: true,
      value: { date: date.value, ...identity.value, ...conditions.value, raceClass: null },
    };
  };
}
