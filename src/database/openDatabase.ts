import { listMasterRaces, MASTER_DATA_VERSION } from '@/domain/masterData';

import type { Database, DatabaseDependencies, SqlConnection } from './database';
import { isMasterDataOlderThan, seedMasterData } from './masterDataSeeding';
import { migrateSchema, MIGRATIONS } from './migrations/migrations';
import { createQueuedDatabase } from './queuedDatabase';

// The journal mode stays at its default, because deleting a database leaves WAL files behind.
// A negative cache_size is in KiB. Foreign keys are off until the launch's transaction commits,
// because a migration may rebuild a table, and the setting cannot change inside a transaction.
const CONNECTION_PRAGMAS_SQL = `
  PRAGMA foreign_keys = OFF;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY;
`;

/** Removes soft-deleted bets, and custom races with no bets. */
async function purgeUnusedRows(connection: SqlConnection): Promise<void> {
  await connection.execAsync('DELETE FROM bets WHERE deleted_at IS NOT NULL');
  await connection.execAsync(
    `DELETE FROM races WHERE source = 'custom' AND NOT EXISTS (
       SELECT 1 FROM bets WHERE bets.race_date = races.date AND bets.race_key = races.race_key
     )`,
  );
}

async function checkForeignKeys(connection: SqlConnection): Promise<void> {
  const violations = await connection.getAllAsync('PRAGMA foreign_key_check', []);
  if (violations.length > 0) {
    throw new Error(`foreign_key_check found ${violations.length} violations: expected 0`);
  }
}

/**
 * Migrates, seeds and purges the database in one transaction. On failure it closes connection,
 * leaves the file unchanged and rejects: with NewerSchemaError when a later release wrote the file.
 */
export async function openDatabase(
  connection: SqlConnection,
  dependencies: DatabaseDependencies,
): Promise<Database> {
  const database = createQueuedDatabase(connection, dependencies);
  try {
    await connection.execAsync(CONNECTION_PRAGMAS_SQL);
    await database.runTransaction(async () => {
      const isMigrated = await migrateSchema(connection, MIGRATIONS);
      const needsSeeding = await isMasterDataOlderThan(connection, MASTER_DATA_VERSION);
      if (needsSeeding) {
        const masterData = { version: MASTER_DATA_VERSION, races: listMasterRaces() };
        await seedMasterData(connection, masterData, database.getTimeMs());
      }
      await purgeUnusedRows(connection);
      if (isMigrated || needsSeeding) {
        await checkForeignKeys(connection);
      }
    });
    await connection.execAsync('PRAGMA foreign_keys = ON');
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
