import { AuthApiError } from '@/services/authApi';

import { wipeAccount } from './accountWipe';
import { getRequestFailure, isInvalidSessionError, type RequestFailure } from './requestFailure';
import { restoreSession } from './sessionLaunch';
import type { SessionNotice } from './sessionReducer';
import { removeAccountSession, removeDeletion, storeDeletion } from './sessionStorage';
import type { SessionStore } from './sessionStore';

export type DeletionFailure = RequestFailure | 'storageFailed';

type CloseDatabase = (userId: string) => Promise<void>;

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

async function runDeletion(
  store: SessionStore,
  closeDatabase: CloseDatabase,
): Promise<SessionNotice> {
  const { authApi, secureStorage } = store.services;
  const { userId, token } = getTargetAccount(store);

  await storeDeletion(secureStorage, { userId, token, isDeletionPending: true });
  try {
    await authApi.deleteAccount(token);
  } catch (error) {
    if (!isInvalidSessionError(error)) {
      throw error;
    }
    // The token that deleted an account gets 204 again, so this token deleted nothing.
    await removeDeletion(secureStorage, userId);
    await removeAccountSession(secureStorage, userId);
    return 'deletionUnauthorized';
  }

  // The account is gone, so the wipe goes ahead even if one of these fails.
  await Promise.allSettled([
    storeDeletion(secureStorage, { userId, token, isDeletionPending: false }),
    closeDatabase(userId),
  ]);
  return wipeAccount(store.services, userId);
}

/**
 * Deletes the account on the server and, only after the 204, on this device. Returns a retryable
 * failure, or null after a 204 or a 401, both of which end the account's session.
 */
export async function deleteAccount(
  store: SessionStore,
  closeDatabase: CloseDatabase,
): Promise<DeletionFailure | null> {
  try {
    if (await store.services.networkStatus.isOffline()) {
      return 'offline';
    }
    const notice = await runDeletion(store, closeDatabase);
    // The stored session, if one is left, belongs to another account.
    await restoreSession(store, notice);
    return null;
  } catch (error) {
    return error instanceof AuthApiError ? getRequestFailure(error) : 'storageFailed';
  }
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
