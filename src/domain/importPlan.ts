import type { Race } from './race';
import type { StoredBet } from './storedRecords';
import type { Amounts } from './totals';

/**
 * Adds a record when before is null, removes one when after is null, and otherwise changes one. An
 * added record has a provisional id, which the write replaces.
 */
export interface PlanOperation<Record> {
  before: Record | null;
  after: Record | null;
}

/** Everything that an import writes. The preview shows it, and Undo executes its inverse. */
export interface ImportPlan {
  raceOperations: PlanOperation<Race>[];
  betOperations: PlanOperation<StoredBet>[];
}

export interface PlanSummary {
  /** Without fully refunded bets, which count in no figure. */
  addedBetCount: number;
  refundedBetCount: number;
  updatedBetCount: number;
  removedBetCount: number;
  addedRaceCount: number;
  updatedRaceCount: number;
  removedRaceCount: number;
  /** The change in the account's totals. */
  amounts: Amounts;
}

/** Returns the bets that plan adds, fully refunded ones included. */
export function listAddedBets({ betOperations }: ImportPlan): StoredBet[] {
  const addedBets: StoredBet[] = [];
  betOperations.forEach(({ before, after }) => {
    if (before === null && after !== null) {
      addedBets.push(after);
    }
  });
  return addedBets;
}

function countOperations(operations: readonly PlanOperation<unknown>[]) {
  const addedCount = operations.filter(({ before }) => before === null).length;
  const removedCount = operations.filter(({ after }) => after === null).length;
  return { addedCount, removedCount, updatedCount: operations.length - addedCount - removedCount };
}

export function summarizePlan({ raceOperations, betOperations }: ImportPlan): PlanSummary {
  const amounts = { stakeYen: 0, payoutYen: 0 };
  let refundedBetCount = 0;
  for (const { before, after } of betOperations) {
    amounts.stakeYen += (after?.stakeYen ?? 0) - (before?.stakeYen ?? 0);
    amounts.payoutYen += (after?.payoutYen ?? 0) - (before?.payoutYen ?? 0);
    refundedBetCount += Number(before === null && after?.stakeYen === 0);
  }
  const bets = countOperations(betOperations);
  const races = countOperations(raceOperations);
  return {
    addedBetCount: bets.addedCount - refundedBetCount,
    refundedBetCount,
    updatedBetCount: bets.updatedCount,
    removedBetCount: bets.removedCount,
    addedRaceCount: races.addedCount,
    updatedRaceCount: races.updatedCount,
    removedRaceCount: races.removedCount,
    amounts,
  };
}
