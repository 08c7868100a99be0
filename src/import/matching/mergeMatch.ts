import type { RaceLookup, StoredBet } from '@/domain/storedRecords';
import { parseNote } from '@/domain/validation';

import { getMatchSides, isTotalMatch, type Match } from './match';
import { findHorseSelection, hasSameResult, isFullyRefunded } from './ticket';

/** Returns bet itself when mergedBet equals it, so that the plan has no operation for it. */
function updateBet(bet: StoredBet, mergedBet: StoredBet): StoredBet {
  const isUnchanged =
    hasSameResult(bet, mergedBet) &&
    mergedBet.selection === bet.selection &&
    mergedBet.note === bet.note;
  return isUnchanged ? bet : mergedBet;
}

/** Returns true when the user can choose between the payouts of a pair. */
export function hasPayoutChoice({ kind, rows: [row], bets: [bet] }: Match): boolean {
  const isPairQuestion = kind === 'alike' || kind === 'unnumbered';
  if (!isPairQuestion || !row || !bet) {
    return false;
  }
  return bet.payoutYen > 0 && row.payoutYen !== bet.payoutYen && !row.isPending;
}

function mergePair(row: StoredBet, bet: StoredBet, match: Match, getRace: RaceLookup): StoredBet {
  // The row's stake is net of its refund, so taking both subtracts nothing twice.
  const { stakeYen, refundYen } = row.refundYen > bet.refundYen ? row : bet;
  const takesPayout = bet.payoutYen === 0 || match.answer === 'sameWithFilePayout';
  const isMoved = match.kind === 'unnumbered' && getRace(bet.raceId).raceNumber === null;
  // A note that both sides share is not a selection that the bet lacks.
  const rowSelection = row.selection ?? (row.note === bet.note ? null : findHorseSelection(row));
  return updateBet(bet, {
    ...bet,
    raceId: isMoved ? row.raceId : bet.raceId,
    stakeYen,
    refundYen,
    payoutYen: takesPayout ? row.payoutYen : bet.payoutYen,
    isPending: bet.isPending && row.isPending,
    selection: bet.selection ?? rowSelection,
  });
}

/** A ticket keeps its own note alone when the two do not fit in one. */
function joinNotes(note: string, totalNote: string): string {
  const joinedNote = parseNote(`${note} ${totalNote}`);
  return note.includes(totalNote) || !joinedNote.isValid ? note : joinedNote.value;
}

function mergeTotal(total: StoredBet, parts: StoredBet[]): StoredBet[] {
  const hasPayout = parts.some((part) => part.payoutYen > 0);
  const paidPart = hasPayout ? undefined : parts.find((part) => !isFullyRefunded(part));
  return parts.map((part) => {
    const note = joinNotes(part.note, total.note);
    return updateBet(part, {
      ...part,
      payoutYen: part === paidPart ? total.payoutYen : part.payoutYen,
      isPending: part.isPending && total.isPending,
      // A note that was wholly a selection no longer is one after the join.
      selection: part.selection ?? (note === part.note ? null : findHorseSelection(part)),
      note,
    });
  });
}

/** Returns what each of the keptRecords of match becomes when its two sides are the same tickets. */
export function mergeMatch(match: Match, getRace: RaceLookup): StoredBet[] {
  const { keptRecords, removedRecord } = getMatchSides(match);
  return isTotalMatch(match)
    ? mergeTotal(removedRecord, keptRecords)
    : keptRecords.map((bet) => mergePair(removedRecord, bet, match, getRace));
}
