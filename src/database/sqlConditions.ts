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

/** Turns a condition on `races` into one on `bets`, which needs no join. */
export function buildRaceCondition({ sql, params }: SqlFragment): SqlFragment {
  return { sql: `bets.race_key IN (SELECT race_key FROM races WHERE ${sql})`, params };
}
