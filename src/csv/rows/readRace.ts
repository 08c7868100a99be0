import { type CellResult, createCellError, createCellReader } from '@/csv/cells/cellReader';
import { parseCourse } from '@/csv/cells/courseCell';
import { type FieldIndexes, listColumnIndexes } from '@/csv/columns/mapping';
import type { Row } from '@/csv/table/table';
import type { BetType } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import { getOrInsert } from '@/domain/getOrInsert';
import { groupBy } from '@/domain/groupBy';
import { listMasterRaces } from '@/domain/masterData';
import { OTHER_COURSE_ID, type Race, type RaceDetails } from '@/domain/race';
import { findSameRace } from '@/domain/raceIdentity';
import { createCustomRaceName } from '@/domain/raceReference';
import { MAX_RACE_NAME_LENGTH, parseText } from '@/domain/validation';

import { createRaceCellsReader, RACE_CELL_FIELDS, type RaceCells } from './readRaceCells';

type RaceResult = CellResult<RaceDetails>;

/** The race of a WIN5 row that names no course. */
const WIN5_CELLS: RaceCells = {
  courseId: OTHER_COURSE_ID,
  raceNumber: null,
  nameText: '',
  grade: null,
  raceClass: null,
  surface: null,
  distanceM: null,
};

/** Returns the course of the element of gradedRaces that typedName names, or the course `other`. */
function inferCourseId(typedName: string, gradedRaces: Race[]): string {
  const gradedRace = gradedRaces.find((race) => {
    const name = createCustomRaceName({ courseId: race.courseId, raceNumber: null, typedName });
    return findSameRace({ ...race, ...name, raceNumber: null }, [race]);
  });
  return gradedRace?.courseId ?? OTHER_COURSE_ID;
}

/** Returns a function that builds each distinct race, and each distinct name, once. */
function createRaceFactory(gradedRaces: Race[]): (date: IsoDate, cells: RaceCells) => RaceResult {
  const gradedRacesByDate = groupBy(gradedRaces, (race) => race.date);
  const namesByKey = new Map<string, Pick<RaceDetails, 'name' | 'nameSource'>>();
  const racesByKey = new Map<string, RaceResult>();

  function createRace(date: IsoDate, cells: RaceCells): RaceResult {
    const { raceNumber, nameText, grade, raceClass, surface, distanceM } = cells;
    const parsedName = parseText(nameText, MAX_RACE_NAME_LENGTH);
    if (!parsedName.isValid) {
      return createCellError('raceName', parsedName.reason);
    }
    const typedName = parsedName.value;
    const courseId = cells.courseId ?? inferCourseId(typedName, gradedRacesByDate.get(date) ?? []);
    const nameKey = `${courseId} ${raceNumber} ${typedName}`;
    const { name, nameSource } = getOrInsert(namesByKey, nameKey, () =>
      createCustomRaceName({ courseId, raceNumber, typedName }),
    );
    return {
      isValid: true,
      value: { date, courseId, raceNumber, name, nameSource, grade, raceClass, surface, distanceM },
    };
  }

  return (date, cells) => {
    const { courseId, raceNumber, grade, raceClass, surface, distanceM, nameText } = cells;
    const key = [date, courseId, raceNumber, grade, raceClass, surface, distanceM, nameText].join();
    return getOrInsert(racesByKey, key, () => createRace(date, cells));
  };
}

/** Returns a reader that gives all rows which state the same race one RaceDetails object. */
export function createRaceReader(indexes: FieldIndexes) {
  const readCourse = createCellReader(indexes, 'course', parseCourse);
  const readRaceCells = createRaceCellsReader(indexes);
  const getRace = createRaceFactory('course' in indexes ? [] : listMasterRaces());
  const raceIndexes = listColumnIndexes(indexes, RACE_CELL_FIELDS);
  let previous: { row: Row; date: IsoDate; race: RaceResult } | undefined;

  return (row: Row, date: IsoDate, betType: BetType): RaceResult => {
    if (betType === 'win5' && !readCourse(row).isValid) {
      return getRace(date, WIN5_CELLS);
    }
    // The tickets of one race are usually consecutive rows.
    if (
      previous?.date === date &&
      raceIndexes.every((index) => row[index] === previous?.row[index])
    ) {
      return previous.race;
    }
    const cells = readRaceCells(row);
    previous = { row, date, race: cells.isValid ? getRace(date, cells.value) : cells };
    return previous.race;
  };
}
