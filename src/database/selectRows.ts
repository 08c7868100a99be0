import type { Database, SqlValue } from './database';
import type { SqlFragment } from './sqlConditions';

/** Runs one SELECT statement in the queue of database. */
export function selectRows<Row>(
  database: Database,
  sql: string,
  params: SqlValue[],
): Promise<Row[]> {
  return database.runQuery((connection) => connection.getAllAsync<Row>(sql, params));
}

/**
 * Like selectRows, for the columnNames of a result that can have thousands of rows. One JSON text
 * crosses from SQLite to JavaScript faster than that many rows.
 */
export async function selectRowsAsJson<Row>(
  database: Database,
  columnNames: readonly string[],
  { sql, params }: SqlFragment,
): Promise<Row[]> {
  const entriesSql = columnNames.map((name) => `'${name}', ${name}`).join(', ');
  const [row] = await selectRows<{ json: string }>(
    database,
    `SELECT json_group_array(json_object(${entriesSql})) AS json FROM (${sql})`,
    params,
  );
  return JSON.parse(row?.json ?? '[]') as Row[];
}
