import type { Database, SqlConnection } from './database';

function createTriggerSql(tableName: string, event: string): string {
  return `
    CREATE TEMP TRIGGER IF NOT EXISTS count_${tableName}_${event} AFTER ${event} ON main.${tableName}
    BEGIN UPDATE record_revision SET revision = revision + 1; END;`;
}

// Temporary objects belong to the connection: they are not in the file, and end with the launch.
const START_COUNTING_SQL = `
  CREATE TEMP TABLE IF NOT EXISTS record_revision AS SELECT 0 AS revision;
  ${['bets', 'races']
    .flatMap((tableName) =>
      ['insert', 'update', 'delete'].map((event) => createTriggerSql(tableName, event)),
    )
    .join('')}`;

/** A bet or a race changed after the revision on which an operation depends. */
export class StaleRevisionError extends Error {
  override name = 'StaleRevisionError';

  constructor(revision: number, expectedRevision: number) {
    super(`The records are at revision ${revision}: expected ${expectedRevision}`);
  }
}

/** Requires an earlier call of getRecordRevision on the same database. */
export async function selectRevision(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ revision: number }>(
    'SELECT revision FROM record_revision',
    [],
  );
  return row?.revision ?? 0;
}

/** Returns a number that increases with every later change to a bet or a race, and with no other. */
export function getRecordRevision(database: Database): Promise<number> {
  return database.runQuery(async (connection) => {
    await connection.execAsync(START_COUNTING_SQL);
    return selectRevision(connection);
  });
}

export async function checkRevision(
  connection: SqlConnection,
  expectedRevision: number,
): Promise<void> {
  const revision = await selectRevision(connection);
  if (revision !== expectedRevision) {
    throw new StaleRevisionError(revision, expectedRevision);
  }
}
