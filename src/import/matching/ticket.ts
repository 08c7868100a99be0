import type { BetDetails } from '@/domain/bet';
import type { Race } from '@/domain/race';
import { createSelectionKey, expandSelection } from '@/domain/selection/expandSelection';
import { parseSelection } from '@/domain/selection/parseSelection';
import type { HorseSelection } from '@/domain/selection/selection';
import type { RaceLookup, StoredBet } from '@/domain/storedRecords';

/** A row or a stored bet, with the derived values that matching compares. */
export interface Ticket extends StoredBet {
  record: StoredBet;
  race: Race;
  selectionKey: string | null;
  signature: string;
}

/** Returns the selection by which bet is matched: its own, or a note that is wholly a selection. */
export function findHorseSelection({
  selection,
  note,
  betType,
}: BetDetails): HorseSelection | null {
  if (selection !== null) {
    return selection.method === 'text' ? null : selection;
  }
  return note === '' ? null : parseSelection(note, betType);
}

export function getSelectionKey(bet: BetDetails): string | null {
  return createSelectionKey(findHorseSelection(bet), bet.betType);
}

export function listCombinations(bet: BetDetails): number[] {
  const selection = findHorseSelection(bet);
  return selection ? [...expandSelection(selection, bet.betType)] : [];
}

/** Returns a key that is equal for two bets exactly when they differ only in id. */
export function getSignature(bet: StoredBet): string {
  const { raceId, betType, stakeYen, refundYen, payoutYen, isPending, selection, note } = bet;
  const horses = selection && JSON.stringify(selection);
  return [raceId, betType, stakeYen, refundYen, payoutYen, isPending, horses, note].join();
}

/** Like comparing the signatures of two bets, without building them. */
export function areIdentical(first: StoredBet, second: StoredBet): boolean {
  return (
    first.raceId === second.raceId &&
    first.betType === second.betType &&
    first.stakeYen === second.stakeYen &&
    first.refundYen === second.refundYen &&
    first.payoutYen === second.payoutYen &&
    first.isPending === second.isPending &&
    first.note === second.note &&
    (first.selection === second.selection ||
      JSON.stringify(first.selection) === JSON.stringify(second.selection))
  );
}

export function createTicket(record: StoredBet, getRace: RaceLookup): Ticket {
  return {
    ...record,
    record,
    race: getRace(record.raceId),
    selectionKey: getSelectionKey(record),
    signature: getSignature(record),
  };
}

export function hasSameResult(bet: StoredBet, mergedBet: StoredBet | undefined): boolean {
  return (
    mergedBet?.id === bet.id &&
    mergedBet.raceId === bet.raceId &&
    mergedBet.stakeYen === bet.stakeYen &&
    mergedBet.refundYen === bet.refundYen &&
    mergedBet.payoutYen === bet.payoutYen &&
    mergedBet.isPending === bet.isPending
  );
}

export function isFullyRefunded({ stakeYen }: BetDetails): boolean {
  return stakeYen === 0;
}

/** Returns true when a side of which every ticket is fully refunded faces a payout above 0. */
export function hasRefundConflict(
  rows: readonly BetDetails[],
  bets: readonly BetDetails[],
): boolean {
  const hasPayout = ({ payoutYen }: BetDetails) => payoutYen > 0;
  return (
    (rows.every(isFullyRefunded) && bets.some(hasPayout)) ||
    (bets.every(isFullyRefunded) && rows.some(hasPayout))
  );
}
