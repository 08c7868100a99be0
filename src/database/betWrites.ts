import type { BetDetails } from '@/domain/bet';
import { foldText } from '@/domain/textFolding';

import { runInBatches } from './batchInsert';
import type { Database, SqlConnection, SqlValue } from './database';

export interface NewBet extends BetDetails {
  id: string;
  raceId: string;
  /** The refund of which stakeYen is net. Only an import knows it. */
  refundYen?: number;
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
      WITH new_bets (
        id, race_id, bet_type, stake_yen, payout_yen, note, folded_note, refund_yen, created_at
      ) AS (${valuesSql})
      INSERT INTO bets (
        id, race_date, race_key, bet_type, stake_yen, payout_yen, note, folded_note,
        refund_yen, created_at, updated_at
      )
      SELECT new_bets.id, date, race_key, bet_type, stake_yen, payout_yen, note, folded_note,
        refund_yen, created_at, created_at
      FROM new_bets LEFT JOIN races ON races.id = race_id`,
    getParams: (bet) => [
      bet.id,
      bet.raceId,
      bet.betType,
      bet.stakeYen,
      bet.payoutYen,
      bet.note,
      foldText(bet.note),
      bet.refundYen ?? 0,
      createdAtMs,
    ],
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
  { betType, stakeYen, payoutYen, note }: BetDetails,
): Promise<void> {
  return updateBetColumns(
    database,
    betId,
    `(race_date, race_key) = (SELECT date, race_key FROM races WHERE id = ?),
     bet_type = ?, stake_yen = ?, payout_yen = ?, note = ?, folded_note = ?`,
    [raceId, betType, stakeYen, payoutYen, note, foldText(note)],
  );
}

/** Hides the bet from every query. restoreBet undoes this until the next launch purges the row. */
export function deleteBet(database: Database, betId: string): Promise<void> {
  return updateBetColumns(database, betId, 'deleted_at = ?', [database.getTimeMs()]);
}

export function restoreBet(database: Database, betId: string): Promise<void> {
  return updateBetColumns(database, betId, 'deleted_at = NULL', []);
}
