import { dismissBackupReminder } from '@/database/backupReminder';
import { setBudgetLimit } from '@/database/budget';
import type { Database } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import type { DeviceServices } from '@/deviceServices';
import { getDateInJapan } from '@/domain/dates';
import type { DatabaseFiles } from '@/services/appServices';

import { deriveUserId } from './authServer/userId';
import { getDevControls } from './controls';
import { DEMO_BUDGET_YEN, generateDemoHistory } from './sampleHistory/demoHistory';
import { generateSampleHistory, insertSampleHistory } from './sampleHistory/sampleHistory';

const STORAGE_KEY = 'dev.demoCredentialId';
const CREDENTIAL_ID_PREFIX = 'demo-';

export function isDemoCredentialId(credentialId: string): boolean {
  return credentialId.startsWith(CREDENTIAL_ID_PREFIX);
}

/** Returns the demo account's credential id on this device, creating it on first use. */
export async function getDemoCredentialId({
  secureStorage,
  createUuid,
}: Pick<DeviceServices, 'secureStorage' | 'createUuid'>): Promise<string> {
  const credentialId =
    (await secureStorage.getItem(STORAGE_KEY)) ?? CREDENTIAL_ID_PREFIX + createUuid();
  await secureStorage.setItem(STORAGE_KEY, credentialId);
  return credentialId;
}

async function fillDemoDatabase(database: Database): Promise<void> {
  const { history } = getDevControls();
  const today = getDateInJapan(database.getTimeMs());
  if (history) {
    const sampleHistory =
      'bets' in history ? history : generateSampleHistory({ ...history, today });
    await insertSampleHistory(database, sampleHistory);
    return;
  }
  await insertSampleHistory(database, generateDemoHistory(today));
  await setBudgetLimit(database, DEMO_BUDGET_YEN);
  await dismissBackupReminder(database);
}

async function createDemoDatabase(
  { databaseFiles, clock, createUuid }: DeviceServices,
  userId: string,
): Promise<void> {
  const database = await openDatabase(await databaseFiles.openConnection(userId), {
    createUuid,
    ...clock,
  });
  try {
    await fillDemoDatabase(database);
  } finally {
    await database.close();
  }
}

/** Wraps services.databaseFiles so that the demo account's database starts with sample bets. */
export function createDemoDatabaseFiles(services: DeviceServices): DatabaseFiles {
  const { databaseFiles, secureStorage } = services;

  async function isDemoUserId(userId: string): Promise<boolean> {
    return userId === deriveUserId(await getDemoCredentialId(services));
  }

  return {
    ...databaseFiles,

    async openConnection(userId) {
      const hasDatabase = (await databaseFiles.listUserIds()).includes(userId);
      if (!hasDatabase && (await isDemoUserId(userId))) {
        await createDemoDatabase(services, userId);
      }
      return databaseFiles.openConnection(userId);
    },

    async deleteDatabase(userId) {
      await databaseFiles.deleteDatabase(userId);
      // The server rejects a deleted account's passkey, so the next demo account needs a new one.
      if (await isDemoUserId(userId)) {
        await secureStorage.deleteItem(STORAGE_KEY);
      }
    },
  };
}
