import type { IsoDate } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import type { ProgressReporter } from '@/domain/progress';
import type { RaceLookup, StoredBet } from '@/domain/storedRecords';

import {
  collectRecords,
  createCertainMatch,
  isOneTicket,
  type Match,
  type MatchAnswers,
} from './match';
import { matchPairs } from './matchPairs';
import { matchTotals } from './matchTotals';
import { areIdentical, createTicket, getSignature, type Ticket } from './ticket';

/** Pairs each row with the oldest unpaired bet that has its signature. */
function matchBySignature(rows: StoredBet[], bets: StoredBet[], answers: MatchAnswers): Match[] {
  // Reversed, so that pop returns the oldest bet.
  const betsBySignature = groupBy([...bets].reverse(), getSignature);
  const matches: Match[] = [];
  for (const row of rows) {
    const bet = betsBySignature.get(getSignature(row))?.pop();
    if (bet) {
      matches.push(createCertainMatch(row, bet, answers));
    }
  }
  return matches;
}

/** Pairs the rows and bets that are equal in every field, which needs no selection to be expanded. */
function matchIdenticalBets(rows: StoredBet[], bets: StoredBet[], answers: MatchAnswers): Match[] {
  // A file that is imported again has the order of the stored bets, so it needs no search.
  const matches: Match[] = [];
  for (const row of rows) {
    const bet = bets[matches.length];
    if (!bet || !areIdentical(row, bet)) {
      break;
    }
    matches.push(createCertainMatch(row, bet, answers));
  }
  const startIndex = matches.length;
  return matches.concat(matchBySignature(rows.slice(startIndex), bets.slice(startIndex), answers));
}

/** The rows of one file on one date, and the bets that are stored on that date before the file. */
export interface ComparedDay {
  date: IsoDate;
  rows: StoredBet[];
  bets: StoredBet[];
  /** The pairs that are equal in every field, so that merging them changes nothing. */
  identicalMatches: Match[];
  otherMatches: Match[];
}

function matchTickets(rows: Ticket[], bets: Ticket[], answers: MatchAnswers): Match[] {
  const pairMatches = matchPairs(rows, bets, answers);
  const mergedRecords = collectRecords(pairMatches.filter(isOneTicket));
  const isUnmerged = ({ record }: Ticket) => !mergedRecords.has(record);
  return pairMatches.concat(matchTotals(rows.filter(isUnmerged), bets.filter(isUnmerged), answers));
}

/** Matches the rows of one file and date with the bets of that date. */
export function matchDay(
  rows: StoredBet[],
  bets: StoredBet[],
  getRace: RaceLookup,
  answers: MatchAnswers,
): Pick<ComparedDay, 'identicalMatches' | 'otherMatches'> {
  const identicalMatches = matchIdenticalBets(rows, bets, answers);
  if (identicalMatches.length === Math.min(rows.length, bets.length)) {
    return { identicalMatches, otherMatches: [] };
  }

  const identicalRecords = collectRecords(identicalMatches);
  const createTickets = (records: StoredBet[]) =>
    records
      .filter((record) => !identicalRecords.has(record))
      .map((record) => createTicket(record, getRace));
  const otherMatches = matchTickets(createTickets(rows), createTickets(bets), answers);
  return { identicalMatches, otherMatches };
}

/** Matches the rows of one file with bets. It omits the dates that have no bet. */
export async function matchBets(
  rows: readonly StoredBet[],
  bets: readonly StoredBet[],
  getRace: RaceLookup,
  answers: MatchAnswers,
  reportProgress: ProgressReporter,
): Promise<ComparedDay[]> {
  const getDate = ({ raceId }: StoredBet) => getRace(raceId).date;
  const betsByDate = groupBy(bets, getDate);
  const rowsByDate = groupBy(bets.length === 0 ? [] : rows, getDate);
  const days: ComparedDay[] = [];
  for (const [date, dayRows] of rowsByDate) {
    const dayBets = betsByDate.get(date);
    if (dayBets) {
      const matches = matchDay(dayRows, dayBets, getRace, answers);
      days.push({ date, rows: dayRows, bets: dayBets, ...matches });
      await reportProgress(days.length / rowsByDate.size);
    }
  }
  return days;
}
