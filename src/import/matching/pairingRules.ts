import { OTHER_COURSE_ID } from '@/domain/race';

import type { MatchAnswer, MatchKind } from './match';
import { isFullyRefunded, type Ticket } from './ticket';

/** Every rule also requires one bet type and stake, and selections that do not differ. */
export interface PairingRule {
  kind: Extract<MatchKind, 'certain' | 'alike' | 'unnumbered'>;
  /** A row pairs only with a bet that has its key. */
  getKey: (ticket: Ticket, isRow: boolean) => string;
  accepts: (row: Ticket, bet: Ticket) => boolean;
  /** Defaults to `same`. */
  preselectedAnswer?: MatchAnswer;
}

function getRaceKey({ raceId }: Ticket): string {
  return raceId;
}

function getSelectionRaceKey({ raceId, selectionKey }: Ticket): string {
  return `${raceId} ${selectionKey}`;
}

function getResultKey(ticket: Ticket): string {
  return `${ticket.raceId} ${ticket.payoutYen} ${isFullyRefunded(ticket)}`;
}

/** Returns a key that is equal for a row and a bet of which exactly one is on a numbered race. */
function getNumberingKey({ race }: Ticket, isRow: boolean): string {
  return String((race.raceNumber === null) === isRow);
}

function haveEqualSelections(row: Ticket, bet: Ticket): boolean {
  return row.selectionKey !== null && row.selectionKey === bet.selectionKey;
}

function haveCompatiblePayouts(row: Ticket, bet: Ticket): boolean {
  return row.payoutYen === bet.payoutYen || row.payoutYen === 0 || bet.payoutYen === 0;
}

/** A logged winner is probably a paper ticket when the file's ticket is known to have lost. */
function isWinnerAgainstLoser(row: Ticket, bet: Ticket): boolean {
  const isStoredWinner = bet.selectionKey === null && bet.payoutYen > 0;
  return isStoredWinner && row.selectionKey !== null && row.payoutYen === 0 && !row.isPending;
}

/** An unnumbered race at the course `other` may be at any meeting of its date. */
function areAtOneMeeting(row: Ticket, bet: Ticket): boolean {
  const unnumberedRace = row.race.raceNumber === null ? row.race : bet.race;
  return row.race.courseId === bet.race.courseId || unnumberedRace.courseId === OTHER_COURSE_ID;
}

/** In order of priority. Where one kind has several rules, the earlier finds the likelier pair. */
export const PAIRING_RULES: readonly PairingRule[] = [
  {
    kind: 'certain',
    getKey: getSelectionRaceKey,
    accepts: (row, bet) => haveEqualSelections(row, bet) && haveCompatiblePayouts(row, bet),
  },
  // A lost row pairs with a settled bet first, so that a pending bet remains for a winning row.
  { kind: 'certain', getKey: getResultKey, accepts: (row, bet) => row.isPending === bet.isPending },
  { kind: 'certain', getKey: getResultKey, accepts: () => true },

  { kind: 'alike', getKey: getSelectionRaceKey, accepts: haveEqualSelections },
  { kind: 'alike', getKey: getRaceKey, accepts: (row, bet) => row.isPending || bet.isPending },
  { kind: 'alike', getKey: getRaceKey, accepts: (row, bet) => !isWinnerAgainstLoser(row, bet) },
  { kind: 'alike', getKey: getRaceKey, accepts: () => true, preselectedAnswer: 'separate' },

  {
    kind: 'unnumbered',
    getKey: getNumberingKey,
    accepts: (row, bet) =>
      areAtOneMeeting(row, bet) && haveEqualSelections(row, bet) && haveCompatiblePayouts(row, bet),
  },
  {
    kind: 'unnumbered',
    getKey: getNumberingKey,
    accepts: (row, bet) => areAtOneMeeting(row, bet) && row.payoutYen === bet.payoutYen,
  },
  { kind: 'unnumbered', getKey: getNumberingKey, accepts: areAtOneMeeting },
];
