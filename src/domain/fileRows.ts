/** The rows that the CSV reader produces and the import matches. */

import type { BetDetails } from './bet';
import type { IsoDate } from './dates';
import type { RaceDetails } from './race';
import type { IntegerErrorReason } from './validation';

/** What a column can be read as. These codes are stored in remembered mappings: never rename one. */
export type Field =
  | 'date'
  | 'course'
  | 'raceName'
  | 'raceNumber'
  | 'betType'
  | 'selection'
  | 'stake'
  | 'payout'
  | 'profit'
  | 'refund'
  | 'status'
  | 'note'
  | 'surface'
  | 'distance'
  | 'grade'
  | 'raceClass'
  | 'weekday'
  | 'refundedStake'
  | 'payoutOrRefund'
  | 'outcome'
  | 'dividend';

export type RowErrorReason =
  | IntegerErrorReason
  | 'tooLong'
  | 'notADate'
  | 'ambiguousDate'
  | 'futureDate'
  | 'wrongWeekday'
  | 'unknownCourse'
  | 'unknownBetType'
  | 'notARaceNumber'
  | 'unclearRefund'
  | 'lossAboveStake'
  | 'ambiguousPayout'
  | 'extraCells'
  | 'truncated'
  | 'aboveHeader';

export interface ValidRow extends BetDetails {
  /** As a spreadsheet shows it: a line break within a cell does not count. */
  rowNumber: number;
  /**
   * The race as the file states it, not completed from a race card. Rows of one file whose race
   * cells are equal share one object.
   */
  race: RaceDetails;
}

export interface InvalidRow {
  rowNumber: number;
  field: Field;
  reason: RowErrorReason;
  /** The start of the text that was rejected. */
  value: string;
  /** The row's race as it is written, by which the user recognises the row. */
  raceText: string;
  /** Null when the cell is unreadable. */
  date: IsoDate | null;
  /** The amount in the stake cell, also outside the limits. Null when the cell holds no amount. */
  stakeYen: number | null;
}

export interface FileRows {
  validRows: ValidRow[];
  invalidRows: InvalidRow[];
  /** True for an export with race details, in which each race has exactly one description. */
  hasExactRaces: boolean;
}
