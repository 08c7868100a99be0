import type { Column, ColumnIndexes } from '@/csv/file/columns';
import { unescapeFormula } from '@/csv/formulaEscaping';
import type { IsoDate } from '@/domain/dates';
import type { RaceDetails } from '@/domain/race';
import { createCustomRaceName, parseRaceNumber } from '@/domain/raceIdentity';
import { parseRaceName } from '@/domain/validation';

import { type CellResult, getCell, parseCell, type RowReader } from './cellReader';
import { memoizeLastRow, memoizeReader } from './memoizeReader';
import {
  findGrade,
  findRaceNumber,
  findSurface,
  parseCourse,
  parseOptionalDistance,
  parseOptionalRaceNumber,
} from './raceCells';

const IDENTITY_COLUMNS: Column[] = ['course', 'raceNumber', 'raceName'];
const CONDITION_COLUMNS: Column[] = ['grade', 'surface', 'distance'];

function readIdentityCells(
  cells: readonly string[],
  indexes: ColumnIndexes,
): CellResult<Pick<RaceDetails, 'courseId' | 'raceNumber' | 'name'>> {
  const course = parseCell(cells, indexes, 'course', parseCourse);
  if (!course.isValid) {
    return course;
  }
  const statedNumber = parseCell(cells, indexes, 'raceNumber', parseOptionalRaceNumber);
  if (!statedNumber.isValid) {
    return statedNumber;
  }

  const { courseId, foreignCourseName } = course.value;
  const nameText = unescapeFormula(getCell(cells, indexes.raceName));
  // A file's only race column may be numeric. Beside a number column, `11.0` is a typed name.
  const numberInName =
    'raceNumber' in indexes ? parseRaceNumber(nameText) : findRaceNumber(nameText);
  const raceNumber = statedNumber.value ?? numberInName;
  const isOnlyNumber = numberInName !== null && numberInName === raceNumber;
  const fullName = parseRaceName(`${foreignCourseName} ${isOnlyNumber ? '' : nameText}`);
  if (!fullName.isValid && (fullName.reason === 'tooLong' || raceNumber === null)) {
    return { ...fullName, column: 'raceName' in indexes ? 'raceName' : 'raceNumber' };
  }
  const typedName = fullName.isValid ? fullName.value : '';
  const name = createCustomRaceName({ courseId, raceNumber, typedName });
  return { isValid: true, value: { courseId, raceNumber, name } };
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
  const surface = findSurface(getCell(cells, indexes.surface)) ?? distance.value.surface;
  return { isValid: true, value: { grade, surface, distanceM: distance.value.distanceM } };
}

/** Returns a reader of a row's race. Consecutive rows with equal race cells get the same object. */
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

  return memoizeLastRow(indexes, [...IDENTITY_COLUMNS, 'date', ...CONDITION_COLUMNS], (cells) => {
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
    const { courseId, raceNumber, name } = identity.value;
    const { grade, surface, distanceM } = conditions.value;
    return {
      isValid: true,
      value: { date: date.value, courseId, raceNumber, name, grade, surface, distanceM },
    };
  });
}
