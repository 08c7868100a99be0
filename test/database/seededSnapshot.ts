/** Copies of the database that Jest's global setup has migrated and seeded. */
import { randomUUID } from 'node:crypto';
import { copyFileSync, rmSync } from 'node:fs';
import { env } from 'node:process';

import { Database as SqliteDatabase } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/database/database';

import { createSqlConnection } from './sqliteConnection';

// A copy has one connection and need not survive a crash, so SQLite can skip locks and syncs.
const COPY_PRAGMAS_SQL = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = MEMORY;
  PRAGMA synchronous = OFF;
`;

const copiesByPath = new Map<string, SqliteDatabase>();

/** Opens a database in the state that a first launch leaves, faster than a launch creates it. */
export function openSeededConnection(): SqlConnection {
  const { SEEDED_SNAPSHOT_PATH }: NodeJS.Dict<string> = env;
  if (!SEEDED_SNAPSHOT_PATH) {
    throw new Error('SEEDED_SNAPSHOT_PATH is unset: outside Jest, use openSqliteConnection');
  }
  const filePath = `${SEEDED_SNAPSHOT_PATH}.${randomUUID()}`;
  copyFileSync(SEEDED_SNAPSHOT_PATH, filePath);
  const sqlite = new SqliteDatabase(filePath);
  sqlite.exec(COPY_PRAGMAS_SQL);
  copiesByPath.set(filePath, sqlite);
  return createSqlConnection(sqlite);
}

export function removeSeededCopies(): void {
  for (const [filePath, sqlite] of copiesByPath) {
    if (sqlite.isOpen) {
      sqlite.close();
    }
    rmSync(filePath);
  }
}
