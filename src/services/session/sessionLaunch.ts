import type { AppServices } from '@/services/appServices';

import { wipeAccount } from './accountWipe';
import type { SessionNotice } from './sessionState';
import { listPendingWipes, readSession, removeUnconfirmedDeletions } from './sessionStorage';
import type { SessionStore } from './sessionStore';
import { endSession } from './signOut';

/** Opens the stored session with no network call. With none to open, Sign-in shows notice. */
async function restoreSession(store: SessionStore, notice: SessionNotice | null): Promise<void> {
  const { clock, databaseFiles, secureStorage } = store.services;
  const session = await readSession(secureStorage);
  // The iOS Keychain survives a reinstall, and the database does not.
  if (!session || !(await databaseFiles.listUserIds()).includes(session.userId)) {
    await endSession(store, notice);
  } else if (session.expiresAtMs <= clock.getTimeMs()) {
    await endSession(store, notice ?? 'sessionExpired');
  } else {
    store.setState({ status: 'signedIn', session });
  }
}

async function resumeWipes(services: AppServices): Promise<SessionNotice | null> {
  const results: SessionNotice[] = [];
  for (const userId of await listPendingWipes(services.secureStorage)) {
    results.push(await wipeAccount(services, userId));
  }
  return results.includes('wipeFailed') ? 'wipeFailed' : (results[0] ?? null);
}

/** Resumes interrupted wipes, and chooses the first screen. */
export async function launchSession(store: SessionStore): Promise<void> {
  const { fileExchange, secureStorage } = store.services;
  // A failed cleanup must not keep the app from opening.
  await Promise.allSettled([
    fileExchange.clearCachedFiles(),
    removeUnconfirmedDeletions(secureStorage),
  ]);
  try {
    await restoreSession(store, await resumeWipes(store.services));
  } catch {
    // The storage is unreadable. Nothing is removed from it, so the next launch can try again.
    store.setState({ status: 'signedOut', notice: null });
  }
}
