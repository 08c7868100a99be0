import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/services/appServices';

const FILE_NAME_PATTERN = /^hanasa-(.+)\.db$/;

export function getDatabaseFileName(userId: string): string {
  return `hanasa-${userId}.db`;
}

/** Returns expo-sqlite's default directory, which the Android backup rules also name. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

export const nativeDatabaseFiles: DatabaseFiles = {
  // By default, connections to one file share a native object, and so share their transactions.
  openConnection: (userId) =>
    openDatabaseAsync(getDatabaseFileName(userId), { useNewConnection: true }),

  async deleteDatabase(userId) {
    const fileName = getDatabaseFileName(userId);
    // deleteDatabaseAsync rejects for a missing file.
    if (new File(getDatabaseDirectory(), fileName).exists) {
      await deleteDatabaseAsync(fileName);
    }
    // A crash during a write leaves a rollback journal, which holds copies of database pages.
    const journalFile = new File(getDatabaseDirectory(), `${fileName}-journal`);
    if (journalFile.exists) {
      journalFile.delete();
    }
  },

  async listUserIds() {
    const directory = getDatabaseDirectory();
    const entries = directory.exists ? directory.list() : [];
    return entries.flatMap(({ name }) => FILE_NAME_PATTERN.exec(name)?.[1] ?? []);
  },
};
