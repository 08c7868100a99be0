import type { Bet, BetDetails } from '@/domain/bet';
import type { Race } from '@/domain/race';
import type { StoredBet } from '@/domain/storedRecords';

import { runInBatches } from './batchInsert';
import { listBetDetailValues, WRITTEN_DETAIL_COLUMNS_SQL } from './betRows';
import type { Database, SqlConnection, SqlValue } from './database';
import { storeRace } from './raceWrites';

/** The columns that determine a bet's position in lists, and the time of its last change. */
export interface BetMetadata {
  /** Null for a new bet, which gets the next key. */
  betKey: number | null;
  createdAtMs: number;
  updatedAtMs: number;
}

export type BetRecord = StoredBet & BetMetadata;

/** Inserts records in order. Rejects when a raceId does not exist. */
export function insertBetRecords(
  connection: SqlConnection,
  records: readonly BetRecord[],
): Promise<void> {
  const columnsSql = `bet_key, created_at, updated_at, ${WRITTEN_DETAIL_COLUMNS_SQL}`;
  return runInBatches(connection, records, {
    // With LEFT JOIN an unknown raceId violates NOT NULL. An inner join would drop the bet.
    createSql: (valuesSql) => `
      WITH records (bet_id, race_id, ${columnsSql}) AS (${valuesSql})
      INSERT INTO bets (id, race_date, race_key, ${columnsSql})
      SELECT bet_id, date, race_key, ${columnsSql}
      FROM records LEFT JOIN races ON races.id = race_id`,
    getParams: (record) => [
      record.id,
      record.raceId,
      record.betKey,
      record.createdAtMs,
      record.updatedAtMs,
      ...listBetDetailValues(record),
    ],
  });
}

/** Like insertBetRecords, for new bets that share one createdAtMs. */
export function insertBets(
  connection: SqlConnection,
  bets: readonly StoredBet[],
  createdAtMs: number,
): Promise<void> {
  const metadata: BetMetadata = { betKey: null, createdAtMs, updatedAtMs: createdAtMs };
  return insertBetRecords(
    connection,
    bets.map((bet) => ({ ...bet, ...metadata })),
  );
}

/** Adds a bet, together with race if that is not stored yet. Returns the id of the new bet. */
export async function addBet(database: Database, race: Race, details: BetDetails): Promise<string> {
  const id = database.createUuid();
  await database.runTransaction(async (connection) => {
    const { id: raceId } = await storeRace(connection, race);
    await insertBets(connection, [{ ...details, id, raceId }], database.getTimeMs());
  });
  return id;
}

async function updateBetColumns(
  connection: SqlConnection,
  betId: string,
  assignmentsSql: string,
  params: SqlValue[],
): Promise<void> {
  const { changes } = await connection.runAsync(`UPDATE bets SET ${assignmentsSql} WHERE id = ?`, [
    ...params,
    betId,
  ]);
  if (changes === 0) {
    throw new Error(`No bet has betId "${betId}"`);
  }
}

/** Replaces the details and race of the bet with bet.id. Stores bet.race if it is not stored yet. */
export function updateBet(database: Database, bet: Bet): Promise<void> {
  const values = listBetDetailValues(bet);
  return database.runTransaction(async (connection) => {
    const { id: raceId } = await storeRace(connection, bet.race);
    await updateBetColumns(
      connection,
      bet.id,
      `(race_date, race_key) = (SELECT date, race_key FROM races WHERE id = ?), updated_at = ?,
       (${WRITTEN_DETAIL_COLUMNS_SQL}) = (${values.map(() => '?').join()})`,
      [raceId, database.getTimeMs(), ...values],
    );
  });
}

function setDeletedAt(
  database: Database,
  betId: string,
  deletedAtMs: number | null,
): Promise<void> {
  return database.runTransaction((connection) =>
    updateBetColumns(connection, betId, 'deleted_at = ?, updated_at = ?', [
      deletedAtMs,
      database.getTimeMs(),
    ]),
  );
}

/** Hides the bet from every query. restoreBet undoes this until the next launch purges the row. */
export function deleteBet(database: Database, betId: string): Promise<void> {
  return setDeletedAt(database, betId, database.getTimeMs());
}

export function restoreBet(database: Database, betId: string): Promise<void> {
  return setDeletedAt(database, betId, null);
}
