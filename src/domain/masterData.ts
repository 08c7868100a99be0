import masterData from '@assets/master-data.json';

import type { IsoDate } from './dates';
import type { LocalizedName } from './language';
import type { Grade, Organiser, Race, Racecourse, Surface } from './race';
import { foldText } from './textFolding';

type MasterRaceRow = [
  date: IsoDate,
  courseId: string,
  raceNumber: number | null,
  nameId: string,
  grade: Grade,
  surface: Surface,
  distanceM: number,
  /** Only for a race that was postponed after a release listed it. */
  scheduledDate?: IsoDate,
];

interface NamedEntry {
  id: string;
  name: LocalizedName;
  aliases: string[];
}

export interface YearRange {
  firstYear: number;
  lastYear: number;
}

/** `YYYY.NN`, so string order equals release order. */
export const MASTER_DATA_VERSION = masterData.version;

// TypeScript widens JSON strings and tuples. masterData.test.ts checks what these casts assume.
export const RACECOURSES = masterData.racecourses as readonly Racecourse[];
const RACE_ROWS = masterData.races as MasterRaceRow[];

const racecoursesById = new Map(RACECOURSES.map((course) => [course.id, course]));
const courseIdsBySpelling = indexIdsBySpelling(masterData.racecourses, foldText);

function indexIdsBySpelling(
  entries: readonly NamedEntry[],
  normalizeSpelling: (spelling: string) => string,
): Map<string, string> {
  const idsBySpelling = new Map<string, string>();
  for (const { id, name, aliases } of entries) {
    for (const spelling of [name.en, name.ja, ...aliases]) {
      idsBySpelling.set(normalizeSpelling(spelling), id);
    }
  }
  return idsBySpelling;
}

export function getRacecourse(courseId: string): Racecourse {
  const racecourse = racecoursesById.get(courseId);
  if (!racecourse) {
    throw new Error(`Unknown courseId "${courseId}"`);
  }
  return racecourse;
}

/** Returns the id of the course that text names in either language or by alias, or null. */
export function findCourseId(text: string): string | null {
  return courseIdsBySpelling.get(foldText(text).trim()) ?? null;
}

/** Maps every normalized spelling of a master race's name, aliases included, to its nameId. */
export function indexRaceNameIds(
  normalizeSpelling: (spelling: string) => string,
): Map<string, string> {
  return indexIdsBySpelling(masterData.raceNames, normalizeSpelling);
}

/** The id omits the day and takes the scheduled year, so that it survives a postponement. */
function getMasterRaceId([date, , , nameId, , , , scheduledDate]: MasterRaceRow): string {
  return `${(scheduledDate ?? date).slice(0, 4)}-${nameId}`;
}

/** Returns null when raceId is not bundled, or is bundled with no number. */
export function getBundledRaceNumber(raceId: string): number | null {
  const nameId = raceId.slice('YYYY-'.length);
  const row = RACE_ROWS.find((race) => race[3] === nameId && getMasterRaceId(race) === raceId);
  return row?.[2] ?? null;
}

/** Builds every bundled race, in date order. Screens read races from the database instead. */
export function listMasterRaces(): Race[] {
  const namesById = new Map(masterData.raceNames.map(({ id, name }) => [id, name]));
  return RACE_ROWS.map((row) => {
    const [date, courseId, raceNumber, nameId, grade, surface, distanceM, scheduledDate] = row;
    const name = namesById.get(nameId);
    if (!name) {
      throw new Error(`Unknown nameId "${nameId}" in the master race of ${date}`);
    }
    return {
      id: getMasterRaceId(row),
      source: 'master',
      date,
      scheduledDate: scheduledDate ?? null,
      courseId,
      raceNumber,
      isNumberConfirmed: false,
      name,
      nameSource: 'master',
      grade,
      raceClass: null,
      surface,
      distanceM,
    };
  });
}

/** Returns the first and last year for which the races of organiser are bundled. */
export function getCoveredYears(organiser: Organiser): YearRange {
  const years = RACE_ROWS.filter(
    ([, courseId]) => getRacecourse(courseId).organiser === organiser,
  ).map(([date]) => Number(date.slice(0, 4)));
  return { firstYear: Math.min(...years), lastYear: Math.max(...years) };
}
