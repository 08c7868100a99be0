import { insertBets } from '@/database/betWrites';
import type { Database } from '@/database/database';
import { upsertRaces } from '@/database/raceWrites';
import type { IsoDate } from '@/domain/dates';
import type { Race } from '@/domain/race';
import { compareRunningOrder } from '@/domain/settlement';
import type { StoredBet } from '@/domain/storedRecords';

import { limitToCourses, listRaceDays } from './raceDays';
import { createRandom } from './random';
import { pickRaces } from './sampleRaces';
import { generateTicketGroups } from './sampleTickets';

export interface SampleHistoryOptions {
  seed: number;
  betCount: number;
  /** The history covers the race days before this date. */
  today: IsoDate;
  /** The length of the history. Defaults to a year for each MAX_BETS_PER_YEAR bets, and at least one. */
  dayCount?: number;
  /** The courses that have bets. Defaults to every course. */
  courseIds?: readonly string[];
  /** Multiplies the probability of a hit. The default, 1, returns JRA's payout rates. */
  hitRateFactor?: number;
}

export interface SampleHistory {
  customRaces: Race[];
  /** Oldest first. */
  bets: StoredBet[];
}

const MAX_BETS_PER_YEAR = 2000;

/** Generates a realistic history. Its amounts depend on seed and betCount, and not on today. */
export function generateSampleHistory({
  seed,
  betCount,
  today,
  dayCount = Math.round(365 * Math.max(1, betCount / MAX_BETS_PER_YEAR)),
  courseIds,
  hitRateFactor = 1,
}: SampleHistoryOptions): SampleHistory {
  const random = createRandom(seed);
  const ticketGroups = generateTicketGroups(random, betCount, hitRateFactor);
  const allRaceDays = listRaceDays(today, dayCount);
  const raceDays = courseIds ? limitToCourses(allRaceDays, courseIds) : allRaceDays;
  const races = pickRaces(random, raceDays, ticketGroups.length).sort(compareRunningOrder);
  return {
    customRaces: [...new Set(races)].filter((race) => race.source === 'custom'),
    bets: races.flatMap(({ id: raceId }, index) =>
      (ticketGroups[index] ?? []).map((ticket) => ({ ...ticket, id: random.nextUuid(), raceId })),
    ),
  };
}

/** Writes history into a database that has no custom races yet, in one transaction. */
export function insertSampleHistory(database: Database, history: SampleHistory): Promise<void> {
  return database.runTransaction(async (connection) => {
    await upsertRaces(connection, history.customRaces);
    await insertBets(connection, history.bets, database.getTimeMs());
  });
}
