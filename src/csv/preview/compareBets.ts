import { groupBy } from '@/domain/groupBy';
import type { Amounts } from '@/domain/totals';

import type { ImportBet } from './importRecords';

/** A row and a known bet that may be one ticket, before and after its race. */
export interface ResultPair {
  row: ImportBet;
  bet: ImportBet;
  /** The amounts of bet without the row. */
  before: Amounts;
  /** The amounts of bet when the two are the same ticket. */
  after: Amounts;
}

type Pair = Pick<ResultPair, 'row' | 'bet'>;

interface Comparison {
  duplicatePairs: Pair[];
  resultPairs: ResultPair[];
}

type KeyGetter = (bet: ImportBet) => string;

/** Limits the rows and the bets that may be paired. */
interface PairFilter {
  acceptsRow: (row: ImportBet) => boolean;
  acceptsBet: (bet: ImportBet) => boolean;
}

function getGrossStakeKey({ betType, stakeYen, refundYen }: ImportBet): string {
  return `${betType} ${stakeYen + refundYen}`;
}

/** Fully refunded tickets all have a net stake of 0, so their refund tells them apart. */
function getNetStakeKey({ betType, stakeYen, refundYen }: ImportBet): string {
  return stakeYen === 0 ? `${betType} refund ${refundYen}` : `${betType} ${stakeYen}`;
}

function getDuplicateKey(bet: ImportBet): string {
  return `${getNetStakeKey(bet)} ${bet.payoutYen}`;
}

/**
 * What a row and a bet may share besides their amounts, from the strongest evidence to none. A partly
 * refunded ticket fits two stakes, so it must not take the bet of a ticket that has no refund.
 */
const EVIDENCE = {
  sameNote: ({ note, refundYen }) => note || `refund ${refundYen}`,
  sameRefund: ({ refundYen }) => `refund ${refundYen}`,
  none: () => '',
} satisfies Record<string, KeyGetter>;

/** A fully refunded ticket is settled, so its row never deletes a bet that has a payout. */
function mayBePending({ stakeYen, payoutYen }: ImportBet): boolean {
  return payoutYen === 0 && stakeYen > 0;
}

const ANY_PAIR: PairFilter = { acceptsRow: () => true, acceptsBet: () => true };
const PENDING_BET: PairFilter = { ...ANY_PAIR, acceptsBet: mayBePending };
const PENDING_ROW: PairFilter = { ...ANY_PAIR, acceptsRow: mayBePending };

function toResultPair({ row, bet }: Pair): ResultPair {
  const before = { stakeYen: bet.stakeYen, payoutYen: bet.payoutYen };
  const after = {
    stakeYen: Math.min(row.stakeYen, bet.stakeYen),
    payoutYen: Math.max(row.payoutYen, bet.payoutYen),
  };
  return { row, bet, before, after };
}

/** Pairs the rows and the known bets of one race. Each bet matches at most one row. */
export function compareBets(rows: readonly ImportBet[], bets: readonly ImportBet[]): Comparison {
  const unpairedRows = new Set(rows);
  const unpairedBets = new Set(bets);

  function takePairs(
    getAmountsKey: KeyGetter,
    getEvidence: KeyGetter,
    { acceptsRow, acceptsBet }: PairFilter,
  ): Pair[] {
    if (unpairedRows.size === 0 || unpairedBets.size === 0) {
      return [];
    }
    const getKey = (bet: ImportBet) => `${getAmountsKey(bet)} ${getEvidence(bet)}`;
    // Reversed, so that pop returns the oldest bet.
    const betsByKey = groupBy([...unpairedBets].filter(acceptsBet).reverse(), getKey);
    const pairs: Pair[] = [];
    for (const row of unpairedRows) {
      const bet = acceptsRow(row) && betsByKey.get(getKey(row))?.pop();
      if (bet) {
        pairs.push({ row, bet });
        unpairedRows.delete(row);
        unpairedBets.delete(bet);
      }
    }
    return pairs;
  }

  function takeDuplicates(getEvidence: KeyGetter): Pair[] {
    return takePairs(getDuplicateKey, getEvidence, ANY_PAIR);
  }

  function takeResults(getEvidence: KeyGetter): Pair[] {
    return [
      ...takePairs(getGrossStakeKey, getEvidence, PENDING_BET),
      // A bet that was logged between a scratch and the race is already net of the refund.
      ...takePairs(getNetStakeKey, getEvidence, PENDING_BET),
      ...takePairs(getGrossStakeKey, getEvidence, PENDING_ROW),
      ...takePairs(getNetStakeKey, getEvidence, PENDING_ROW),
    ];
  }

  const duplicates = takeDuplicates(EVIDENCE.sameNote).concat(takeDuplicates(EVIDENCE.sameRefund));
  if (unpairedRows.size === 0) {
    return { duplicatePairs: duplicates, resultPairs: [] };
  }
  const results = takeResults(EVIDENCE.sameNote).concat(takeResults(EVIDENCE.sameRefund));
  const duplicatePairs = duplicates.concat(takeDuplicates(EVIDENCE.none));
  const resultPairs = results.concat(takeResults(EVIDENCE.none)).map(toResultPair);
  return { duplicatePairs, resultPairs };
}
