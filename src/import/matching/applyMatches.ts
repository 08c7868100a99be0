import type { IsoDate } from '@/domain/dates';
import type { RaceLookup, StoredBet } from '@/domain/storedRecords';

import { isOneTicket, type Match } from './match';
import type { ComparedDay } from './matchBets';
import { mergeMatch } from './mergeMatch';
import { hasSameResult } from './ticket';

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

/** Merges the matches of days that are one ticket, and adds the other rows. */
export function applyMatches(
  rows: readonly StoredBet[],
  bets: readonly StoredBet[],
  days: readonly ComparedDay[],
  getRace: RaceLookup,
): AppliedMatches {
  /** What each merged row and bet becomes. Null when the other side continues it. */
  const successors = new Map<StoredBet, StoredBet | null>();
  const isUnpaired = (record: StoredBet) => !successors.has(record);
  const duplicates: Match[] = [];
  const updates: Match[] = [];
  const unpairedDays: UnpairedDay[] = [];

  function applyMatch(match: Match): void {
    const mergedBets = mergeMatch(match, getRace);
    const isStoredTotal = match.kind === 'storedTotal';
    const continuedRecords = isStoredTotal ? match.rows : match.bets;
    const removedRecords = isStoredTotal ? match.bets : match.rows;
    continuedRecords.forEach((record, index) => successors.set(record, mergedBets[index] ?? null));
    removedRecords.forEach((record) => successors.set(record, null));
    const isDuplicate = match.bets.every((bet, index) => hasSameResult(bet, mergedBets[index]));
    (isDuplicate ? duplicates : updates).push(match);
  }

  for (const day of days) {
    day.matches.filter(isOneTicket).forEach(applyMatch);
    const unpairedRows = day.rows.filter(isUnpaired);
    const unpairedBets = unpairedRows.length > 0 ? day.bets.filter(isUnpaired) : [];
    if (unpairedBets.length > 0) {
      unpairedDays.push({ date: day.date, rows: unpairedRows, bets: unpairedBets });
    }
  }

  const remainingBets: StoredBet[] = [];
  bets.concat(rows).forEach((record) => {
    const successor = successors.get(record);
    if (successor !== null) {
      remainingBets.push(successor ?? record);
    }
  });
  return { bets: remainingBets, duplicates, updates, unpairedDays };
}
