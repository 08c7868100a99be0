import type { Database, DatabaseDependencies, SqlConnection } from './database';
import { openDatabase } from './openDatabase';

export interface AccountDatabases {
  /** Opens the database of userId, after its previous connection has closed. */
  open: (userId: string) => Promise<Database>;
  /** Closes the database of userId, after its queued operations. Does nothing if it is not open. */
  close: (userId: string) => Promise<void>;
}

/** Keeps at most one connection to each file, even when a write outlasts its session. */
export function createAccountDatabases(
  openConnection: (userId: string) => Promise<SqlConnection>,
  dependencies: DatabaseDependencies,
): AccountDatabases {
  const databasesByUserId = new Map<string, Promise<Database>>();

  async function closeAccountDatabase(userId: string): Promise<void> {
    // A database that failed to open has closed its connection already.
    const database = await databasesByUserId.get(userId)?.catch(() => undefined);
    await database?.close();
  }

  function openAccountDatabase(userId: string): Promise<Database> {
    const database = closeAccountDatabase(userId)
      .then(() => openConnection(userId))
      .then((connection) => openDatabase(connection, dependencies));
    databasesByUserId.set(userId, database);
    return database;
  }

  return { open: openAccountDatabase, close: closeAccountDatabase };
}
