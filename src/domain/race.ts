import type { IsoDate } from './dates';
import type { LocalizedName } from './language';

export const GRADES = ['G1', 'G2', 'G3', 'Jpn1', 'Jpn2', 'Jpn3'] as const;
export type Grade = (typeof GRADES)[number];

export const SURFACES = ['turf', 'dirt'] as const;
export type Surface = (typeof SURFACES)[number];

/** `central` is JRA; `local` is NAR. */
export type Organiser = 'central' | 'local';

/** The single course that stands for every foreign race on which JRA sells tickets. */
export const OVERSEAS_COURSE_ID = 'overseas';

export interface Racecourse {
  id: string;
  name: LocalizedName;
  organiser: Organiser;
}

export interface RaceDetails {
  date: IsoDate;
  courseId: string;
  raceNumber: number | null;
  /** A name that the user typed is the same in both languages. */
  name: LocalizedName;
  grade: Grade | null;
  surface: Surface | null;
  distanceM: number | null;
}

export interface Race extends RaceDetails {
  /** `<year>-<nameId>` for a master race, a UUID for a custom race. */
  id: string;
  source: 'master' | 'custom';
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
