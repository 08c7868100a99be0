import { wipeAccount } from './accountWipe';
import { getRequestFailure, hasErrorReason, type RequestFailure } from './requestFailure';
import type { SessionNotice } from './sessionState';
import { addPendingWipe } from './sessionStorage';
import { getActiveSession, type SessionStore } from './sessionStore';
import { endSession } from './signOut';

/** Does nothing when another account has signed in since the request was sent. */
async function endAccountSession(store: SessionStore, userId: string, notice: SessionNotice) {
  const session = getActiveSession(store);
  if (!session || session.userId === userId) {
    await endSession(store, notice);
  }
}

/**
 * Deletes the open account on the server and, only after the 204, on this device. Returns a
 * retryable failure, or null after a 204 or a 401, both of which end the account's session.
 */
export async function deleteAccount(
  store: SessionStore,
  closeDatabase: (userId: string) => Promise<void>,
): Promise<RequestFailure | null> {
  const { authApi, networkStatus, secureStorage } = store.services;
  const session = getActiveSession(store);
  if (!session) {
    return null;
  }

  const { userId, token } = session;
  try {
    await authApi.deleteAccount(token);
  } catch (error) {
    if (!hasErrorReason(error, 'invalidSession')) {
      return getRequestFailure(error, networkStatus);
    }
    // The token that deleted an account gets 204 again, so this token deleted nothing.
    await endAccountSession(store, userId, 'deletionUnauthorized');
    return null;
  }

  // The account is deleted, so the wipe runs even if one of these fails.
  await addPendingWipe(secureStorage, userId).catch(() => undefined);
  await closeDatabase(userId).catch(() => undefined);
  await endAccountSession(store, userId, await wipeAccount(store.services, userId));
  return null;
}
