import type { DateRange } from './dates';
import type { DistanceCategory, Grade, Organiser, Race, RaceClass, Surface } from './race';
import type { Selection, SelectionMethod } from './selection/selection';

/** The eight types that every course sells. */
export const STANDARD_BET_TYPES = [
  'win',
  'place',
  'bracket_quinella',
  'quinella',
  'quinella_place',
  'exacta',
  'trio',
  'trifecta',
] as const;
export const EXTRA_BET_TYPES = ['bracket_exacta', 'win5', 'other'] as const;
/** These codes are stored in the database and written to CSV exports: never rename one. */
export const BET_TYPES = [...STANDARD_BET_TYPES, ...EXTRA_BET_TYPES] as const;
export type BetType = (typeof BET_TYPES)[number];

/** The fields of a bet that the user enters. */
export interface BetDetails {
  betType: BetType;
  /** Net of refundYen, so 0 for a fully refunded bet, which counts in no figure. */
  stakeYen: number;
  refundYen: number;
  payoutYen: number;
  /** True only with a payoutYen of 0 and a stakeYen above 0. */
  isPending: boolean;
  selection: Selection | null;
  note: string;
}

export interface Bet extends BetDetails {
  id: string;
  race: Race;
}

export const BET_RESULTS = ['hit', 'lost', 'pending', 'refunded'] as const;
export type BetResult = (typeof BET_RESULTS)[number];

/** A partly refunded bet has the result of its remaining stake. */
export function getBetResult({ stakeYen, payoutYen, isPending }: BetDetails): BetResult {
  if (stakeYen === 0) {
    return 'refunded';
  }
  if (isPending) {
    return 'pending';
  }
  return payoutYen > 0 ? 'hit' : 'lost';
}

/** Returns the price of the ticket, before any refund. */
export function getGrossStake({
  stakeYen,
  refundYen,
}: Pick<BetDetails, 'stakeYen' | 'refundYen'>): number {
  return stakeYen + refundYen;
}

/** A bet matches when it satisfies every field that is defined. Null matches a missing value. */
export interface BetFilter {
  dateRange?: DateRange;
  /** The weekday of the race, from 0 for Sunday to 6. */
  weekday?: number;
  betType?: BetType;
  result?: BetResult;
  /** Null also matches a selection that is only text. */
  method?: SelectionMethod | null;
  searchText?: string;
  raceId?: string;
  courseId?: string;
  organiser?: Organiser | null;
  raceNumber?: number | null;
  /** The grade of a graded race, and the class of any other. */
  raceClass?: Grade | RaceClass | null;
  surface?: Surface | null;
  distanceCategory?: DistanceCategory | null;
  /** Inclusive bounds on the total stake of the race's bets that match the other fields. */
  raceStakeRange?: { minYen: number; maxYen?: number };
}
