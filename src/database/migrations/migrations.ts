import type { SqlConnection } from '@/database/database';

import { createAnalysisIndexes } from './createAnalysisIndexes';
import { createPreferences } from './createPreferences';
import { createInitialSchema } from './initialSchema';
import { rebuildBets } from './rebuildBets';
import { rebuildRaces } from './rebuildRaces';
import { refoldText } from './refoldText';

export type Migration = (connection: SqlConnection) => Promise<void>;

/** Element N upgrades schema version N to N + 1. Never edit a released migration: append one. */
export const MIGRATIONS: readonly Migration[] = [
  createInitialSchema,
  refoldText,
  rebuildRaces,
  rebuildBets,
  createPreferences,
  createAnalysisIndexes,
];

/** The file was written by a later release of the app. */
export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';

  constructor(schemaVersion: number, latestSchemaVersion: number) {
    super(`Unsupported schemaVersion ${schemaVersion}: expected at most ${latestSchemaVersion}`);
  }
}

/**
 * Applies the pending migrations, and returns true when there were any. Call it in a transaction,
 * which also covers `user_version`, and with foreign keys off, as rebuilding a table requires:
 * https://www.sqlite.org/lang_altertable.html#otheralter
 */
export async function migrateSchema(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<boolean> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  if (schemaVersion === migrations.length) {
    return false;
  }
  for (const applyMigration of migrations.slice(schemaVersion)) {
    await applyMigration(connection);
  }
  await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  return true;
}
