import type { BetFilter, BetResult } from '@/domain/bet';
import { RACECOURSES } from '@/domain/masterData';
import type { Organiser } from '@/domain/race';
import { foldText } from '@/domain/textFolding';

import type { SqlValue } from './database';
import { DISTANCE_CATEGORY_SQL } from './raceRows';

export interface SqlFragment {
  sql: string;
  params: SqlValue[];
}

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
  pending: 'bets.is_pending',
  refunded: 'bets.stake_yen = 0',
};

type ComparedField = keyof typeof BET_FIELD_SQL | keyof typeof RACE_FIELD_SQL;

function joinConditions(conditions: SqlFragment[]): SqlFragment {
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND '),
    params: conditions.flatMap(({ params }) => params),
  };
}

function buildComparisons(fieldSql: Record<string, string>, filter: BetFilter): SqlFragment[] {
  return Object.entries(fieldSql).flatMap(([field, sql]) => {
    const value = filter[field as ComparedField];
    return value === undefined ? [] : { sql: `${sql} IS ?`, params: [value] };
  });
}

function buildRaceCondition({ sql, params }: SqlFragment): SqlFragment {
  return { sql: `bets.race_key IN (SELECT race_key FROM races WHERE ${sql})`, params };
}

/**
 * Returns the WHERE condition for the bets that match filter and are not deleted.
 * The statement needs `bets` in its FROM clause, and need not join `races`.
 */
export function buildFilterSql({ raceStakeRange, ...filter }: BetFilter): SqlFragment {
  const { dateRange, result, raceId } = filter;
  const searchText = foldText(filter.searchText ?? '').trim();
  const raceComparisons = buildComparisons(RACE_FIELD_SQL, filter);
  const conditions: SqlFragment[] = [
    { sql: 'bets.deleted_at IS NULL', params: [] },
    ...buildComparisons(BET_FIELD_SQL, filter),
  ];

  if (dateRange) {
    conditions.push({
      sql: 'bets.race_date BETWEEN ? AND ?',
      params: [dateRange.startDate, dateRange.endDate],
    });
  }
  if (result) {
    conditions.push({ sql: RESULT_CONDITION_SQL[result], params: [] });
  }
  if (raceId) {
    conditions.push({
      sql: '(bets.race_date, bets.race_key) = (SELECT date, race_key FROM races WHERE id = ?)',
      params: [raceId],
    });
  }
  if (raceComparisons.length > 0) {
    conditions.push(buildRaceCondition(joinConditions(raceComparisons)));
  }
  if (searchText) {
    // Unlike LIKE, instr gives `%` and `_` no special meaning.
    const name = buildRaceCondition({ sql: 'instr(folded_names, ?)', params: [] });
    conditions.push({
      sql: `(instr(bets.folded_note, ?) OR ${name.sql})`,
      params: [searchText, searchText],
    });
  }
  if (raceStakeRange) {
    const { minYen, maxYen = Number.MAX_SAFE_INTEGER } = raceStakeRange;
    const { sql, params } = joinConditions(conditions);
    conditions.push({
      sql: `bets.race_key IN (
        SELECT race_key FROM bets WHERE ${sql}
        GROUP BY race_date, race_key HAVING sum(stake_yen) BETWEEN ? AND ?
      )`,
      params: [...params, minYen, maxYen],
    });
  }
  return joinConditions(conditions);
}

/** Like buildFilterSql, without the fully refunded bets, which count in no figure. */
export function buildCountedBetsSql(filter: BetFilter): SqlFragment {
  const { sql, params } = buildFilterSql(filter);
  return { sql: `${sql} AND bets.stake_yen > 0`, params };
}
