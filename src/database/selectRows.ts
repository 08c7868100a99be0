import type { Database, SqlValue } from './database';

/** Runs one SELECT statement in the queue of database. */
export function selectRows<Row>(
  database: Database,
  sql: string,
  params: SqlValue[],
): Promise<Row[]> {
  return database.runQuery((connection) => connection.getAllAsync<Row>(sql, params));
}
