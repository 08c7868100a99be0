import type { IsoDate } from './dates';
import { type Race, type RaceDetails, WHOLE_DAY_NAME } from './race';
import { formatCourseAndNumber } from './raceLabels';
import { parseRaceNumber } from './raceNumber';

/** The fields that identify a race. */
export type RaceReference = Omit<RaceDetails, 'grade' | 'raceClass'> &
  Partial<Pick<Race, 'scheduledDate'>>;

interface CustomRaceNameInput {
  courseId: string;
  raceNumber: number | null;
  /** Empty for a race that is known only by its number, and for a whole day. */
  typedName: string;
}

/** Returns the generated name when typedName adds nothing to raceNumber, else typedName. */
export function createCustomRaceName({
  courseId,
  raceNumber,
  typedName,
}: CustomRaceNameInput): Pick<RaceDetails, 'name' | 'nameSource'> {
  const isGenerated =
    typedName === '' ||
    (raceNumber === null
      ? typedName === WHOLE_DAY_NAME.en || typedName === WHOLE_DAY_NAME.ja
      : parseRaceNumber(typedName) === raceNumber);
  if (!isGenerated) {
    return { name: { en: typedName, ja: typedName }, nameSource: 'user' };
  }
  const race = { courseId, raceNumber };
  const name =
    raceNumber === null
      ? WHOLE_DAY_NAME
      : { en: formatCourseAndNumber(race, 'en'), ja: formatCourseAndNumber(race, 'ja') };
  return { name, nameSource: 'generated' };
}

/** Returns the name that the user or a file gave to a race, or an empty text. */
export function getTypedName({
  name,
  nameSource,
}: Pick<RaceDetails, 'name' | 'nameSource'>): string {
  return nameSource === 'user' ? name.ja : '';
}

/** Returns true for the race that holds a course's bets with no race number and no name. */
export function isWholeDay(race: Pick<RaceDetails, 'raceNumber' | 'nameSource'>): boolean {
  return race.raceNumber === null && race.nameSource === 'generated';
}

/** Builds a race with no further details. A typedName such as `11R` supplies a missing number. */
export function createRaceReference(input: CustomRaceNameInput & { date: IsoDate }): RaceDetails {
  const { date, courseId, typedName } = input;
  const raceNumber = input.raceNumber ?? parseRaceNumber(typedName);
  return {
    date,
    courseId,
    raceNumber,
    ...createCustomRaceName({ courseId, raceNumber, typedName }),
    grade: null,
    raceClass: null,
    surface: null,
    distanceM: null,
  };
}
