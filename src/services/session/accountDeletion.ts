import { AuthApiError } from '@/services/authApi';

import { removeAccountSession, wipeAccount } from './accountWipe';
import { getRequestFailure, isInvalidSessionError, type RequestFailure } from './requestFailure';
import { restoreSession } from './sessionLaunch';
import { removeDeletion, storeDeletion } from './sessionStorage';
import type { SessionStore } from './sessionStore';

export type DeletionFailure = RequestFailure | 'storageFailed';

/** Returns the open account, or the one whose deletion is pending. */
function getTargetAccount(store: SessionStore): { userId: string; token: string } {
  const state = store.getState();
  switch (state.status) {
    case 'signedIn':
      return state.session;
    case 'deletionPending':
      return state.deletion;
    default:
      throw new Error(`Unexpected status "${state.status}": expected signedIn or deletionPending`);
  }
}

/**
 * Deletes the account on the server and, only after the 204, on this device. Returns a failure
 * that is worth a retry, or null when the session state has moved on.
 */
export async function deleteAccount(
  store: SessionStore,
  closeDatabase: (userId: string) => Promise<void>,
): Promise<DeletionFailure | null> {
  const { authApi, networkStatus, secureStorage } = store.services;
  const { userId, token } = getTargetAccount(store);
  try {
    if (await networkStatus.isOffline()) {
      return 'offline';
    }
    await storeDeletion(secureStorage, { userId, token, isDeletionPending: true });
    await authApi.deleteAccount(token);
  } catch (error) {
    if (!isInvalidSessionError(error)) {
      return error instanceof AuthApiError ? getRequestFailure(error) : 'storageFailed';
    }
    // The token that deleted an account gets 204 again, so this token deleted nothing.
    await removeDeletion(secureStorage, userId);
    await removeAccountSession(secureStorage, userId);
    await restoreSession(store, 'deletionUnauthorized');
    return null;
  }

  // The account is gone, so the wipe goes ahead even if one of these fails.
  await Promise.allSettled([
    storeDeletion(secureStorage, { userId, token, isDeletionPending: false }),
    closeDatabase(userId),
  ]);
  await restoreSession(store, await wipeAccount(store.services, userId));
  return null;
}

/**
 * Declines the retry of a pending deletion. The deletion is dropped only when a refresh proves
 * that the account still exists. Otherwise the next launch offers the retry again.
 */
export async function keepAccount(store: SessionStore): Promise<void> {
  const { authApi, networkStatus, secureStorage } = store.services;
  const { userId, token } = getTargetAccount(store);
  let isDeletionPending = true;
  try {
    if (!(await networkStatus.isOffline())) {
      await authApi.refreshSession(token);
      await removeDeletion(secureStorage, userId);
      isDeletionPending = false;
    }
  } catch (error) {
    if (isInvalidSessionError(error)) {
      await removeAccountSession(secureStorage, userId);
    }
  }
  await restoreSession(store, isDeletionPending ? 'deletionPending' : null);
}
