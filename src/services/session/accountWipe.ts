import type { AppServices, SecureStorage } from '@/services/appServices';

import { readSession, removeDeletion, removeSession } from './sessionStorage';

/** Removes the stored session if it belongs to userId. */
export async function removeAccountSession(storage: SecureStorage, userId: string): Promise<void> {
  if ((await readSession(storage))?.userId === userId) {
    await removeSession(storage);
  }
}

/**
 * Erases what this device holds of an account that the server has deleted. Its database must be
 * closed. The stored deletion is removed last, so that launch resumes an interrupted wipe.
 */
export async function wipeAccount(
  { databaseFiles, fileExchange, secureStorage }: AppServices,
  userId: string,
): Promise<'accountDeleted' | 'wipeFailed'> {
  try {
    await removeAccountSession(secureStorage, userId);
    await databaseFiles.deleteDatabase(userId);
    await fileExchange.clearCachedFiles();
    await removeDeletion(secureStorage, userId);
    return 'accountDeleted';
  } catch {
    return 'wipeFailed';
  }
}
