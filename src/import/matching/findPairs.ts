import { getGrossStake } from '@/domain/bet';
import { groupBy } from '@/domain/groupBy';

import type { PairingRule } from './pairingRules';
import { hasRefundConflict, isFullyRefunded, type Ticket } from './ticket';

export interface Pair {
  row: Ticket;
  bet: Ticket;
}

/**
 * The keys by which tickets of one stake pair, from the most specific to the least. Null excludes a
 * ticket. The net stake is last, so that a partly refunded row does not pair with a cheaper bet.
 */
const STAKE_KEY_GETTERS: readonly ((ticket: Ticket) => string | null)[] = [
  (ticket) => (ticket.note === '' ? null : `${getGrossStake(ticket)} ${ticket.note}`),
  (ticket) => `${getGrossStake(ticket)} ${ticket.race.name.ja}`,
  (ticket) => `${getGrossStake(ticket)}`,
  (ticket) => (isFullyRefunded(ticket) ? null : `${ticket.stakeYen}`),
];

function canPair(row: Ticket, bet: Ticket): boolean {
  const haveDifferentSelections =
    row.selectionKey !== null && bet.selectionKey !== null && row.selectionKey !== bet.selectionKey;
  return !haveDifferentSelections && !hasRefundConflict([row], [bet]);
}

/** Pairs each row with the oldest unpaired bet that has its key, is accepted and is not rejected. */
function pairByKey(
  rows: readonly Ticket[],
  bets: readonly Ticket[],
  getKey: (ticket: Ticket, isRow: boolean) => string | null,
  accepts: (row: Ticket, bet: Ticket) => boolean,
  isRejected: (row: Ticket, bet: Ticket) => boolean,
): Pair[] {
  const betsByKey = groupBy(bets, (bet) => getKey(bet, false));
  betsByKey.delete(null);
  // A failed search is not repeated: searchKey holds the fields that accepts reads, and signature
  // those that isRejected reads.
  const unacceptedSearchKeys = new Set<string>();
  const rejectedSignatures = new Set<string>();
  const pairs: Pair[] = [];
  for (const row of rows) {
    const key = getKey(row, true);
    const candidates = betsByKey.get(key);
    const { raceId, selectionKey, stakeYen, payoutYen, isPending, signature } = row;
    const searchKey = [key, raceId, selectionKey, stakeYen, payoutYen, isPending].join();
    if (!candidates || unacceptedSearchKeys.has(searchKey) || rejectedSignatures.has(signature)) {
      continue;
    }
    const isAccepted = (candidate: Ticket) => accepts(row, candidate);
    const bet = candidates.find((other) => isAccepted(other) && !isRejected(row, other));
    if (bet) {
      pairs.push({ row, bet });
      candidates.splice(candidates.indexOf(bet), 1);
    } else if (candidates.some(isAccepted)) {
      rejectedSignatures.add(signature);
    } else {
      unacceptedSearchKeys.add(searchKey);
    }
  }
  return pairs;
}

/** Returns the pairs that rule finds and isRejected does not exclude. A ticket is in at most one. */
export function findPairs(
  rule: PairingRule,
  rows: readonly Ticket[],
  bets: readonly Ticket[],
  isRejected: (row: Ticket, bet: Ticket) => boolean,
): Pair[] {
  const pairedTickets = new Set<Ticket>();
  const isUnpaired = (ticket: Ticket) => !pairedTickets.has(ticket);

  return STAKE_KEY_GETTERS.flatMap((getStakeKey) => {
    const pairs = pairByKey(
      rows.filter(isUnpaired),
      bets.filter(isUnpaired),
      (ticket, isRow) => {
        const stakeKey = getStakeKey(ticket);
        return stakeKey && `${rule.getKey(ticket, isRow)} ${ticket.betType} ${stakeKey}`;
      },
      (row, bet) => rule.accepts(row, bet) && canPair(row, bet),
      isRejected,
    );
    pairs.forEach(({ row, bet }) => pairedTickets.add(row).add(bet));
    return pairs;
  });
}
