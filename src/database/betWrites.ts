import type { BetDetails } from '@/domain/bet';

import { runInBatches } from './batchInsert';
import { listBetDetailValues, WRITTEN_DETAIL_COLUMNS_SQL } from './betRows';
import type { Database, SqlConnection, SqlValue } from './database';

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

/** Returns the id of the new bet. */
export async function addBet(
  database: Database,
  raceId: string,
  details: BetDetails,
): Promise<string> {
  const bet = { ...details, id: database.createUuid(), raceId };
  await database.runTransaction((connection) =>
    insertBets(connection, [bet], database.getTimeMs()),
  );
  return bet.id;
}

async function updateBetColumns(
  database: Database,
  betId: string,
  assignmentsSql: string,
  params: SqlValue[],
): Promise<void> {
  const { changes } = await database.runTransaction((connection) =>
    connection.runAsync(`UPDATE bets SET ${assignmentsSql}, updated_at = ? WHERE id = ?`, [
      ...params,
      database.getTimeMs(),
      betId,
    ]),
  );
  if (changes === 0) {
    throw new Error(`No bet has betId "${betId}"`);
  }
}

export function updateBet(
  database: Database,
  betId: string,
  raceId: string,
  details: BetDetails,
): Promise<void> {
  const values = listBetDetailValues(details);
  return updateBetColumns(
    database,
    betId,
    `(race_date, race_key) = (SELECT date, race_key FROM races WHERE id = ?),
     (${WRITTEN_DETAIL_COLUMNS_SQL}) = (${values.map(() => '?').join()})`,
    [raceId, ...values],
  );
}

/** Hides the bet from every query. restoreBet undoes this until the next launch purges the row. */
export function deleteBet(database: Database, betId: string): Promise<void> {
  return updateBetColumns(database, betId, 'deleted_at = ?', [database.getTimeMs()]);
}

export function restoreBet(database: Database, betId: string): Promise<void> {
  return updateBetColumns(database, betId, 'deleted_at = NULL', []);
}
