import type { StoredBet, StoredRecords } from '@/database/storedRecords';
import type { Race, RaceDetails } from '@/domain/race';

import type { Ticket } from './ticketReader';

/** A race as it will be after the import. Building a preview mutates it. */
export interface ImportRace extends RaceDetails {
  /** Null for a race that the import creates. */
  storedRace: Race | null;
  /** Its stored bets, and those of the files that are already compared. */
  bets: ImportBet[];
}

/** A bet as it will be after the import. A stakeYen of 0 means that it will not exist. */
export interface ImportBet extends Ticket {
  race: ImportRace;
  /** Null for a bet that comes from a file. */
  storedBet: StoredBet | null;
}

/** A meeting is one day of racing at one course. Only races of one meeting can be the same race. */
export function getMeetingKey({ date, courseId }: RaceDetails): string {
  return date + courseId;
}

export function createImportRace(details: RaceDetails, storedRace: Race | null): ImportRace {
  const { date, courseId, raceNumber, name, grade, surface, distanceM } = details;
  return { date, courseId, raceNumber, name, grade, surface, distanceM, storedRace, bets: [] };
}

export function createImportBet(
  { betType, stakeYen, payoutYen, note }: Ticket | StoredBet,
  race: ImportRace,
  refundYen: number,
  storedBet: StoredBet | null,
): ImportBet {
  return { race, betType, stakeYen, payoutYen, refundYen, note, storedBet };
}

/** Returns a mutable copy of each stored race, with its bets. */
export function copyStoredRecords({ races, bets }: StoredRecords): ImportRace[] {
  const racesById = new Map(races.map((race) => [race.id, createImportRace(race, race)]));
  for (const bet of bets) {
    const race = racesById.get(bet.raceId);
    race?.bets.push(createImportBet(bet, race, 0, bet));
  }
  return [...racesById.values()];
}

export function isMasterRace({ storedRace }: ImportRace): boolean {
  return storedRace?.source === 'master';
}
