import type { IsoDate } from '@/domain/dates';
import type { RaceLookup, StoredBet } from '@/domain/storedRecords';

import { isOneTicket, type Match } from './match';
import type { ComparedDay } from './matchBets';
import { mergeMatch } from './mergeMatch';

/** A date on which a file adds bets while stored bets remain unpaired. They may be the same. */
export interface UnpairedDay {
  date: IsoDate;
  rows: StoredBet[];
  bets: StoredBet[];
}

export interface MatchOutcomes {
  /** The matches that are one ticket and change no result. The bet may still gain a selection. */
  duplicates: Match[];
  /** The other matches that are one ticket. */
  updates: Match[];
  unpairedDays: UnpairedDay[];
}

interface AppliedMatches extends MatchOutcomes {
  /** The stored bets after their matches, then the rows that are added. */
  bets: StoredBet[];
}

function hasSameResult(bet: StoredBet, mergedBet: StoredBet | undefined): boolean {
  return (
    mergedBet?.id === bet.id &&
    mergedBet.raceId === bet.raceId &&
    mergedBet.refundYen === bet.refundYen &&
    mergedBet.payoutYen === bet.payoutYen &&
    mergedBet.isPending === bet.isPending
  );
}

/** Merges the matches of days that are one ticket, and adds the other rows. */
export function applyMatches(
  rows: readonly StoredBet[],
  bets: readonly StoredBet[],
  days: readonly ComparedDay[],
  getRace: RaceLookup,
): AppliedMatches {
  /** What each merged row and bet becomes. Undefined when the other side continues it. */
  const successors = new Map<StoredBet, StoredBet | undefined>();
  const duplicates: Match[] = [];
  const updates: Match[] = [];
  for (const match of days.flatMap((day) => day.matches).filter(isOneTicket)) {
    const mergedBets = mergeMatch(match, getRace);
    const isStoredTotal = match.kind === 'storedTotal';
    match.rows.forEach((row, index) =>
      successors.set(row, isStoredTotal ? mergedBets[index] : undefined),
    );
    match.bets.forEach((bet, index) =>
      successors.set(bet, isStoredTotal ? undefined : mergedBets[index]),
    );
    const isDuplicate = match.bets.every((bet, index) => hasSameResult(bet, mergedBets[index]));
    (isDuplicate ? duplicates : updates).push(match);
  }

  const isUnpaired = (record: StoredBet) => !successors.has(record);
  return {
    bets: bets
      .concat(rows)
      .map((record) => (isUnpaired(record) ? record : successors.get(record)))
      .filter((record) => record !== undefined),
    duplicates,
    updates,
    unpairedDays: days
      .map((day) => ({
        date: day.date,
        rows: day.rows.filter(isUnpaired),
        bets: day.bets.filter(isUnpaired),
      }))
      .filter((day) => day.rows.length > 0 && day.bets.length > 0),
  };
}
