import type { SqlConnection } from './database';
import { INITIAL_SCHEMA_STATEMENTS } from './initialSchema';

/** SQL statements, in execution order. */
type Migration = readonly string[];

/** Element N upgrades schema version N to N + 1. Never edit a released migration: append one. */
export const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA_STATEMENTS];

/** The file was written by a later release of the app. */
export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';

  constructor(schemaVersion: number, latestSchemaVersion: number) {
    super(`Unsupported schemaVersion ${schemaVersion}: expected at most ${latestSchemaVersion}`);
  }
}

/** Applies the pending migrations. Call it in a transaction, which also covers `user_version`. */
export async function migrateSchema(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  if (schemaVersion === migrations.length) {
    return;
  }
  for (const statement of migrations.slice(schemaVersion).flat()) {
    await connection.execAsync(statement);
  }
  await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
}
