import type { BetFilter } from '@/domain/bet';
import { foldText } from '@/domain/textFolding';

import type { SqlValue } from './database';
import { DISTANCE_CATEGORY_SQL } from './raceRows';

export interface SqlFragment {
  sql: string;
  params: SqlValue[];
}

const RACE_STAKE_SQL = `(
  SELECT sum(race_bets.stake_yen) FROM bets AS race_bets
  WHERE race_bets.race_date = bets.race_date AND race_bets.race_key = bets.race_key
    AND race_bets.deleted_at IS NULL
)`;

function buildRaceConditionSql(conditionSql: string): string {
  return `bets.race_key IN (SELECT race_key FROM races WHERE ${conditionSql})`;
}

/**
 * Returns the WHERE condition for the bets that match filter and are not deleted.
 * The statement needs `bets` in its FROM clause, and need not join `races`.
 */
export function buildFilterSql(filter: BetFilter): SqlFragment {
  const { dateRange, betType, raceId, courseId, surface, distanceCategory, raceStakeRange } =
    filter;
  const searchText = foldText(filter.searchText ?? '').trim();
  const conditions = ['bets.deleted_at IS NULL'];
  const params: SqlValue[] = [];

  function addCondition(sql: string, ...values: SqlValue[]): void {
    conditions.push(sql);
    params.push(...values);
  }

  if (dateRange) {
    addCondition('bets.race_date BETWEEN ? AND ?', dateRange.startDate, dateRange.endDate);
  }
  if (betType) {
    addCondition('bets.bet_type = ?', betType);
  }
  if (raceId) {
    addCondition(
      '(bets.race_date, bets.race_key) = (SELECT date, race_key FROM races WHERE id = ?)',
      raceId,
    );
  }
  if (courseId) {
    addCondition(buildRaceConditionSql('course_id = ?'), courseId);
  }
  if (surface) {
    addCondition(buildRaceConditionSql('surface = ?'), surface);
  }
  if (distanceCategory) {
    addCondition(buildRaceConditionSql(`${DISTANCE_CATEGORY_SQL} = ?`), distanceCategory);
  }
  if (raceStakeRange) {
    const { minYen, maxYen = Number.MAX_SAFE_INTEGER } = raceStakeRange;
    addCondition(`${RACE_STAKE_SQL} BETWEEN ? AND ?`, minYen, maxYen);
  }
  if (searchText) {
    // Unlike LIKE, instr gives `%` and `_` no special meaning.
    const nameConditionSql = buildRaceConditionSql('instr(folded_names, ?)');
    addCondition(`(instr(bets.folded_note, ?) OR ${nameConditionSql})`, searchText, searchText);
  }
  return { sql: conditions.join(' AND '), params };
}

/** Like buildFilterSql, without the fully refunded bets, which count in no figure. */
export function buildCountedBetsSql(filter: BetFilter): SqlFragment {
  const { sql, params } = buildFilterSql(filter);
  return { sql: `${sql} AND bets.stake_yen > 0`, params };
}
