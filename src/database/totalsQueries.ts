import type { BetFilter, BetType } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import type { DistanceCategory, Surface } from '@/domain/race';
import { type BetTotals, EMPTY_TOTALS } from '@/domain/totals';

import { buildCountedBetsSql, type SqlFragment } from './betFilterSql';
import type { Database } from './database';
import { DISTANCE_CATEGORY_SQL } from './raceRows';
import { selectRows } from './selectRows';

/** The fields that identify a group, for each GroupKey. Null groups the races that lack the value. */
interface GroupFields {
  date: { date: IsoDate };
  betType: { betType: BetType };
  course: { courseId: string };
  raceConditions: {
    courseId: string;
    distanceCategory: DistanceCategory | null;
    surface: Surface | null;
  };
}

export type GroupKey = keyof GroupFields;
export type GroupTotals<Key extends GroupKey> = GroupFields[Key] & BetTotals;

export interface RaceTotals extends BetTotals {
  /** Identifies the race to getRaceByKey. */
  raceKey: number;
}

type RaceTotalsTuple = [
  raceKey: number,
  betCount: number,
  hitCount: number,
  stakeYen: number,
  payoutYen: number,
];

interface Grouping {
  /** The leading columns of an index on bets, so that the subtotals need no sorting. */
  subtotalKeySql: string;
  joinSql?: string;
  /** The SQL expression of each field in GroupFields. */
  fields: Record<string, string>;
}

const RACE_KEY_SQL = 'race_date, race_key';
const BY_RACE = { subtotalKeySql: RACE_KEY_SQL, joinSql: 'CROSS JOIN races USING (race_key)' };

const GROUPINGS: Record<GroupKey, Grouping> = {
  date: { subtotalKeySql: 'race_date', fields: { date: 'race_date' } },
  betType: { subtotalKeySql: 'bet_type', fields: { betType: 'bet_type' } },
  course: { ...BY_RACE, fields: { courseId: 'course_id' } },
  raceConditions: {
    ...BY_RACE,
    fields: { courseId: 'course_id', distanceCategory: DISTANCE_CATEGORY_SQL, surface: 'surface' },
  },
};

const TOTALS_COLUMNS_SQL = `
  count(*) AS betCount, sum(payout_yen > 0) AS hitCount,
  sum(stake_yen) AS stakeYen, sum(payout_yen) AS payoutYen`;

function buildSubtotalsSql(keySql: string, filter: BetFilter): SqlFragment {
  const { sql, params } = buildCountedBetsSql(filter);
  return {
    sql: `SELECT ${keySql}, ${TOTALS_COLUMNS_SQL} FROM bets WHERE ${sql} GROUP BY ${keySql}`,
    params,
  };
}

export async function getTotals(database: Database, filter: BetFilter): Promise<BetTotals> {
  const condition = buildCountedBetsSql(filter);
  const [totals] = await selectRows<BetTotals>(
    database,
    `SELECT ${TOTALS_COLUMNS_SQL} FROM bets WHERE ${condition.sql} HAVING betCount > 0`,
    condition.params,
  );
  return totals ?? EMPTY_TOTALS;
}

/** Returns the totals of each group that has a bet matching filter, in ascending key order. */
export function groupTotals<Key extends GroupKey>(
  database: Database,
  groupKey: Key,
  filter: BetFilter,
): Promise<GroupTotals<Key>[]> {
  const { subtotalKeySql, joinSql = '', fields } = GROUPINGS[groupKey];
  const fieldColumns = Object.entries(fields).map(([name, sql]) => `${sql} AS ${name}`);
  const fieldNamesSql = Object.keys(fields).join(', ');
  const subtotals = buildSubtotalsSql(subtotalKeySql, filter);
  return selectRows(
    database,
    `SELECT ${fieldColumns.join(', ')},
       sum(betCount) AS betCount, sum(hitCount) AS hitCount,
       sum(stakeYen) AS stakeYen, sum(payoutYen) AS payoutYen
     FROM (${subtotals.sql}) ${joinSql}
     GROUP BY ${fieldNamesSql} ORDER BY ${fieldNamesSql}`,
    subtotals.params,
  );
}

/** Returns the totals of each race that has a bet matching filter. */
export async function listRaceTotals(database: Database, filter: BetFilter): Promise<RaceTotals[]> {
  const subtotals = buildSubtotalsSql(RACE_KEY_SQL, filter);
  // A history has up to tens of thousands of races. One JSON text crosses from SQLite to
  // JavaScript faster than that many rows.
  const [row] = await selectRows<{ json: string }>(
    database,
    `SELECT json_group_array(json_array(race_key, betCount, hitCount, stakeYen, payoutYen)) AS json
     FROM (${subtotals.sql})`,
    subtotals.params,
  );
  const tuples = JSON.parse(row?.json ?? '[]') as RaceTotalsTuple[];
  return tuples.map(([raceKey, betCount, hitCount, stakeYen, payoutYen]) => ({
    raceKey,
    betCount,
    hitCount,
    stakeYen,
    payoutYen,
  }));
}
