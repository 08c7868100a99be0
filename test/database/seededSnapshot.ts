/** Migrates and seeds one database for each test file, and copies it for each test. */
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { DatabaseDependencies, SqlConnection } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';

import { openSqliteConnection } from './sqliteConnection';

let snapshotBytes: Promise<Uint8Array> | undefined;

async function runWithTemporaryFile<Result>(
  operation: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'hanasa-'));
  try {
    return await operation(path.join(directory, 'snapshot.db'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function createSnapshot(dependencies: DatabaseDependencies): Promise<Uint8Array> {
  return runWithTemporaryFile(async (filePath) => {
    const database = await openDatabase(openSqliteConnection(filePath), dependencies);
    await database.close();
    return readFileSync(filePath);
  });
}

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
export function restoreSeededSnapshot(
  connection: SqlConnection,
  dependencies: DatabaseDependencies,
): Promise<void> {
  return runWithTemporaryFile(async (filePath) => {
    snapshotBytes ??= createSnapshot(dependencies);
    writeFileSync(filePath, await snapshotBytes);
    await connection.runAsync('ATTACH ? AS snapshot', [filePath]);
    await copyAttachedSnapshot(connection);
    await connection.execAsync('DETACH snapshot');
  });
}
