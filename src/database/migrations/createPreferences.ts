import type { SqlConnection } from '@/database/database';

/** Schema version 5: the account's preferences, each a JSON value. */
export function createPreferences(connection: SqlConnection): Promise<void> {
  return connection.execAsync(
    'CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  );
}
