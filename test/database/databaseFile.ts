import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Database } from '@/database/database';

import { openSqliteConnection } from './sqliteConnection';
import { createTestDatabase } from './testDatabase';

export interface DatabaseFile {
  filePath: string;
  /** Opens the file as a launch of the app does, runs operation, and closes the file. */
  runSession: <Result>(operation: (database: Database) => Promise<Result>) => Promise<Result>;
  /** Runs sql on the file directly, with no migration, seeding or purge. */
  executeSql: (sql: string) => Promise<void>;
  calculateChecksum: () => string;
  remove: () => void;
}

/** Reserves the path of a database file in a new temporary directory. */
export function createDatabaseFile(): DatabaseFile {
  const directory = mkdtempSync(path.join(tmpdir(), 'hanasa-'));
  const filePath = path.join(directory, 'account.db');
  return {
    filePath,
    runSession: async (operation) => {
      const database = await createTestDatabase({ connection: openSqliteConnection(filePath) });
      return operation(database).finally(database.close);
    },
    executeSql: async (sql) => {
      const connection = openSqliteConnection(filePath);
      await connection.execAsync(sql);
      await connection.closeAsync();
    },
    calculateChecksum: () => createHash('sha256').update(readFileSync(filePath)).digest('hex'),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
