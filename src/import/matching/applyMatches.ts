import type { IsoDate } from '@/domain/dates';
import type { RaceLookup, StoredBet } from '@/domain/storedRecords';

import { collectRecords, getMatchSides, isOneTicket, type Match } from './match';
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

function listUnpairedBets({ bets, identicalMatches, otherMatches }: ComparedDay): StoredBet[] {
  const pairedRecords = collectRecords(identicalMatches.concat(otherMatches).filter(isOneTicket));
  return bets.filter((bet) => !pairedRecords.has(bet));
}

/** Merges the matches of days that are one ticket, and adds the other rows. */
export function applyMatches(
  rows: readonly StoredBet[],
  bets: readonly StoredBet[],
  days: readonly ComparedDay[],
  getRace: RaceLookup,
): AppliedMatches {
  const removedRecords = new Set<StoredBet>();
  const mergedBetsByRecord = new Map<StoredBet, StoredBet | undefined>();
  const duplicates: Match[] = [];
  const updates: Match[] = [];
  const unpairedDays: UnpairedDay[] = [];

  function applyIdenticalMatch(match: Match): void {
    removedRecords.add(getMatchSides(match).removedRecord);
    duplicates.push(match);
  }

  function applyOtherMatch(match: Match): void {
    const { keptRecords, removedRecord } = getMatchSides(match);
    const mergedBets = mergeMatch(match, getRace);
    removedRecords.add(removedRecord);
    keptRecords.forEach((record, index) => mergedBetsByRecord.set(record, mergedBets[index]));
    const isDuplicate = match.bets.every((bet, index) => hasSameResult(bet, mergedBets[index]));
    (isDuplicate ? duplicates : updates).push(match);
  }

  for (const day of days) {
    day.identicalMatches.filter(isOneTicket).forEach(applyIdenticalMatch);
    day.otherMatches.filter(isOneTicket).forEach(applyOtherMatch);
    const unpairedRows = day.rows.filter(
      (row) => !removedRecords.has(row) && !mergedBetsByRecord.has(row),
    );
    const unpairedBets = unpairedRows.length > 0 ? listUnpairedBets(day) : [];
    if (unpairedBets.length > 0) {
      unpairedDays.push({ date: day.date, rows: unpairedRows, bets: unpairedBets });
    }
  }

  const remainingBets: StoredBet[] = [];
  bets.concat(rows).forEach((record) => {
    if (!removedRecords.has(record)) {
      remainingBets.push(mergedBetsByRecord.get(record) ?? record);
    }
  });
  return { bets: remainingBets, duplicates, updates, unpairedDays };
}
