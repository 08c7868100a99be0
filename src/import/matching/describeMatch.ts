import type { Bet } from '@/domain/bet';
import type { Race } from '@/domain/race';
import type { Selection } from '@/domain/selection/selection';
import type { RaceLookup, StoredBet } from '@/domain/storedRecords';
import { isRowBet } from '@/import/importFile';

import { getMatchSides, isTotalMatch, type Match } from './match';
import { hasPayoutChoice, mergeMatch } from './mergeMatch';

/** What the stored bet of a pair gains as one ticket. A field is null when it stays as it is. */
interface PairChanges {
  selection: Selection | null;
  payoutYen: number | null;
  refundYen: number | null;
  race: Race | null;
}

/** A match as the user sees it. */
export interface MatchDescription {
  rows: Bet[];
  bets: Bet[];
  /** The total, or the one bet that a pair becomes. */
  subject: Bet;
  isTotal: boolean;
  /** The number of bets that remain as one ticket: 1 for a pair. */
  keptCount: number;
  /** True when the stored side comes from an earlier file of the same import. */
  isAgainstEarlierFile: boolean;
  hasPayoutChoice: boolean;
  changes: PairChanges;
  /** True when a pending stored bet is settled with no payout and no full refund. */
  becomesLost: boolean;
  /** The payout of a total that its first ticket takes, or 0. */
  takenPayoutYen: number;
}

export function describeMatch(match: Match, getRace: RaceLookup): MatchDescription {
  const toBet = (bet: StoredBet) => ({ ...bet, race: getRace(bet.raceId) });
  const mergedBets = mergeMatch(match, getRace);
  const { keptRecords, removedRecord } = getMatchSides(match);
  const [before] = keptRecords;
  const [after] = mergedBets;
  if (!before || !after) {
    throw new Error(`Match "${match.id}" has no keptRecords: expected at least one`);
  }
  const isTotal = isTotalMatch(match);
  const getChange = <Field extends keyof StoredBet>(field: Field) =>
    after[field] === before[field] ? null : after[field];
  const paidBet = mergedBets.find((bet, index) => bet.payoutYen !== keptRecords[index]?.payoutYen);

  return {
    rows: match.rows.map(toBet),
    bets: match.bets.map(toBet),
    subject: toBet(isTotal ? removedRecord : after),
    isTotal,
    keptCount: keptRecords.length,
    isAgainstEarlierFile: match.bets.every(isRowBet),
    hasPayoutChoice: hasPayoutChoice(match),
    changes: {
      selection: getChange('selection'),
      payoutYen: getChange('payoutYen'),
      refundYen: getChange('refundYen'),
      race: after.raceId === before.raceId ? null : getRace(after.raceId),
    },
    becomesLost: getChange('isPending') === false && after.payoutYen === 0 && after.stakeYen > 0,
    takenPayoutYen: paidBet?.payoutYen ?? 0,
  };
}
