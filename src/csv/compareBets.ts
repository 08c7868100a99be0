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

interface Comparison {
  duplicateRows: ImportBet[];
  resultPairs: ResultPair[];
}

interface PairingRule {
  getKey: (bet: ImportBet) => string;
  acceptsRow: (row: ImportBet) => boolean;
  acceptsBet: (bet: ImportBet) => boolean;
}

type Pair = Pick<ResultPair, 'row' | 'bet'>;

function getTicketKey({ betType, stakeYen, refundYen }: ImportBet): string {
  return `${betType} ${stakeYen + refundYen}`;
}

const DUPLICATE: PairingRule = {
  // Fully refunded tickets all have a stake of 0, so their stake before the refund is compared.
  getKey: (bet) =>
    bet.stakeYen === 0
      ? `${getTicketKey(bet)} refunded`
      : `${bet.betType} ${bet.stakeYen} ${bet.payoutYen}`,
  acceptsRow: () => true,
  acceptsBet: () => true,
};

const RESULT_IN_ROW: PairingRule = {
  getKey: getTicketKey,
  acceptsRow: () => true,
  acceptsBet: (bet) => bet.payoutYen === 0 && bet.stakeYen > 0,
};

// A fully refunded ticket cannot have won, so such a row never deletes a bet that has a payout.
const RESULT_IN_BET: PairingRule = {
  getKey: getTicketKey,
  acceptsRow: (row) => row.payoutYen === 0 && row.stakeYen > 0,
  acceptsBet: () => true,
};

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

  function takePairsByKey({ getKey, acceptsRow, acceptsBet }: PairingRule): Pair[] {
    if (unpairedRows.size === 0 || unpairedBets.size === 0) {
      return [];
    }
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

  function takePairs(rule: PairingRule): Pair[] {
    const getKeyWithNote = (bet: ImportBet) => `${rule.getKey(bet)} ${bet.note}`;
    return takePairsByKey({ ...rule, getKey: getKeyWithNote }).concat(takePairsByKey(rule));
  }

  const duplicateRows = takePairs(DUPLICATE).map(({ row }) => row);
  const resultPairs = takePairs(RESULT_IN_ROW).concat(takePairs(RESULT_IN_BET)).map(toResultPair);
  return { duplicateRows, resultPairs };
}
