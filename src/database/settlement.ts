import type { Settlement } from '@/domain/settlement';

import { runInBatches } from './batchInsert';
import type { Database } from './database';

function updateSettledBets(
  database: Database,
  settlements: readonly Settlement[],
  assignmentsSql: string,
  conditionSql: string,
): Promise<void> {
  return database.runTransaction((connection) =>
    runInBatches(connection, settlements, {
      createSql: (valuesSql) => `
        WITH settlements (bet_id, settled_payout_yen, time_ms) AS (${valuesSql})
        UPDATE bets SET ${assignmentsSql}, updated_at = time_ms
        FROM settlements WHERE bets.id = bet_id AND ${conditionSql}`,
      getParams: ({ betId, payoutYen }) => [betId, payoutYen, database.getTimeMs()],
    }),
  );
}

/** Gives pending bets their payouts, in one transaction. A bet that is not pending is unchanged. */
export function settleBets(database: Database, settlements: readonly Settlement[]): Promise<void> {
  return updateSettledBets(
    database,
    settlements,
    'payout_yen = settled_payout_yen, is_pending = 0',
    'is_pending',
  );
}

/** Makes the bets of settlements pending again, except one whose result has changed since. */
export function undoSettlements(
  database: Database,
  settlements: readonly Settlement[],
): Promise<void> {
  return updateSettledBets(
    database,
    settlements,
    'payout_yen = 0, is_pending = 1',
    'payout_yen = settled_payout_yen AND stake_yen > 0',
  );
}
