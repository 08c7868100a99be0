import type { Database } from './database';
import { selectRows } from './selectRows';

/** Returns the value that writePreference stored under key, or null when there is none. */
export async function readPreference<Value>(
  database: Database,
  key: string,
): Promise<Value | null> {
  const [row] = await selectRows<{ value: string }>(
    database,
    'SELECT value FROM preferences WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** Stores value as JSON. A released key and the shape of its value are part of the schema. */
export async function writePreference(
  database: Database,
  key: string,
  value: unknown,
): Promise<void> {
  await database.runTransaction((connection) =>
    connection.runAsync('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]),
  );
}
