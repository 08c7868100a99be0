import { insertBets, type NewBet } from '@/database/betWrites';
import type { Database } from '@/database/database';
import { upsertRaces } from '@/database/raceWrites';
import type { IsoDate } from '@/domain/dates';
import type { Race } from '@/domain/race';

import { createRandom } from './random';
import { generateBetRaces } from './sampleRaces';
import { generateTicket } from './sampleTickets';

export interface SampleHistoryOptions {
  seed: number;
  betCount: number;
  /** The history ends on the last race day before this date. */
  today: IsoDate;
}

export interface SampleHistory {
  customRaces: Race[];
  /** Oldest first. */
  bets: NewBet[];
}

/** The demo account: a year whose profit line falls, recovers and ends modestly positive. */
export const DEMO_HISTORY_OPTIONS = { seed: 2245, betCount: 300 };

/** The rate of a heavy bettor. A larger history spans more than one year. */
const MAX_BETS_PER_YEAR = 2000;

/** Generates a believable history. Its amounts depend on seed and betCount, and not on today. */
export function generateSampleHistory({
  seed,
  betCount,
  today,
}: SampleHistoryOptions): SampleHistory {
  const raceRandom = createRandom(seed);
  const ticketRandom = createRandom(seed + 1);
  const dayCount = Math.round(365 * Math.max(1, betCount / MAX_BETS_PER_YEAR));
  const betRaces = generateBetRaces(raceRandom, { betCount, dayCount, today });
  return {
    customRaces: [...new Set(betRaces)].filter((race) => race.source === 'custom'),
    bets: betRaces.map((race) => ({
      ...generateTicket(ticketRandom),
      id: raceRandom.nextUuid(),
      raceId: race.id,
    })),
  };
}

/** Writes history into a database that has no custom races yet, in one transaction. */
export function insertSampleHistory(database: Database, history: SampleHistory): Promise<void> {
  return database.runTransaction(async (connection) => {
    await upsertRaces(connection, history.customRaces);
    await insertBets(connection, history.bets, database.getTimeMs());
  });
}
