import type { AppServices } from '@/services/appServices';

import { removeAccountSession, removePendingWipe } from './sessionStorage';

/**
 * Erases what this device holds of an account that the server has deleted. Its database must be
 * closed. The pending wipe is removed last, so that launch resumes an interrupted wipe.
 */
export async function wipeAccount(
  { databaseFiles, fileExchange, secureStorage }: AppServices,
  userId: string,
): Promise<'accountDeleted' | 'wipeFailed'> {
  try {
    await removeAccountSession(secureStorage, userId);
    await databaseFiles.deleteDatabase(userId);
    await fileExchange.clearCachedFiles();
    await removePendingWipe(secureStorage, userId);
    return 'accountDeleted';
  } catch {
    return 'wipeFailed';
  }
}
