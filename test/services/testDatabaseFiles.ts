import type { DatabaseFiles } from '@/services/appServices';
import { createFaultInjector, type FaultInjector } from '@test/database/faultInjection';
import { openSeededConnection } from '@test/database/seededSnapshot';
import { openSqliteConnection } from '@test/database/sqliteConnection';

export interface TestDatabaseFiles extends DatabaseFiles {
  /** Returns the injector in front of the database of userId, creating the database if needed. */
  getFaultInjector: (userId: string) => FaultInjector;
  /** Gives userId the database that a first launch leaves, unless it has one. */
  addSeededDatabase: (userId: string) => void;
}

/** SQLite databases that outlive their connections, as a phone's files do. */
export function createTestDatabaseFiles(): TestDatabaseFiles {
  const injectorsByUserId = new Map<string, FaultInjector>();

  function getFaultInjector(userId: string): FaultInjector {
    const injector = injectorsByUserId.get(userId) ?? createFaultInjector(openSqliteConnection());
    injectorsByUserId.set(userId, injector);
    return injector;
  }

  return {
    getFaultInjector,
    addSeededDatabase: (userId) => {
      if (!injectorsByUserId.has(userId)) {
        injectorsByUserId.set(userId, createFaultInjector(openSeededConnection()));
      }
    },
    openConnection: (userId) =>
      Promise.resolve({
        ...getFaultInjector(userId).connection,
        closeAsync: () => Promise.resolve(),
      }),
    deleteDatabase: async (userId) => {
      await injectorsByUserId.get(userId)?.connection.closeAsync();
      injectorsByUserId.delete(userId);
    },
    listUserIds: () => Promise.resolve([...injectorsByUserId.keys()]),
  };
}
