import { randomUUID } from 'node:crypto';

import { listBets } from '@/database/betQueries';
import { insertBets } from '@/database/betWrites';
import type { Database, DatabaseDependencies, SqlConnection } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { selectRaces } from '@/database/raceRows';
import { addCustomRace } from '@/database/raceWrites';
import type { Bet, BetDetails, BetFilter } from '@/domain/bet';
import type { Race, RaceDetails } from '@/domain/race';
import { createRaceReference } from '@/domain/raceReference';

import { openSeededConnection } from './seededSnapshot';

type TestDatabaseOptions = Partial<DatabaseDependencies> & { connection?: SqlConnection };
export type TestBetOptions = Partial<BetDetails> & { raceId?: string };
export type TestRaceOptions = Partial<Omit<RaceDetails, 'name' | 'nameSource'>> & { name?: string };

export const DEFAULT_RACE_ID = '2026-arima-kinen';

/** The initial time of every injected clock. */
export const TEST_TIME_MS = Date.parse('2027-01-09T12:00:00+09:00');

const DEFAULT_DEPENDENCIES = { createUuid: randomUUID, getTimeMs: () => TEST_TIME_MS };

/** Opens a migrated and seeded database: by default a copy of the snapshot, at TEST_TIME_MS. */
export async function createTestDatabase({
  connection = openSeededConnection(),
  ...dependencies
}: TestDatabaseOptions = {}): Promise<Database> {
  return openDatabase(connection, {
    ...DEFAULT_DEPENDENCIES,
    ...dependencies,
  });
}

/** Returns the details of a bet: by default a lost ¥1,000 win bet. */
export function createTestBetDetails({
  betType = 'win',
  stakeYen = 1000,
  refundYen = 0,
  payoutYen = 0,
  isPending = false,
  selection = null,
  note = '',
}: Partial<BetDetails>): BetDetails {
  return { betType, stakeYen, refundYen, payoutYen, isPending, selection, note };
}

/** Adds a bet with the defaults of createTestBetDetails, and returns its id. */
export async function addTestBet(
  database: Database,
  { raceId = DEFAULT_RACE_ID, ...details }: TestBetOptions = {},
): Promise<string> {
  const bet = { ...createTestBetDetails(details), id: database.createUuid(), raceId };
  await database.runTransaction((connection) =>
    insertBets(connection, [bet], database.getTimeMs()),
  );
  return bet.id;
}

/** Returns the details of a custom race: by default Nakayama 9R on 2026-12-27, dirt, 1,800 m. */
export function createTestRaceDetails({
  date = '2026-12-27',
  courseId = 'nakayama',
  raceNumber = 9,
  name = '',
  grade = null,
  raceClass = null,
  surface = 'dirt',
  distanceM = 1800,
}: TestRaceOptions = {}): RaceDetails {
  const reference = createRaceReference({ date, courseId, raceNumber, typedName: name });
  return { ...reference, grade, raceClass, surface, distanceM };
}

/** Adds a custom race with the defaults of createTestRaceDetails. */
export function addTestRace(database: Database, options: TestRaceOptions = {}): Promise<Race> {
  return addCustomRace(database, createTestRaceDetails(options));
}

/** Returns every bet that matches filter, newest first. */
export async function listAllBets(database: Database, filter: BetFilter = {}): Promise<Bet[]> {
  const { bets } = await listBets(database, filter, { limit: 1_000_000 });
  return bets;
}

export async function getBet(database: Database, betId: string): Promise<Bet | null> {
  const bets = await listAllBets(database);
  return bets.find((bet) => bet.id === betId) ?? null;
}

export async function getRace(database: Database, raceId: string): Promise<Race | null> {
  const races = await database.runQuery((connection) =>
    selectRaces(connection, 'id = ?', [raceId]),
  );
  return races[0] ?? null;
}
