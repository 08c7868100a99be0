import type { IsoDate } from './dates';
import type { LocalizedName } from './language';
import { findCourseId } from './masterData';
import { OVERSEAS_COURSE_ID, type Race, type RaceDetails } from './race';
import { listCardRaces } from './raceCards';
import { formatCourseAndNumber } from './raceLabels';
import { foldRaceText, getRaceNameKey } from './raceNameKey';

/** The fields that identify a race. */
export type RaceReference = Omit<RaceDetails, 'grade' | 'raceClass'> &
  Partial<Pick<Race, 'scheduledDate'>>;

interface CustomRaceNameInput {
  courseId: string;
  raceNumber: number | null;
  /** Empty for a race that is known only by its number, and for a whole day. */
  typedName: string;
}

export const MAX_RACE_NUMBER = 12;
export const RACE_NUMBERS = Array.from({ length: MAX_RACE_NUMBER }, (_, index) => index + 1);

const WHOLE_DAY_NAME: LocalizedName = { en: 'Whole day', ja: 'レース指定なし' };

const RACE_NUMBER_PATTERN = /^(\D*?) ?(?:第|\brace|\br)? ?(\d{1,2}) ?(?:r|レース|競走)?$/;

/** Reads `11`, `11R`, `５Ｒ`, `中山11R` or `Nakayama 11R`. Returns null for other text. */
export function parseCourseAndNumber(
  text: string,
): { courseId: string | null; raceNumber: number } | null {
  const match = RACE_NUMBER_PATTERN.exec(foldRaceText(text));
  if (!match) {
    return null;
  }
  const [, courseName, digits] = match;
  const courseId = courseName ? findCourseId(courseName) : null;
  const raceNumber = Number(digits);
  const isValid = raceNumber >= 1 && raceNumber <= MAX_RACE_NUMBER && (!courseName || courseId);
  return isValid ? { courseId, raceNumber } : null;
}

export function parseRaceNumber(text: string): number | null {
  return parseCourseAndNumber(text)?.raceNumber ?? null;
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

function filterByName<Candidate extends RaceReference>(
  reference: RaceReference,
  races: Candidate[],
): Candidate[] {
  if (races.length === 0) {
    return races;
  }
  const nameKey = getRaceNameKey(reference.name.ja);
  return races.filter((race) => getRaceNameKey(race.name.ja) === nameKey);
}

function areKnownValuesEqual<Value>(first: Value | null, second: Value | null): boolean {
  return first === null || second === null || first === second;
}

function filterByNameAndConditions<Candidate extends RaceReference>(
  reference: RaceReference,
  races: readonly Candidate[],
): Candidate[] {
  const compatibleRaces = races.filter(
    (race) =>
      areKnownValuesEqual(race.surface, reference.surface) &&
      areKnownValuesEqual(race.distanceM, reference.distanceM),
  );
  return filterByName(reference, compatibleRaces);
}

/** Returns the number of reference, or else of the only race on its card that its name fits. */
export function resolveRaceNumber(reference: RaceReference): number | null {
  if (reference.raceNumber !== null || reference.nameSource !== 'user') {
    return reference.raceNumber;
  }
  const cardRaces = listCardRaces(reference.date, reference.courseId);
  const [cardRace, otherCardRace] = filterByNameAndConditions(reference, cardRaces);
  return cardRace && !otherCardRace ? cardRace.raceNumber : null;
}

/** The actual races of the meeting come first. A race on a card is never a postponed master race. */
function listCandidates<Candidate extends RaceReference>(
  { date, courseId, nameSource }: RaceReference,
  races: readonly Candidate[],
): Candidate[] {
  const postponedRaces = races.filter(
    (race) => race.scheduledDate === date && race.courseId === courseId && nameSource !== 'card',
  );
  return races
    .filter((race) => race.date === date && race.courseId === courseId)
    .concat(postponedRaces);
}

function findByMasterName<Candidate extends RaceReference>(
  reference: RaceReference,
  candidates: Candidate[],
): Candidate | undefined {
  const isNamed = reference.nameSource === 'user' || reference.nameSource === 'master';
  const masterRaces = candidates.filter((race) => isNamed && race.nameSource === 'master');
  return filterByName(reference, masterRaces)[0];
}

function findByNumber<Candidate extends RaceReference>(
  reference: RaceReference,
  candidates: Candidate[],
): Candidate | undefined {
  const raceNumber = resolveRaceNumber(reference);
  const matches = candidates.filter(
    (race) => raceNumber !== null && race.raceNumber === raceNumber,
  );
  // Overseas, the name holds the foreign course.
  return (
    reference.courseId === OVERSEAS_COURSE_ID ? filterByName(reference, matches) : matches
  )[0];
}

/** A card's name is left out: resolveRaceNumber has already compared it, with the whole card. */
function findByTypedName<Candidate extends RaceReference>(
  reference: RaceReference,
  candidates: Candidate[],
): Candidate | undefined {
  const isNumbered = reference.raceNumber !== null;
  if (isNumbered && reference.nameSource !== 'user') {
    return undefined;
  }
  const namedRaces = candidates.filter((race) => race.nameSource === 'user' || isWholeDay(race));
  const matches = filterByNameAndConditions(reference, namedRaces);
  if (isNumbered && matches.some((race) => race.raceNumber !== null)) {
    return undefined;
  }
  const isExactMatch = ({ raceNumber, surface, distanceM }: Candidate) =>
    raceNumber === null && surface === reference.surface && distanceM === reference.distanceM;
  // A whole day with a distance comes from a file, and stands for only some of the day's bets.
  return matches.length === 1 && !isWholeDay(reference) ? matches[0] : matches.find(isExactMatch);
}

/**
 * Returns the element of races that is the same race as reference, or null.
 *
 * Only races at the course of reference qualify, on its date or postponed from it. The name of a
 * master race decides first, then the number, then any other name unless the surface or distance
 * differs. A name that fits several races identifies none of them.
 */
export function findSameRace<Candidate extends RaceReference>(
  reference: RaceReference,
  races: readonly Candidate[],
): Candidate | null {
  const candidates = listCandidates(reference, races);
  return (
    findByMasterName(reference, candidates) ??
    findByNumber(reference, candidates) ??
    findByTypedName(reference, candidates) ??
    null
  );
}
