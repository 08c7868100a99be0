import type { Database } from './database';
import { selectRows } from './selectRows';

/** Returns when an export was last started, or null when none was. */
export async function getLastExportTimeMs(database: Database): Promise<number | null> {
  const [row] = await selectRows<{ startedAtMs: number }>(
    database,
    'SELECT started_at AS startedAtMs FROM last_export',
    [],
  );
  return row?.startedAtMs ?? null;
}

/** Stores the current time. The share sheet does not report whether the export was completed. */
export async function recordExportStart(database: Database): Promise<void> {
  await database.runTransaction((connection) =>
    connection.runAsync('INSERT OR REPLACE INTO last_export (id, started_at) VALUES (1, ?)', [
      database.getTimeMs(),
    ]),
  );
}
