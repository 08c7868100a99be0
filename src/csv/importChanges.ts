import type { Amounts } from '@/domain/totals';

import type { ResultPair } from './compareBets';
import { type ImportBet, type ImportRace, isMasterRace } from './importRecords';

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
    storedRace?.source === 'custom' &&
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
  const races = [...new Set(addedBets.map((bet) => bet.race))];
  const changes: ImportChanges = {
    revision,
    addedBets,
    updatedBets: [],
    deletedBetIds: [],
    newRaces: races.filter((race) => race.storedRace === null),
    completedRaces: races.filter(isCompleted),
    masterRaceBetCount: addedBets.filter((bet) => isMasterRace(bet.race)).length,
    addedAmounts: {
      stakeYen: addedBets.reduce((sum, bet) => sum + bet.stakeYen, 0),
      payoutYen: addedBets.reduce((sum, bet) => sum + bet.payoutYen, 0),
    },
  };

  for (const { storedBet, stakeYen, payoutYen } of new Set(resultPairs.map(({ bet }) => bet))) {
    if (!storedBet || (stakeYen === storedBet.stakeYen && payoutYen === storedBet.payoutYen)) {
      continue;
    }
    changes.addedAmounts.stakeYen += stakeYen - storedBet.stakeYen;
    changes.addedAmounts.payoutYen += payoutYen - storedBet.payoutYen;
    if (stakeYen === 0) {
      changes.deletedBetIds.push(storedBet.id);
    } else {
      changes.updatedBets.push({ id: storedBet.id, stakeYen, payoutYen });
    }
  }
  return changes;
}
