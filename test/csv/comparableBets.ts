import type { Database } from '@/database/database';
import { listAllBets } from '@test/database/testDatabase';

/** Replaces each id by the index of the race's first bet, which shows which bets share a race. */
export async function listComparableBets(database: Database) {
  const bets = await listAllBets(database);
  const raceIds = bets.map((bet) => bet.race.id);
  return bets.map((bet) => ({
    ...bet,
    id: null,
    race: { ...bet.race, id: raceIds.indexOf(bet.race.id) },
  }));
}
