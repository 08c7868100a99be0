/** Copies the database that Jest's global setup has migrated and seeded. */
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { env } from 'node:process';

import type { SqlConnection } from '@/database/database';

/** Copies the database attached as `snapshot`. node-sqlite3-wasm lacks SQLite's backup API. */
async function copyAttachedSnapshot(connection: SqlConnection): Promise<void> {
  const schemaObjects = await connection.getAllAsync<{ type: string; name: string; sql: string }>(
    "SELECT type, name, sql FROM snapshot.sqlite_schema WHERE name NOT LIKE 'sqlite%'",
    [],
  );
  const [version] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA snapshot.user_version',
    [],
  );
  const statements = [
    // With foreign keys off, SQLite copies records and index entries without decoding them.
    'PRAGMA foreign_keys = OFF',
    `PRAGMA user_version = ${version?.user_version}`,
    ...schemaObjects.filter(({ type }) => type !== 'trigger').map(({ sql }) => sql),
    ...schemaObjects
      .filter(({ type }) => type === 'table')
      .map(({ name }) => `INSERT INTO main.${name} SELECT * FROM snapshot.${name}`),
    ...schemaObjects.filter(({ type }) => type === 'trigger').map(({ sql }) => sql),
  ];
  await connection.execAsync(statements.join(';'));
}

/** Fills the empty database of connection as a first launch would. */
export async function restoreSeededSnapshot(connection: SqlConnection): Promise<void> {
  const { SEEDED_SNAPSHOT_PATH }: NodeJS.Dict<string> = env;
  if (!SEEDED_SNAPSHOT_PATH) {
    throw new Error('SEEDED_SNAPSHOT_PATH is unset: outside Jest, pass a connection of your own');
  }
  // node-sqlite3-wasm locks a file even to read it, so workers cannot attach the same one.
  const directory = mkdtempSync(path.join(tmpdir(), 'hanasa-'));
  try {
    const filePath = path.join(directory, 'snapshot.db');
    copyFileSync(SEEDED_SNAPSHOT_PATH, filePath);
    await connection.runAsync('ATTACH ? AS snapshot', [filePath]);
    await copyAttachedSnapshot(connection);
    await connection.execAsync('DETACH snapshot');
  } finally {
    rmSync(directory, { recursive: true });
  }
}
