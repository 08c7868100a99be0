import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/services/appServices';
import { getDatabaseFileName, nativeDatabaseFiles } from '@/services/native/databaseFiles';

const USER_IDS_KEY = 'dev.databaseUserIds';

/** In a browser, expo-sqlite has six file handles, and a transaction needs up to two for journals. */
const MAX_DATABASE_COUNT = 4;

/** Returns the user ids, the most recently opened first. */
function readUserIds(): string[] {
  return JSON.parse(localStorage.getItem(USER_IDS_KEY) ?? '[]') as string[];
}

function writeUserIds(userIds: string[]): void {
  localStorage.setItem(USER_IDS_KEY, JSON.stringify(userIds));
}

async function deleteDatabase(userId: string): Promise<void> {
  await deleteDatabaseAsync(getDatabaseFileName(userId));
  writeUserIds(readUserIds().filter((storedUserId) => storedUserId !== userId));
}

/** Real expo-sqlite. A browser cannot list its files, so localStorage holds the index. */
export const browserDatabaseFiles: DatabaseFiles = {
  async openConnection(userId) {
    writeUserIds([...new Set([userId, ...readUserIds()])]);
    for (const evictedUserId of readUserIds().slice(MAX_DATABASE_COUNT)) {
      console.info(`Deleting the database of ${evictedUserId}: the limit is ${MAX_DATABASE_COUNT}`);
      await deleteDatabase(evictedUserId);
    }
    return nativeDatabaseFiles.openConnection(userId);
  },
  deleteDatabase,
  listUserIds: async () => readUserIds(),
};
