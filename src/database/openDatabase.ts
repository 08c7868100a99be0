import { listMasterRaces, MASTER_DATA_VERSION } from '@/domain/masterData';

import type { Database, DatabaseDependencies, SqlConnection } from './database';
import { isMasterDataOlderThan, seedMasterData } from './masterDataSeeding';
import { migrateSchema, MIGRATIONS } from './migrations';
import { createQueuedDatabase } from './queuedDatabase';

// The journal mode stays at its default, because deleting a database leaves WAL files behind.
// A negative cache_size is in KiB.
const CONNECTION_PRAGMAS_SQL = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY;
`;

/** Removes deleted bets, whose Undo ended with the last launch, and custom races with no bets. */
async function purgeUnusedRows(connection: SqlConnection): Promise<void> {
  await connection.execAsync('DELETE FROM bets WHERE deleted_at IS NOT NULL');
  await connection.execAsync(
    `DELETE FROM races WHERE source = 'custom' AND NOT EXISTS (
       SELECT 1 FROM bets WHERE bets.race_date = races.date AND bets.race_key = races.race_key
     )`,
  );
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
      await migrateSchema(connection, MIGRATIONS);
      if (await isMasterDataOlderThan(connection, MASTER_DATA_VERSION)) {
        const masterData = { version: MASTER_DATA_VERSION, races: listMasterRaces() };
        await seedMasterData(connection, masterData, database.getTimeMs());
      }
      await purgeUnusedRows(connection);
    });
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
