import type { DateRange } from '@/domain/dates';

import type { SqlValue } from './database';

export interface SqlFragment {
  sql: string;
  params: SqlValue[];
}

export function createCondition(sql: string, ...params: SqlValue[]): SqlFragment {
  return { sql, params };
}

/** conditions must not be empty. */
export function joinConditions(operator: 'AND' | 'OR', conditions: SqlFragment[]): SqlFragment {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    params: conditions.flatMap(({ params }) => params),
  };
}

export function buildDateCondition(columnSql: string, dateRange: DateRange): SqlFragment {
  return createCondition(`${columnSql} BETWEEN ? AND ?`, dateRange.startDate, dateRange.endDate);
}

/**
 * Turns a condition on `races` into one on `bets`, which needs no join. dateRange is that of the
 * bets, and limits the scan of `races`. The unary `+` keeps the list from serving as an index key:
 * in a join with `races`, SQLite would seek the whole list again for each race.
 */
export function buildRaceCondition(
  condition: SqlFragment,
  dateRange: DateRange | undefined,
): SqlFragment {
  const { sql, params } = dateRange
    ? joinConditions('AND', [buildDateCondition('races.date', dateRange), condition])
    : condition;
  return { sql: `+bets.race_key IN (SELECT race_key FROM races WHERE ${sql})`, params };
}
