import type { Ticket } from '@/csv/rows/ticketReader';
import type { StoredBet, StoredRecords } from '@/database/storedRecords';
import type { IsoDate } from '@/domain/dates';
import { createCustomRace, type Race, type RaceDetails } from '@/domain/race';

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

/** The stored races and those that the import creates. */
export type RacesByDate = Map<IsoDate, ImportRace[]>;

function createImportRace(details: RaceDetails, storedRace: Race | null): ImportRace {
  return { ...(storedRace ?? createCustomRace('', details)), storedRace, bets: [] };
}

/** Adds a custom race. It is written only if it has a bet after the import. */
export function addImportRace(racesByDate: RacesByDate, details: RaceDetails): ImportRace {
  const race = createImportRace(details, null);
  const races = racesByDate.get(race.date);
  if (races) {
    races.push(race);
  } else {
    racesByDate.set(race.date, [race]);
  }
  return race;
}

/** Returns a mutable copy of each stored race, with its bets. */
export function copyStoredRecords({ races, bets }: StoredRecords): ImportRace[] {
  const racesById = new Map(races.map((race) => [race.id, createImportRace(race, race)]));
  for (const storedBet of bets) {
    const race = racesById.get(storedBet.raceId);
    race?.bets.push({ ...storedBet, race, storedBet });
  }
  return [...racesById.values()];
}
