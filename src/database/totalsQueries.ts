import type { BetFilter, BetType } from '@/domain/bet';
import type { IsoDate } from '@/domain/dates';
import type { DistanceCategory, Grade, Organiser, RaceClass, Surface } from '@/domain/race';
import type { SelectionMethod } from '@/domain/selection/selection';
import { type BetTotals, EMPTY_TOTALS } from '@/domain/totals';

import {
  BET_FIELD_SQL,
  buildCountedBetsSql,
  buildJoinedBetsSql,
  RACE_FIELD_SQL,
} from './betFilterSql';
import type { Database } from './database';
import { RACE_JOIN_CONDITION_SQL } from './raceRows';
import { selectRows } from './selectRows';
import type { SqlFragment } from './sqlConditions';

interface RaceCount {
  raceCount: number;
}

/** The fields of a group, for each GroupKey. Null groups the bets that lack the value. */
interface GroupFields {
  date: { date: IsoDate };
  betType: { betType: BetType };
  course: { courseId: string };
  raceConditions: {
    courseId: string;
    distanceCategory: DistanceCategory | null;
    surface: Surface | null;
  };
  raceNumber: RaceCount & { raceNumber: number | null };
  raceClass: RaceCount & { raceClass: Grade | RaceClass | null };
  surface: RaceCount & { surface: Surface | null };
  organiser: RaceCount & { organiser: Organiser | null };
  method: RaceCount & { method: SelectionMethod | null };
  weekday: RaceCount & { weekday: number };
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

const FIELD_SQL = { date: 'bets.race_date', ...BET_FIELD_SQL, ...RACE_FIELD_SQL };

interface Grouping {
  fields: (keyof typeof FIELD_SQL)[];
  /** Returns the FROM clause of subtotals, so that only one row for each is sorted into groups. */
  buildSource: (filter: BetFilter) => SqlFragment;
  /** True when a group has one row of the source for each of its races. */
  hasRaceCount?: boolean;
}

export const TOTALS_COLUMNS_SQL = `
  count(*) AS betCount, sum(payout_yen > 0) AS hitCount,
  sum(stake_yen) AS stakeYen, sum(payout_yen) AS payoutYen`;

/** keySql starts with the leading columns of an index on bets, so that the bets need no sorting. */
function buildBetSubtotals(keySql: string, filter: BetFilter): SqlFragment {
  const { sql, params } = buildCountedBetsSql(filter);
  return {
    sql: `(SELECT ${keySql}, ${TOTALS_COLUMNS_SQL} FROM bets WHERE ${sql} GROUP BY ${keySql}) AS bets`,
    params,
  };
}

function buildRaceSubtotals(filter: BetFilter): SqlFragment {
  return buildBetSubtotals('race_date, race_key', filter);
}

function buildJoinedRaceSubtotals(filter: BetFilter): SqlFragment {
  const { sql, params } = buildRaceSubtotals(filter);
  return { sql: `${sql} CROSS JOIN races USING (race_key)`, params };
}

/** Returns the FROM and WHERE clauses that visit each matching race, and then its bets. */
export function buildRacesWithBetsSql(filter: BetFilter): SqlFragment {
  const { sql, params } = buildJoinedBetsSql(filter);
  return { sql: `FROM races CROSS JOIN bets ON ${RACE_JOIN_CONDITION_SQL} WHERE ${sql}`, params };
}

/** keySql is a prefix of races_by_conditions, so that neither the races nor the bets need sorting. */
function buildConditionSubtotals(keySql: string, filter: BetFilter): SqlFragment {
  const { sql, params } = buildRacesWithBetsSql(filter);
  return {
    sql: `(SELECT ${keySql}, ${TOTALS_COLUMNS_SQL} ${sql} GROUP BY ${keySql}) AS races`,
    params,
  };
}

const BY_RACE = { buildSource: buildJoinedRaceSubtotals, hasRaceCount: true };

const GROUPINGS: Record<GroupKey, Grouping> = {
  date: { fields: ['date'], buildSource: (filter) => buildBetSubtotals('race_date', filter) },
  betType: { fields: ['betType'], buildSource: (filter) => buildBetSubtotals('bet_type', filter) },
  course: {
    fields: ['courseId'],
    buildSource: (filter) => buildConditionSubtotals('course_id', filter),
  },
  raceConditions: {
    fields: ['courseId', 'distanceCategory', 'surface'],
    buildSource: (filter) => buildConditionSubtotals('course_id, surface, distance_m', filter),
  },
  raceNumber: { fields: ['raceNumber'], ...BY_RACE },
  raceClass: { fields: ['raceClass'], ...BY_RACE },
  surface: { fields: ['surface'], ...BY_RACE },
  organiser: { fields: ['organiser'], ...BY_RACE },
  weekday: { fields: ['weekday'], buildSource: buildRaceSubtotals, hasRaceCount: true },
  method: {
    fields: ['method'],
    buildSource: (filter) => buildBetSubtotals('race_date, race_key, selection_method', filter),
    hasRaceCount: true,
  },
};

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
  const { fields, buildSource, hasRaceCount } = GROUPINGS[groupKey];
  const columns = fields.map((field) => `${FIELD_SQL[field]} AS ${field}`);
  if (hasRaceCount) {
    columns.push('count(*) AS raceCount');
  }
  const source = buildSource(filter);
  return selectRows(
    database,
    `SELECT ${columns.join(', ')},
       sum(betCount) AS betCount, sum(hitCount) AS hitCount,
       sum(stakeYen) AS stakeYen, sum(payoutYen) AS payoutYen
     FROM ${source.sql} GROUP BY ${fields.join(', ')} ORDER BY ${fields.join(', ')}`,
    source.params,
  );
}

/** Returns the totals of each race that has a bet matching filter, in date order. */
export async function listRaceTotals(database: Database, filter: BetFilter): Promise<RaceTotals[]> {
  const subtotals = buildRaceSubtotals(filter);
  // A history has up to tens of thousands of races. One JSON text crosses from SQLite to
  // JavaScript faster than that many rows.
  const [row] = await selectRows<{ json: string }>(
    database,
    `SELECT json_group_array(json_array(race_key, betCount, hitCount, stakeYen, payoutYen)) AS json
     FROM ${subtotals.sql}`,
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
