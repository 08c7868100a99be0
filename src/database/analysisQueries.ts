import type { BetFilter } from '@/domain/bet';
import type { Amounts } from '@/domain/totals';

import { buildCountedBetsSql } from './betFilterSql';
import type { Database } from './database';
import { RACE_JOIN_CONDITION_SQL } from './raceRows';
import { selectRows } from './selectRows';

/** Returns the most profitable bet that matches filter, or null when none made a profit. */
export async function findBiggestWin(
  database: Database,
  filter: BetFilter,
): Promise<Amounts | null> {
  const condition = buildCountedBetsSql(filter);
  const [biggestWin] = await selectRows<Amounts>(
    database,
    `SELECT stake_yen AS stakeYen, payout_yen AS payoutYen FROM bets
     WHERE payout_yen > stake_yen AND ${condition.sql}
     ORDER BY payout_yen - stake_yen DESC, stake_yen LIMIT 1`,
    condition.params,
  );
  return biggestWin ?? null;
}

/** Counts the races that have no distance and a bet that matches filter. */
export async function countRacesWithoutDistance(
  database: Database,
  filter: BetFilter,
): Promise<number> {
  const condition = buildCountedBetsSql(filter);
  const [row] = await selectRows<{ raceCount: number }>(
    database,
    `SELECT count(*) AS raceCount FROM races
     WHERE distance_m IS NULL
       AND EXISTS (SELECT 1 FROM bets WHERE ${RACE_JOIN_CONDITION_SQL} AND ${condition.sql})`,
    condition.params,
  );
  return row?.raceCount ?? 0;
}
