import type { BetFilter, BetType } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import type { DistanceCategory, Surface } from '@/domain/race';
import { type BetTotals, EMPTY_TOTALS } from '@/domain/totals';

import { buildFilterSql } from './betFilterSql';
import type { Database } from './database';
import { DISTANCE_CATEGORY_SQL, RACE_JOIN_CONDITION_SQL } from './raceRows';
import { selectRows } from './selectRows';

/** The fields that identify a group, for each GroupKey. Null groups the races that lack the value. */
interface GroupFields {
  date: { date: IsoDate };
  betType: { betType: BetType };
  course: { courseId: string };
  surface: { surface: Surface | null };
  distanceCategory: { distanceCategory: DistanceCategory | null };
  courseAndDistance: { courseId: string; distanceCategory: DistanceCategory | null };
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
  tablesSql: string;
  /** The SQL expression of each field in GroupFields. */
  fields: Record<string, string>;
}

const RACES_WITH_BETS_SQL = `races CROSS JOIN bets ON ${RACE_JOIN_CONDITION_SQL}`;

const GROUPINGS: Record<GroupKey, Grouping> = {
  date: { tablesSql: 'bets', fields: { date: 'bets.race_date' } },
  betType: { tablesSql: 'bets', fields: { betType: 'bets.bet_type' } },
  course: { tablesSql: RACES_WITH_BETS_SQL, fields: { courseId: 'races.course_id' } },
  surface: { tablesSql: RACES_WITH_BETS_SQL, fields: { surface: 'races.surface' } },
  distanceCategory: {
    tablesSql: RACES_WITH_BETS_SQL,
    fields: { distanceCategory: DISTANCE_CATEGORY_SQL },
  },
  courseAndDistance: {
    tablesSql: RACES_WITH_BETS_SQL,
    fields: { courseId: 'races.course_id', distanceCategory: DISTANCE_CATEGORY_SQL },
  },
};

const TOTALS_COLUMNS_SQL = `
  count(*) AS betCount, sum(bets.payout_yen > 0) AS hitCount,
  sum(bets.stake_yen) AS stakeYen, sum(bets.payout_yen) AS payoutYen`;

export async function getTotals(database: Database, filter: BetFilter): Promise<BetTotals> {
  const condition = buildFilterSql(filter);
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
  const { tablesSql, fields } = GROUPINGS[groupKey];
  const fieldColumns = Object.entries(fields).map(([name, sql]) => `${sql} AS ${name}`);
  const fieldNamesSql = Object.keys(fields).join(', ');
  const condition = buildFilterSql(filter);
  return selectRows(
    database,
    `SELECT ${fieldColumns.join(', ')}, ${TOTALS_COLUMNS_SQL}
     FROM ${tablesSql} WHERE ${condition.sql}
     GROUP BY ${fieldNamesSql} ORDER BY ${fieldNamesSql}`,
    condition.params,
  );
}

/** Returns the totals of each race that has a bet matching filter. */
export async function listRaceTotals(database: Database, filter: BetFilter): Promise<RaceTotals[]> {
  const condition = buildFilterSql(filter);
  // A history has up to tens of thousands of races. One JSON text crosses from native code to
  // JavaScript faster than that many rows.
  const [row] = await selectRows<{ json: string }>(
    database,
    `SELECT json_group_array(json_array(race_key, betCount, hitCount, stakeYen, payoutYen)) AS json
     FROM (
       SELECT race_key, ${TOTALS_COLUMNS_SQL} FROM bets WHERE ${condition.sql}
       GROUP BY race_date, race_key
     )`,
    condition.params,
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
