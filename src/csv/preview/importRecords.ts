import type { Ticket } from '@/csv/rows/ticketReader';
import type { StoredBet, StoredRecords } from '@/database/storedRecords';
import type { Race, RaceDetails } from '@/domain/race';

/** A race as it will be after the import. Building a preview mutates it. */
export interface ImportRace extends Omit<Race, 'id'> {
  /** Null for a race that the import creates. */
  storedRace: Race | null;
  /** Its stored bets, and those of the files that are already compared. */
  bets: ImportBet[];
}

/** A bet as it will be after the import. A stakeYen of 0 means that it will not exist. */
export interface ImportBet extends Ticket {
  race: ImportRace;
  /** Absent for a bet that comes from a file. */
  storedBet?: StoredBet;
}

export function createImportRace(details: RaceDetails, storedRace: Race | null): ImportRace {
  const { date, courseId, raceNumber, name, grade, surface, distanceM } = details;
  const source = storedRace?.source ?? 'custom';
  return {
    source,
    date,
    courseId,
    raceNumber,
    name,
    grade,
    surface,
    distanceM,
    storedRace,
    bets: [],
  };
}

/** Returns a mutable copy of each stored race, with its bets. */
export function copyStoredRecords({ races, bets }: StoredRecords): ImportRace[] {
  const racesById = new Map(races.map((race) => [race.id, createImportRace(race, race)]));
  for (const storedBet of bets) {
    const { raceId, betType, stakeYen, payoutYen, note } = storedBet;
    const race = racesById.get(raceId);
    race?.bets.push({ race, betType, stakeYen, payoutYen, refundYen: 0, note, storedBet });
  }
  return [...racesById.values()];
}
