import type { TicketAmounts } from '@/csv/rows/amountCells';
import type { Amounts } from '@/domain/totals';

import type { ResultPair } from './compareBets';
import type { ImportBet, ImportRace } from './importRecords';
import type { RaceCorrections } from './raceAnswers';

interface BetUpdate extends TicketAmounts {
  id: string;
}

/** Everything that an import writes. The preview and the write both read it. */
export interface ImportChanges extends RaceCorrections {
  /** The revision of the stored records from which the changes were computed. */
  revision: number;
  addedBets: ImportBet[];
  updatedBets: BetUpdate[];
  deletedBetIds: string[];
  /** The fully refunded tickets that are not stored yet, those of deletedBetIds included. */
  refundedTickets: ImportBet[];
  newRaces: ImportRace[];
  /** Stored races to which the files add a number, name, grade, surface or distance. */
  completedRaces: ImportRace[];
  /** The number of addedBets that are on master races. */
  masterRaceBetCount: number;
  /** The change in the account's total stake and payout. */
  addedAmounts: Amounts;
}

interface ChangeSources {
  revision: number;
  storedRaces: ImportRace[];
  corrections: RaceCorrections;
  newRows: ImportBet[];
  resultPairs: ResultPair[];
}

function isCompleted(race: ImportRace): boolean {
  const { storedRace } = race;
  return (
    storedRace !== null &&
    (race.name.ja !== storedRace.name.ja ||
      race.raceNumber !== storedRace.raceNumber ||
      race.grade !== storedRace.grade ||
      race.surface !== storedRace.surface ||
      race.distanceM !== storedRace.distanceM)
  );
}

/** Returns the stored bets whose amounts resultPairs changed. */
function listChangedBets(resultPairs: ResultPair[]) {
  return [...new Set(resultPairs.map((pair) => pair.bet))].flatMap((bet) => {
    const { storedBet, stakeYen, payoutYen } = bet;
    return storedBet && (stakeYen !== storedBet.stakeYen || payoutYen !== storedBet.payoutYen)
      ? [{ ...bet, storedBet, id: storedBet.id }]
      : [];
  });
}

export function collectChanges(sources: ChangeSources): ImportChanges {
  const { revision, storedRaces, corrections, newRows, resultPairs } = sources;
  const addedBets: ImportBet[] = [];
  const refundedRows: ImportBet[] = [];
  const addedAmounts = { stakeYen: 0, payoutYen: 0 };
  const races = new Set(corrections.movedBets.map((bet) => bet.race));
  let masterRaceBetCount = 0;
  newRows.forEach((row) => {
    if (row.stakeYen === 0) {
      refundedRows.push(row);
      races.add(row.race);
      return;
    }
    addedBets.push(row);
    addedAmounts.stakeYen += row.stakeYen;
    addedAmounts.payoutYen += row.payoutYen;
    if (row.race.source === 'master') {
      masterRaceBetCount += 1;
    } else {
      races.add(row.race);
    }
  });

  const changedBets = listChangedBets(resultPairs);
  for (const { storedBet, stakeYen, payoutYen } of changedBets) {
    addedAmounts.stakeYen += stakeYen - storedBet.stakeYen;
    addedAmounts.payoutYen += payoutYen - storedBet.payoutYen;
  }
  const deletedBets = changedBets.filter((bet) => bet.stakeYen === 0);
  return {
    ...corrections,
    revision,
    addedBets,
    updatedBets: changedBets.filter((bet) => bet.stakeYen > 0),
    deletedBetIds: deletedBets.map((bet) => bet.id),
    refundedTickets: refundedRows.concat(deletedBets),
    newRaces: [...races].filter((race) => race.storedRace === null),
    completedRaces: storedRaces.filter(isCompleted),
    masterRaceBetCount,
    addedAmounts,
  };
}
