import type { Bet, BetDetails } from '@/domain/bet';
import type { Race } from '@/domain/race';

import { runInBatches } from './batchInsert';
import { listBetDetailValues, WRITTEN_DETAIL_COLUMNS_SQL } from './betRows';
import type { Database, SqlConnection, SqlValue } from './database';
import { storeRace } from './raceWrites';

export interface NewBet extends BetDetails {
  id: string;
  raceId: string;
}

/** Inserts bets in order, all with one createdAtMs. Rejects when a raceId does not exist. */
export function insertBets(
  connection: SqlConnection,
  bets: readonly NewBet[],
  createdAtMs: number,
): Promise<void> {
  return runInBatches(connection, bets, {
    // With LEFT JOIN an unknown raceId violates NOT NULL. An inner join would drop the bet.
    createSql: (valuesSql) => `
      WITH new_bets (id, race_id, created_at, ${WRITTEN_DETAIL_COLUMNS_SQL}) AS (${valuesSql})
      INSERT INTO bets (
        id, race_date, race_key, created_at, updated_at, ${WRITTEN_DETAIL_COLUMNS_SQL}
      )
      SELECT new_bets.id, date, race_key, created_at, created_at, ${WRITTEN_DETAIL_COLUMNS_SQL}
      FROM new_bets LEFT JOIN races ON races.id = race_id`,
    getParams: (bet) => [bet.id, bet.raceId, createdAtMs, ...listBetDetailValues(bet)],
  });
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
