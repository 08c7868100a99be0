import type { DateRange } from './dates';
import type { DistanceCategory, Race, Surface } from './race';

/** These codes are stored in the database and written to CSV exports: never rename one. */
export const BET_TYPES = [
  'win',
  'place',
  'bracket_quinella',
  'quinella',
  'quinella_place',
  'exacta',
  'trio',
  'trifecta',
] as const;
export type BetType = (typeof BET_TYPES)[number];

/** The fields of a bet that the user enters. */
export interface BetDetails {
  betType: BetType;
  stakeYen: number;
  payoutYen: number;
  note: string;
}

export interface Bet extends BetDetails {
  id: string;
  race: Race;
}

/** A bet matches when it satisfies every field that is defined. */
export interface BetFilter {
  dateRange?: DateRange;
  betType?: BetType;
  /** Text in the race's name or the bet's note. */
  searchText?: string;
  raceId?: string;
  courseId?: string;
  surface?: Surface;
  distanceCategory?: DistanceCategory;
  /** Inclusive bounds on the total stake of the bet's race. */
  raceStakeRange?: { minYen: number; maxYen?: number };
}
