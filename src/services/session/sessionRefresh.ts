import { DAY_MS } from '@/domain/dates';

import { isInvalidSessionError } from './requestFailure';
import { offerDeletionRetry } from './sessionLaunch';
import { storeSession } from './sessionStorage';
import { getActiveSession, type SessionStore } from './sessionStore';
import { endSession } from './signOut';

async function lockSession(store: SessionStore): Promise<void> {
  await endSession(store, 'sessionExpired');
  // After a lost 204 the account is gone, and Sign-in would be of no use.
  await offerDeletionRetry(store);
}

export async function lockSessionIfExpired(store: SessionStore): Promise<void> {
  const session = getActiveSession(store);
  if (session && session.expiresAtMs <= store.services.clock.getTimeMs()) {
    await lockSession(store);
  }
}

/** Extends a session that is a day old. Of all failures, only the server's own 401 has an effect. */
export async function refreshSessionIfDue(store: SessionStore): Promise<void> {
  const { authApi, clock, networkStatus, secureStorage } = store.services;
  const session = getActiveSession(store);
  // The absolute value covers a device clock that was set back.
  const isDue = session && Math.abs(clock.getTimeMs() - session.refreshedAtMs) >= DAY_MS;
  if (!isDue || (await networkStatus.isOffline())) {
    return;
  }

  const isStillActive = () => getActiveSession(store)?.token === session.token;
  try {
    const { expiresAtMs } = await authApi.refreshSession(session.token);
    if (isStillActive()) {
      const refreshedSession = { ...session, expiresAtMs, refreshedAtMs: clock.getTimeMs() };
      store.dispatch({ type: 'sessionRefreshed', session: refreshedSession });
      await storeSession(secureStorage, refreshedSession);
    }
  } catch (error) {
    if (isInvalidSessionError(error) && isStillActive()) {
      await lockSession(store);
    }
  }
}
