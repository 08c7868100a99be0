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
import { selectRows, selectRowsAsJson } from './selectRows';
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

/** The rows that a grouping reads: bets, or their subtotals. */
interface RowSource {
  /** Returns the FROM and WHERE clauses. */
  buildSql: (filter: BetFilter) => SqlFragment;
  totalsSql: string;
}

interface Grouping {
  fields: (keyof typeof FIELD_SQL)[];
  source: RowSource;
  raceCountSql?: string;
}

const TOTALS_COLUMN_NAMES = ['betCount', 'hitCount', 'stakeYen', 'payoutYen'];

/** Aggregates rows of `bets`. */
export const TOTALS_COLUMNS_SQL = `
  count(*) AS betCount, count(*) FILTER (WHERE payout_yen > 0) AS hitCount,
  sum(stake_yen) AS stakeYen, sum(payout_yen) AS payoutYen`;

/** Aggregates rows that have the columns of TOTALS_COLUMNS_SQL. */
const SUBTOTAL_SUMS_SQL = `
  sum(betCount) AS betCount, sum(hitCount) AS hitCount,
  sum(stakeYen) AS stakeYen, sum(payoutYen) AS payoutYen`;

/** Returns the FROM and WHERE clauses that visit each matching bet. */
function buildBetsSql(filter: BetFilter): SqlFragment {
  const { sql, params } = buildCountedBetsSql(filter);
  return { sql: `FROM bets WHERE ${sql}`, params };
}

/** Returns the FROM and WHERE clauses that visit each matching race, and then its bets. */
export function buildRacesWithBetsSql(filter: BetFilter): SqlFragment {
  const { sql, params } = buildJoinedBetsSql(filter);
  return { sql: `FROM races CROSS JOIN bets ON ${RACE_JOIN_CONDITION_SQL} WHERE ${sql}`, params };
}

/** keySql is a prefix of an index on the first table of source, so that no row needs sorting. */
function buildSubtotals(keySql: string, source: SqlFragment, alias: string): SqlFragment {
  return {
    sql: `FROM (
      SELECT ${keySql}, ${TOTALS_COLUMNS_SQL} ${source.sql} GROUP BY ${keySql} ORDER BY ${keySql}
    ) AS ${alias}`,
    params: source.params,
  };
}

function buildConditionSubtotals(filter: BetFilter): SqlFragment {
  return buildSubtotals('course_id, surface, distance_m', buildRacesWithBetsSql(filter), 'races');
}

function buildRaceSubtotals(filter: BetFilter): SqlFragment {
  return buildSubtotals('race_date, race_key', buildBetsSql(filter), 'bets');
}

function buildJoinedRaceSubtotals(filter: BetFilter): SqlFragment {
  const { sql, params } = buildRaceSubtotals(filter);
  return { sql: `${sql} CROSS JOIN races USING (race_key)`, params };
}

const BETS = { buildSql: buildBetsSql, totalsSql: TOTALS_COLUMNS_SQL };
const RACES_WITH_BETS = { buildSql: buildRacesWithBetsSql, totalsSql: TOTALS_COLUMNS_SQL };
const CONDITION_SUBTOTALS = { buildSql: buildConditionSubtotals, totalsSql: SUBTOTAL_SUMS_SQL };
const RACE_SUBTOTALS = { buildSql: buildRaceSubtotals, totalsSql: SUBTOTAL_SUMS_SQL };
const JOINED_RACE_SUBTOTALS = { buildSql: buildJoinedRaceSubtotals, totalsSql: SUBTOTAL_SUMS_SQL };

const DISTINCT_RACES_SQL = 'count(DISTINCT bets.race_key)';

const GROUPINGS: Record<GroupKey, Grouping> = {
  // An index starts with each of these fields, so the bets arrive in the order of their groups.
  date: { fields: ['date'], source: BETS },
  betType: { fields: ['betType'], source: BETS },
  method: { fields: ['method'], source: BETS, raceCountSql: DISTINCT_RACES_SQL },
  course: { fields: ['courseId'], source: RACES_WITH_BETS },
  raceClass: { fields: ['raceClass'], source: RACES_WITH_BETS, raceCountSql: DISTINCT_RACES_SQL },
  // The others need a sort, so they read subtotals, which are fewer than the bets.
  raceConditions: {
    fields: ['courseId', 'distanceCategory', 'surface'],
    source: CONDITION_SUBTOTALS,
  },
  raceNumber: { fields: ['raceNumber'], source: JOINED_RACE_SUBTOTALS, raceCountSql: 'count(*)' },
  surface: { fields: ['surface'], source: JOINED_RACE_SUBTOTALS, raceCountSql: 'count(*)' },
  organiser: { fields: ['organiser'], source: JOINED_RACE_SUBTOTALS, raceCountSql: 'count(*)' },
  weekday: { fields: ['weekday'], source: RACE_SUBTOTALS, raceCountSql: 'count(*)' },
};

export async function getTotals(database: Database, filter: BetFilter): Promise<BetTotals> {
  const source = buildBetsSql(filter);
  const [totals] = await selectRows<BetTotals>(
    database,
    `SELECT ${TOTALS_COLUMNS_SQL} ${source.sql} HAVING betCount > 0`,
    source.params,
  );
  return totals ?? EMPTY_TOTALS;
}

/** Returns the totals of each group that has a bet matching filter, in ascending key order. */
export function groupTotals<Key extends GroupKey>(
  database: Database,
  groupKey: Key,
  filter: BetFilter,
): Promise<GroupTotals<Key>[]> {
  const { fields, source, raceCountSql } = GROUPINGS[groupKey];
  const columnsSql = fields.map((field) => `${FIELD_SQL[field]} AS ${field}`);
  const columnNames: string[] = [...fields];
  if (raceCountSql) {
    columnsSql.push(`${raceCountSql} AS raceCount`);
    columnNames.push('raceCount');
  }
  const { sql, params } = source.buildSql(filter);
  return selectRowsAsJson(database, [...columnNames, ...TOTALS_COLUMN_NAMES], {
    sql: `SELECT ${columnsSql.join(', ')}, ${source.totalsSql} ${sql}
      GROUP BY ${fields.join(', ')} ORDER BY ${fields.join(', ')}`,
    params,
  });
}

/** Returns the totals of each race that has a bet matching filter, in date order. */
export async function listRaceTotals(database: Database, filter: BetFilter): Promise<RaceTotals[]> {
  const subtotals = buildRaceSubtotals(filter);
  // A history has up to tens of thousands of races. For that many, tuples are faster to write and
  // parse than the objects of selectRowsAsJson.
  const [row] = await selectRows<{ json: string }>(
    database,
    `SELECT json_group_array(json_array(race_key, betCount, hitCount, stakeYen, payoutYen)) AS json
     ${subtotals.sql}`,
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
