/** A whole day is stored as one race, so a figure per race needs to know how many it includes. */

import type { BetFilter } from '@/domain/bet';
import type { Dimension } from '@/domain/breakdown/breakdown';
import type { WholeDayGroup } from '@/domain/breakdown/raceStake';

import { BET_FIELD_SQL, RACE_FIELD_SQL } from './betFilterSql';
import type { Database } from './database';
import { WHOLE_DAY_SQL } from './raceRows';
import { selectRows } from './selectRows';
import { buildRacesWithBetsSql } from './totalsQueries';

const DIMENSION_SQL: Record<Dimension, string> = { ...BET_FIELD_SQL, ...RACE_FIELD_SQL };

/** Returns the number of whole days that have a bet matching filter. */
export async function countWholeDays(database: Database, filter: BetFilter): Promise<number> {
  const source = buildRacesWithBetsSql(filter);
  const [row] = await selectRows<{ dayCount: number }>(
    database,
    `SELECT count(DISTINCT races.race_key) AS dayCount ${source.sql} AND ${WHOLE_DAY_SQL}`,
    source.params,
  );
  return row?.dayCount ?? 0;
}

/** Groups the bets on whole days that match filter by dimension, apart from those with no value. */
export function groupWholeDays(
  database: Database,
  dimension: Dimension,
  filter: BetFilter,
): Promise<WholeDayGroup[]> {
  const source = buildRacesWithBetsSql(filter);
  return selectRows(
    database,
    `SELECT ${DIMENSION_SQL[dimension]} AS value,
       count(DISTINCT races.race_key) AS dayCount, sum(stake_yen) AS stakeYen
     ${source.sql} AND ${WHOLE_DAY_SQL} GROUP BY value HAVING value IS NOT NULL ORDER BY value`,
    source.params,
  );
}
