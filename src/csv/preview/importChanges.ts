import type { Amounts } from '@/domain/totals';

import type { ResultPair } from './compareBets';
import type { ImportBet, ImportRace } from './importRecords';

interface BetUpdate extends Amounts {
  id: string;
}

/** Everything that an import writes. The preview and the write both read it. */
export interface ImportChanges {
  /** The revision of the stored records from which the changes were worked out. */
  revision: number;
  addedBets: ImportBet[];
  updatedBets: BetUpdate[];
  deletedBetIds: string[];
  newRaces: ImportRace[];
  /** Stored custom races to which the files add a number, name, grade, surface or distance. */
  completedRaces: ImportRace[];
  /** The number of addedBets that are on master races. */
  masterRaceBetCount: number;
  /** The change in the account's total stake and payout. */
  addedAmounts: Amounts;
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

export function collectChanges(
  addedBets: ImportBet[],
  resultPairs: readonly ResultPair[],
  revision: number,
): ImportChanges {
  const addedAmounts = { stakeYen: 0, payoutYen: 0 };
  const customRaces = new Set<ImportRace>();
  let masterRaceBetCount = 0;
  addedBets.forEach(({ race, stakeYen, payoutYen }) => {
    addedAmounts.stakeYen += stakeYen;
    addedAmounts.payoutYen += payoutYen;
    if (race.source === 'master') {
      masterRaceBetCount += 1;
    } else {
      customRaces.add(race);
    }
  });

  const changedBets: BetUpdate[] = [];
  for (const { storedBet, stakeYen, payoutYen } of new Set(resultPairs.map(({ bet }) => bet))) {
    if (storedBet && (stakeYen !== storedBet.stakeYen || payoutYen !== storedBet.payoutYen)) {
      addedAmounts.stakeYen += stakeYen - storedBet.stakeYen;
      addedAmounts.payoutYen += payoutYen - storedBet.payoutYen;
      changedBets.push({ id: storedBet.id, stakeYen, payoutYen });
    }
  }

  return {
    revision,
    addedBets,
    updatedBets: changedBets.filter((bet) => bet.stakeYen > 0),
    deletedBetIds: changedBets.filter((bet) => bet.stakeYen === 0).map((bet) => bet.id),
    newRaces: [...customRaces].filter((race) => race.storedRace === null),
    completedRaces: [...customRaces].filter(isCompleted),
    masterRaceBetCount,
    addedAmounts,
  };
}
