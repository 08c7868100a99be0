import type { BetFilter, BetResult } from '@/domain/bet';
import { RACECOURSES } from '@/domain/masterData';
import type { Organiser } from '@/domain/race';
import { parseSearchText } from '@/domain/search';

import { DISTANCE_CATEGORY_SQL } from './raceRows';
import { buildSearchCondition } from './searchSql';
import {
  buildDateCondition,
  buildRaceCondition,
  createCondition,
  joinConditions,
  type SqlFragment,
} from './sqlConditions';

function listCourseIdsSql(organiser: Organiser): string {
  return RACECOURSES.filter((course) => course.organiser === organiser)
    .map((course) => `'${course.id}'`)
    .join(', ');
}

/** The expression on `bets` that each field of a BetFilter compares. Groupings use them too. */
export const BET_FIELD_SQL = {
  weekday: `CAST(strftime('%w', bets.race_date) AS INTEGER)`,
  betType: 'bets.bet_type',
  method: 'bets.selection_method',
};

/** Like BET_FIELD_SQL, for the expressions on `races`. */
export const RACE_FIELD_SQL = {
  courseId: 'races.course_id',
  organiser: `CASE
    WHEN races.course_id IN (${listCourseIdsSql('central')}) THEN 'central'
    WHEN races.course_id IN (${listCourseIdsSql('local')}) THEN 'local'
  END`,
  raceNumber: 'races.race_number',
  raceClass: 'coalesce(races.grade, races.race_class)',
  surface: 'races.surface',
  distanceCategory: DISTANCE_CATEGORY_SQL,
};

/** The condition for `pending` repeats that of the partial index bets_pending. */
const RESULT_CONDITION_SQL: Record<BetResult, string> = {
  hit: 'bets.payout_yen > 0',
  lost: 'bets.stake_yen > 0 AND bets.payout_yen = 0 AND NOT bets.is_pending',
  pending: 'bets.is_pending = 1',
  refunded: 'bets.stake_yen = 0',
};

type ComparedField = keyof typeof BET_FIELD_SQL | keyof typeof RACE_FIELD_SQL;

function buildComparisons(fieldSql: Record<string, string>, filter: BetFilter): SqlFragment[] {
  return Object.entries(fieldSql).flatMap(([field, sql]) => {
    const value = filter[field as ComparedField];
    return value === undefined ? [] : createCondition(`${sql} IS ?`, value);
  });
}

/**
 * Returns the WHERE condition for the bets that match filter and are not deleted.
 * The statement needs `bets` in its FROM clause, and need not join `races`.
 */
export function buildFilterSql(filter: BetFilter): SqlFragment {
  const { dateRange, result, raceId, searchText = '', raceStakeRange } = filter;
  const raceComparisons = buildComparisons(RACE_FIELD_SQL, filter);
  const conditions = [
    createCondition('bets.deleted_at IS NULL'),
    ...buildComparisons(BET_FIELD_SQL, filter),
  ];

  if (dateRange) {
    conditions.push(buildDateCondition('bets.race_date', dateRange));
  }
  if (result) {
    conditions.push(createCondition(RESULT_CONDITION_SQL[result]));
  }
  if (raceId) {
    const raceKeySql = 'SELECT date, race_key FROM races WHERE id = ?';
    conditions.push(createCondition(`(bets.race_date, bets.race_key) = (${raceKeySql})`, raceId));
  }
  if (raceComparisons.length > 0) {
    conditions.push(buildRaceCondition(joinConditions('AND', raceComparisons), dateRange));
  }
  conditions.push(
    ...parseSearchText(searchText).map((term) => buildSearchCondition(term, dateRange)),
  );
  if (raceStakeRange) {
    const { minYen, maxYen = Number.MAX_SAFE_INTEGER } = raceStakeRange;
    const { sql, params } = joinConditions('AND', conditions);
    const raceKeysSql = `SELECT race_key FROM bets WHERE ${sql}
      GROUP BY race_date, race_key HAVING sum(stake_yen) BETWEEN ? AND ?`;
    // buildRaceCondition explains the unary `+`.
    conditions.push(
      createCondition(`+bets.race_key IN (${raceKeysSql})`, ...params, minYen, maxYen),
    );
  }
  return joinConditions('AND', conditions);
}

/** Like buildFilterSql, without the fully refunded bets, which count in no figure. */
export function buildCountedBetsSql(filter: BetFilter): SqlFragment {
  const { sql, params } = buildFilterSql(filter);
  return { sql: `${sql} AND bets.stake_yen > 0`, params };
}

/**
 * Like buildCountedBetsSql, for a statement that visits each race and then its bets. The race fields
 * are compared on `races`: as a subquery, SQLite would seek every matching race again for each race.
 */
export function buildJoinedBetsSql(filter: BetFilter): SqlFragment {
  const betFields = Object.entries(filter).filter(([field]) => !(field in RACE_FIELD_SQL));
  return joinConditions('AND', [
    ...(filter.dateRange ? [buildDateCondition('races.date', filter.dateRange)] : []),
    ...buildComparisons(RACE_FIELD_SQL, filter),
    buildCountedBetsSql(Object.fromEntries(betFields)),
  ]);
}
