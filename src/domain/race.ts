import type { IsoDate } from './dates';
import type { LocalizedName } from './language';

export const GRADES = ['G1', 'G2', 'G3', 'Jpn1', 'Jpn2', 'Jpn3'] as const;
export type Grade = (typeof GRADES)[number];

export const FLAT_SURFACES = ['turf', 'dirt'] as const;
export const SURFACES = [...FLAT_SURFACES, 'jump'] as const;
export type Surface = (typeof SURFACES)[number];

/** The classes of ungraded races. `open` includes listed races and graded jump races. */
export const RACE_CLASSES = [
  'newcomer',
  'maiden',
  'class_1',
  'class_2',
  'class_3',
  'open',
] as const;
export type RaceClass = (typeof RACE_CLASSES)[number];

/** `central` is JRA; `local` is NAR. */
export type Organiser = 'central' | 'local';

/** The single course that stands for every foreign race on which JRA sells tickets. */
export const OVERSEAS_COURSE_ID = 'overseas';

/** The course of bets that have none, WIN5 among them. */
export const OTHER_COURSE_ID = 'other';

/** The generated name of a race with no number. */
export const WHOLE_DAY_NAME: LocalizedName = { en: 'Whole day', ja: 'レース指定なし' };

export interface Racecourse {
  id: string;
  name: LocalizedName;
  /** Null for OTHER_COURSE_ID. */
  organiser: Organiser | null;
}

/**
 * `user`: typed or imported, and the same in both languages. `card`: the race card's name in
 * Japanese, and the generated one in English. `generated`: `Nakayama 9R`, or `Whole day` for a race
 * with no number.
 */
export type NameSource = 'master' | 'user' | 'card' | 'generated';

export interface RaceDetails {
  date: IsoDate;
  courseId: string;
  raceNumber: number | null;
  name: LocalizedName;
  nameSource: NameSource;
  grade: Grade | null;
  raceClass: RaceClass | null;
  surface: Surface | null;
  distanceM: number | null;
}

export interface Race extends RaceDetails {
  /** `<year>-<nameId>` for a master race, a UUID for a custom race. */
  id: string;
  source: 'master' | 'custom';
  /** The date on which a postponed master race was to be run. Import accepts it beside date. */
  scheduledDate: IsoDate | null;
  /** True when the user supplied a master race's raceNumber, which no update then overwrites. */
  isNumberConfirmed: boolean;
}

export function createCustomRace(id: string, details: RaceDetails): Race {
  // Adding fields to a spread is several times slower, and an import creates thousands of races.
  return {
    id,
    source: 'custom',
    date: details.date,
    scheduledDate: null,
    courseId: details.courseId,
    raceNumber: details.raceNumber,
    isNumberConfirmed: false,
    name: details.name,
    nameSource: details.nameSource,
    grade: details.grade,
    raceClass: details.raceClass,
    surface: details.surface,
    distanceM: details.distanceM,
  };
}

export const DISTANCE_CATEGORIES = ['short', 'medium', 'long'] as const;
export type DistanceCategory = (typeof DISTANCE_CATEGORIES)[number];

export const MAX_SHORT_DISTANCE_M = 1600;
export const MAX_MEDIUM_DISTANCE_M = 2200;

export function getDistanceCategory(distanceM: number): DistanceCategory {
  if (distanceM <= MAX_SHORT_DISTANCE_M) {
    return 'short';
  }
  return distanceM <= MAX_MEDIUM_DISTANCE_M ? 'medium' : 'long';
}
