import type { BetDetails } from './bet';
import type { Race } from './race';

export interface StoredBet extends BetDetails {
  id: string;
  raceId: string;
}

/** A consistent copy of an account's races and bets. */
export interface StoredRecords {
  races: Race[];
  /** Oldest first within a date, without deleted bets. */
  bets: StoredBet[];
}

/** Returns a lookup of races by id, which throws for an id that races lacks. */
export function createRaceLookup(races: readonly Race[]): (raceId: string) => Race {
  const racesById = new Map<string, Race>();
  races.forEach((race) => racesById.set(race.id, race));

  return (raceId) => {
    const race = racesById.get(raceId);
    if (!race) {
      throw new Error(`No element of races has raceId "${raceId}"`);
    }
    return race;
  };
}

export type RaceLookup = ReturnType<typeof createRaceLookup>;
