import type { SqlConnection } from '@/database/database';

export const INJECTED_FAULT_MESSAGE = 'Injected fault: disk I/O error';

export interface FaultInjector {
  /** Forwards each statement to the real connection, except the one that is set to fail. */
  connection: SqlConnection;
  /** Makes one later statement reject without running. Index 0 is the next statement. */
  failAtStatement: (statementIndex: number) => void;
  /** Makes the next statement that matches pattern reject without running. */
  failOnSql: (pattern: RegExp) => void;
  /** Runs operation, and returns the number of statements that it sent. */
  countStatements: (operation: () => Promise<unknown>) => Promise<number>;
}

export function createFaultInjector(realConnection: SqlConnection): FaultInjector {
  let statementCount = 0;
  let shouldFail: ((sql: string, statementIndex: number) => boolean) | undefined;

  function runStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    const statementIndex = statementCount++;
    if (shouldFail?.(sql, statementIndex)) {
      shouldFail = undefined;
      return Promise.reject(new Error(INJECTED_FAULT_MESSAGE));
    }
    return run();
  }

  return {
    connection: {
      execAsync: (sql) => runStatement(sql, () => realConnection.execAsync(sql)),
      runAsync: (sql, params) => runStatement(sql, () => realConnection.runAsync(sql, params)),
      getAllAsync: (sql, params) =>
        runStatement(sql, () => realConnection.getAllAsync(sql, params)),
      closeAsync: () => realConnection.closeAsync(),
    },
    failAtStatement: (statementIndex) => {
      const absoluteIndex = statementCount + statementIndex;
      shouldFail = (_sql, index) => index === absoluteIndex;
    },
    failOnSql: (pattern) => {
      shouldFail = (sql) => pattern.test(sql);
    },
    countStatements: async (operation) => {
      const initialCount = statementCount;
      await operation();
      return statementCount - initialCount;
    },
  };
}

/** Caps the file at its current size, so that SQLite itself fails with SQLITE_FULL when it grows. */
export async function simulateFullDisk(connection: SqlConnection): Promise<void> {
  // SQLite raises a limit that is too low to the current page count.
  await connection.execAsync('PRAGMA max_page_count = 1');
}

/** Returns the schema version, the schema and every row, for comparing two states of a database. */
export async function dumpDatabase(connection: SqlConnection): Promise<Record<string, unknown[]>> {
  const schema = await connection.getAllAsync<{ type: string; name: string }>(
    'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
    [],
  );
  const dump: Record<string, unknown[]> = {
    schema,
    schemaVersion: await connection.getAllAsync('PRAGMA user_version', []),
  };
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    dump[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY rowid`, []);
  }
  return dump;
}
