import type { SessionNotice } from './sessionState';
import { removeSession } from './sessionStorage';
import { getActiveSession, type SessionStore } from './sessionStore';

/** Locks the app at once, then removes the token and the cached CSV files. The database stays. */
export async function endSession(
  { services, setState }: SessionStore,
  notice: SessionNotice | null,
): Promise<void> {
  setState({ status: 'signedOut', notice });
  // A failure of either must not prevent the other, or the revocation that follows a sign-out.
  await Promise.allSettled([
    removeSession(services.secureStorage),
    services.fileExchange.clearCachedFiles(),
  ]);
}

export async function signOut(store: SessionStore): Promise<void> {
  const session = getActiveSession(store);
  if (!session) {
    return;
  }
  await endSession(store, null);
  // If the call fails, the token is on no device and expires on the server.
  await store.services.authApi.revokeSession(session.token).catch(() => undefined);
}
