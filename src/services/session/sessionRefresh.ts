import { DAY_MS } from '@/domain/dates';

import { hasErrorReason } from './requestFailure';
import { storeSession } from './sessionStorage';
import { getActiveSession, type SessionStore } from './sessionStore';
import { endSession } from './signOut';

export async function lockSessionIfExpired(store: SessionStore): Promise<void> {
  const session = getActiveSession(store);
  if (session && session.expiresAtMs <= store.services.clock.getTimeMs()) {
    await endSession(store, 'sessionExpired');
  }
}

/** Extends a session that is a day old. Of all failures, only the server's own 401 has an effect. */
export async function refreshSessionIfDue(store: SessionStore): Promise<void> {
  const { authApi, clock, secureStorage } = store.services;
  const session = getActiveSession(store);
  // The absolute value covers a device clock that was set back.
  const isDue = session && Math.abs(clock.getTimeMs() - session.refreshedAtMs) >= DAY_MS;
  if (!isDue) {
    return;
  }

  const isStillActive = () => getActiveSession(store)?.token === session.token;
  try {
    const { expiresAtMs } = await authApi.refreshSession(session.token);
    if (isStillActive()) {
      const refreshedSession = { ...session, expiresAtMs, refreshedAtMs: clock.getTimeMs() };
      store.setState({ status: 'signedIn', session: refreshedSession });
      await storeSession(secureStorage, refreshedSession);
    }
  } catch (error) {
    if (hasErrorReason(error, 'invalidSession') && isStillActive()) {
      await endSession(store, 'sessionExpired');
    }
  }
}
