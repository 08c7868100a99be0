import { type CellResult, createCellReader, createLenientReader } from '@/csv/cells/cellReader';
import {
  findGrade,
  findRaceClass,
  parseDistanceCell,
  readSurfaceCell,
} from '@/csv/cells/conditionCells';
import { parseCourse } from '@/csv/cells/courseCell';
import { parseRaceNumberCell, readRaceName, splitRaceText } from '@/csv/cells/raceCell';
import type { FieldIndexes } from '@/csv/columns/mapping';
import type { Row } from '@/csv/table/table';
import type { RaceDetails } from '@/domain/race';

/** The race of one row, before it is named. */
export interface RaceCells extends Omit<RaceDetails, 'date' | 'courseId' | 'name' | 'nameSource'> {
  /** Null when no cell gives the course. */
  courseId: string | null;
  nameText: string;
}

/** The fields that createRaceCellsReader reads. */
export const RACE_CELL_FIELDS = [
  'raceNumber',
  'raceName',
  'course',
  'surface',
  'distance',
  'grade',
  'raceClass',
] as const;

const NO_COURSE = { isValid: true, value: { courseId: null, foreignCourseName: '' } } as const;

export function createRaceCellsReader(indexes: FieldIndexes): (row: Row) => CellResult<RaceCells> {
  const readCourse =
    'course' in indexes ? createCellReader(indexes, 'course', parseCourse) : () => NO_COURSE;
  const readNumber = createCellReader(indexes, 'raceNumber', parseRaceNumberCell);
  const readNameText = 'raceNumber' in indexes ? readRaceName : splitRaceText;
  const readName = createCellReader(indexes, 'raceName', (text) => ({
    isValid: true,
    value: readNameText(text),
  }));
  const readDistance = createCellReader(indexes, 'distance', parseDistanceCell);
  const readSurface = createLenientReader(indexes, 'surface', readSurfaceCell);
  const readGrade = createLenientReader(indexes, 'grade', findGrade);
  const readClass = createLenientReader(indexes, 'raceClass', findRaceClass);

  return (row) => {
    const course = readCourse(row);
    if (!course.isValid) {
      return course;
    }
    const number = readNumber(row);
    if (!number.isValid) {
      return number;
    }
    const name = readName(row);
    if (!name.isValid) {
      return name;
    }
    const distance = readDistance(row);
    if (!distance.isValid) {
      return distance;
    }
    const surface = readSurface(row);
    const { nameText } = name.value;
    const { foreignCourseName } = course.value;
    return {
      isValid: true,
      value: {
        courseId: course.value.courseId ?? number.value.courseId ?? name.value.courseId,
        raceNumber: number.value.raceNumber ?? name.value.raceNumber,
        nameText: foreignCourseName === '' ? nameText : `${foreignCourseName} ${nameText}`,
        grade: readGrade(row),
        raceClass: readClass(row),
        // A jump race is run on turf or dirt, which its surface column may name.
        surface: distance.value.surface ?? surface.surface,
        distanceM: distance.value.distanceM ?? surface.distanceM,
      },
    };
  };
}
