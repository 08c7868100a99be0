import {
  type CellResult,
  createCellError,
  createCellReader,
  createLenientReader,
} from '@/csv/cells/cellReader';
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
import type { BetType } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { listMasterRaces } from '@/domain/masterData';
import { OTHER_COURSE_ID, type Race, type RaceDetails } from '@/domain/race';
import { findSameRace } from '@/domain/raceIdentity';
import { createCustomRaceName } from '@/domain/raceReference';
import { parseRaceName } from '@/domain/validation';

/** A race as the cells of one row state it. courseId is null when no cell gives the course. */
interface StatedRace extends Omit<RaceDetails, 'courseId' | 'name' | 'nameSource'> {
  courseId: string | null;
  nameText: string;
}

const NO_RACE = { raceNumber: null, grade: null, raceClass: null, surface: null, distanceM: null };

function createStatedRaceReader(indexes: FieldIndexes) {
  const readCourse = createCellReader(indexes, 'course', parseCourse);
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
  const hasCourseColumn = 'course' in indexes;

  return (row: Row, date: IsoDate, betType: BetType): CellResult<StatedRace> => {
    const course = readCourse(row);
    if (!course.isValid && betType === 'win5') {
      return {
        isValid: true,
        value: { ...NO_RACE, date, courseId: OTHER_COURSE_ID, nameText: '' },
      };
    }
    if (!course.isValid && hasCourseColumn) {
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
    const foreignCourseName = course.isValid ? course.value.foreignCourseName : '';
    return {
      isValid: true,
      value: {
        date,
        courseId: course.isValid
          ? course.value.courseId
          : (number.value.courseId ?? name.value.courseId),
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

/** Returns the course of the element of gradedRaces that typedName names. */
function findGradedCourseId(typedName: string, gradedRaces: Race[]): string | undefined {
  return gradedRaces.find((race) => {
    const name = createCustomRaceName({ courseId: race.courseId, raceNumber: null, typedName });
    return findSameRace({ ...race, ...name, raceNumber: null }, [race]);
  })?.courseId;
}

function createRace(stated: StatedRace, gradedRaces: Race[]): CellResult<RaceDetails> {
  const { date, raceNumber, nameText, grade, raceClass, surface, distanceM } = stated;
  const parsedName = parseRaceName(nameText);
  if (!parsedName.isValid && parsedName.reason === 'tooLong') {
    return createCellError('raceName', 'tooLong');
  }
  const typedName = parsedName.isValid ? parsedName.value : '';
  const courseId = stated.courseId ?? findGradedCourseId(typedName, gradedRaces) ?? OTHER_COURSE_ID;
  const { name, nameSource } = createCustomRaceName({ courseId, raceNumber, typedName });
  return {
    isValid: true,
    value: { date, courseId, raceNumber, name, nameSource, grade, raceClass, surface, distanceM },
  };
}

/** Returns a reader that gives all rows which state the same race one RaceDetails object. */
export function createRaceReader(indexes: FieldIndexes) {
  const readStatedRace = createStatedRaceReader(indexes);
  const gradedRaces = 'course' in indexes ? [] : listMasterRaces();
  const gradedRacesByDate = groupBy(gradedRaces, (race) => race.date);
  const racesByKey = new Map<string, CellResult<RaceDetails>>();

  return (row: Row, date: IsoDate, betType: BetType): CellResult<RaceDetails> => {
    const stated = readStatedRace(row, date, betType);
    if (!stated.isValid) {
      return stated;
    }
    const { courseId, raceNumber, grade, raceClass, surface, distanceM, nameText } = stated.value;
    const key = [date, courseId, raceNumber, grade, raceClass, surface, distanceM, nameText].join();
    let race = racesByKey.get(key);
    if (!race) {
      race = createRace(stated.value, gradedRacesByDate.get(date) ?? []);
      racesByKey.set(key, race);
    }
    return race;
  };
}
