import { Database as SqliteDatabase } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/database/database';

/** Turns the result or exception of a synchronous call into a promise, as expo-sqlite returns. */
function callAsync<Result>(call: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(call()));
}

export function createSqlConnection(sqlite: SqliteDatabase): SqlConnection {
  return {
    execAsync: (sql) => callAsync(() => sqlite.exec(sql)),
    runAsync: (sql, params) => callAsync(() => sqlite.run(sql, params)),
    getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
      callAsync(() => sqlite.all(sql, params) as Row[]),
    closeAsync: () => callAsync(() => sqlite.close()),
  };
}

/** Opens real SQLite in Node: the file at filePath, or an in-memory database without one. */
export function openSqliteConnection(filePath?: string): SqlConnection {
  return createSqlConnection(new SqliteDatabase(filePath));
}
