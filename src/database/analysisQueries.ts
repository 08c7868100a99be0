import type { BetFilter } from '@/domain/bet';
import { type Amounts, type BetTotals, EMPTY_TOTALS } from '@/domain/totals';

import { buildCountedBetsSql } from './betFilterSql';
import type { Database } from './database';
import { MISSING_DISTANCE_SQL, NO_DISTANCE_CATEGORY_SQL } from './raceRows';
import { selectRows } from './selectRows';
import { buildRacesWithBetsSql, getTotals, TOTALS_COLUMNS_SQL } from './totalsQueries';

/** The bets that no heatmap cell holds, for one reason. */
export interface HeatmapExclusion extends BetTotals {
  /** `noSingleRace` covers whole days and the course `other`. */
  reason: 'jump' | 'missingDistance' | 'noSingleRace';
  raceCount: number;
}

/** Returns the most profitable bet that matches filter, or null when none made a profit. */
export async function findBiggestWin(
  database: Database,
  filter: BetFilter,
): Promise<Amounts | null> {
  const condition = buildCountedBetsSql(filter);
  // The first condition and the order repeat those of the partial index bets_by_profit.
  const [biggestWin] = await selectRows<Amounts>(
    database,
    `SELECT stake_yen AS stakeYen, payout_yen AS payoutYen FROM bets
     WHERE payout_yen > stake_yen AND ${condition.sql}
     ORDER BY payout_yen - stake_yen DESC, stake_yen LIMIT 1`,
    condition.params,
  );
  return biggestWin ?? null;
}

/** Returns the totals of the pending bets that match filter. */
export async function getPendingTotals(database: Database, filter: BetFilter): Promise<BetTotals> {
  const { result = 'pending' } = filter;
  return result === 'pending' ? getTotals(database, { ...filter, result }) : EMPTY_TOTALS;
}

export function listHeatmapExclusions(
  database: Database,
  filter: BetFilter,
): Promise<HeatmapExclusion[]> {
  const source = buildRacesWithBetsSql(filter);
  return selectRows(
    database,
    `SELECT CASE
         WHEN races.surface = 'jump' THEN 'jump'
         WHEN ${MISSING_DISTANCE_SQL} THEN 'missingDistance'
         ELSE 'noSingleRace'
       END AS reason, count(DISTINCT races.race_key) AS raceCount, ${TOTALS_COLUMNS_SQL}
     ${source.sql} AND ${NO_DISTANCE_CATEGORY_SQL} GROUP BY reason ORDER BY reason`,
    source.params,
  );
}
