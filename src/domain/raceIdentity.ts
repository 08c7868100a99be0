import type { IsoDate } from './dates';
import type { LocalizedName } from './language';
import { findCourseId, getRacecourse, indexRaceNameIds } from './masterData';
import { OVERSEAS_COURSE_ID, type RaceDetails } from './race';
import { foldText } from './textFolding';

/** The fields that identify a race. */
export type RaceReference = Pick<
  RaceDetails,
  'date' | 'courseId' | 'raceNumber' | 'name' | 'nameSource'
>;

interface CustomRaceNameInput {
  courseId: string;
  raceNumber: number | null;
  /** Empty for a race that is known only by its number, and for a whole day. */
  typedName: string;
}

export const MAX_RACE_NUMBER = 12;

const WHOLE_DAY_NAME: LocalizedName = { en: 'Whole day', ja: 'レース指定なし' };

const RACE_NUMBER_PATTERN = /^(\D*?)\s*(?:第|race|r)?\s*(\d{1,2})\s*(?:r|レース|競走)?$/;
const EDITION_PREFIX_PATTERN = /^(?:第\s*\d+\s*回|(?:the\s+)?\d+(?:st|nd|rd|th)\s)/;
const GRADE_SUFFIX_PATTERN = /[([【〔]?\s*\b(?:g|jpn)\s*(?:[123]|i{1,3})\s*[)\]】〕]?$/;
const WHITESPACE_PATTERN = /\s/g;

/** Reads `11`, `11R`, `５Ｒ`, `中山11R` or `Nakayama 11R`. Returns null for other text. */
export function parseRaceNumber(text: string): number | null {
  const match = RACE_NUMBER_PATTERN.exec(foldText(text).trim());
  if (!match) {
    return null;
  }
  const courseName = match[1];
  if (courseName && findCourseId(courseName) === null) {
    return null;
  }
  const raceNumber = Number(match[2]);
  return raceNumber >= 1 && raceNumber <= MAX_RACE_NUMBER ? raceNumber : null;
}

/** Returns the generated name when typedName adds nothing to raceNumber, else typedName. */
export function createCustomRaceName({
  courseId,
  raceNumber,
  typedName,
}: CustomRaceNameInput): Pick<RaceDetails, 'name' | 'nameSource'> {
  if (typedName !== '' && (raceNumber === null || parseRaceNumber(typedName) !== raceNumber)) {
    return { name: { en: typedName, ja: typedName }, nameSource: 'user' };
  }
  const { en, ja } = getRacecourse(courseId).name;
  const name =
    raceNumber === null
      ? WHOLE_DAY_NAME
      : { en: `${en} ${raceNumber}R`, ja: `${ja}${raceNumber}R` };
  return { name, nameSource: 'generated' };
}

/** Returns the name that the user or a file gave to a race, or an empty text. */
export function getTypedName({
  name,
  nameSource,
}: Pick<RaceDetails, 'name' | 'nameSource'>): string {
  return nameSource === 'user' ? name.ja : '';
}

/** Builds a reference from user input. A typedName such as `中山11R` supplies a missing number. */
export function createRaceReference(input: CustomRaceNameInput & { date: IsoDate }): RaceReference {
  const { date, courseId, typedName } = input;
  const raceNumber = input.raceNumber ?? parseRaceNumber(typedName);
  return {
    date,
    courseId,
    raceNumber,
    ...createCustomRaceName({ courseId, raceNumber, typedName }),
  };
}

function normalizeRaceName(name: string): string {
  const foldedName = foldText(name).trim();
  const baseName = foldedName.replace(EDITION_PREFIX_PATTERN, '').replace(GRADE_SUFFIX_PATTERN, '');
  // A name that is only an edition or a grade keeps it: `G1` and `G2` are different names.
  return (baseName || foldedName).replace(WHITESPACE_PATTERN, '');
}

// Built on first use, to keep the normalization of about 700 spellings out of the launch.
let nameIdsBySpelling: Map<string, string> | undefined;

/** Returns a key that is equal for all spellings of a name, in either language. */
function getNameKey({ name }: RaceReference): string {
  nameIdsBySpelling ??= indexRaceNameIds(normalizeRaceName);
  const spelling = normalizeRaceName(name.ja);
  return nameIdsBySpelling.get(spelling) ?? spelling;
}

function filterByName<Candidate extends RaceReference>(
  reference: RaceReference,
  races: Candidate[],
): Candidate[] {
  if (races.length === 0) {
    return races;
  }
  const nameKey = getNameKey(reference);
  return races.filter((race) => getNameKey(race) === nameKey);
}

function isUnnumbered(race: RaceReference): boolean {
  return race.raceNumber === null;
}

/**
 * Returns the element of races that is the same race as reference, or null.
 *
 * Only races with the date and courseId of reference qualify. Two numbered races are compared by
 * raceNumber, and overseas also by name, which there includes the foreign course. Any other pair is
 * compared by name, but a name that several numbered races share identifies none of them.
 */
export function findSameRace<Candidate extends RaceReference>(
  reference: RaceReference,
  races: readonly Candidate[],
): Candidate | null {
  const { date, courseId, raceNumber } = reference;
  const candidates = races.filter((race) => race.date === date && race.courseId === courseId);

  if (raceNumber === null) {
    const nameMatches = filterByName(reference, candidates);
    return (nameMatches.length === 1 ? nameMatches[0] : nameMatches.find(isUnnumbered)) ?? null;
  }

  const numberMatches = candidates.filter((race) => race.raceNumber === raceNumber);
  const [numberMatch] =
    courseId === OVERSEAS_COURSE_ID ? filterByName(reference, numberMatches) : numberMatches;
  if (numberMatch) {
    return numberMatch;
  }
  if (!candidates.some(isUnnumbered)) {
    return null;
  }
  const nameMatches = filterByName(reference, candidates);
  return nameMatches.every(isUnnumbered) ? (nameMatches[0] ?? null) : null;
}

/** Returns customRace with its unknown fields taken from details, which describe the same race. */
export function completeRaceDetails<CustomRace extends RaceDetails>(
  customRace: CustomRace,
  details: RaceDetails,
): CustomRace {
  const { name, nameSource } = customRace.nameSource === 'generated' ? details : customRace;
  return {
    ...customRace,
    name,
    nameSource,
    raceNumber: customRace.raceNumber ?? details.raceNumber,
    grade: customRace.grade ?? details.grade,
    raceClass: customRace.raceClass ?? details.raceClass,
    surface: customRace.surface ?? details.surface,
    distanceM: customRace.distanceM ?? details.distanceM,
  };
}
