import type { AppServices } from '@/services/appServices';

import { wipeAccount } from './accountWipe';
import type { SessionNotice } from './sessionReducer';
import { listDeletions, readSession } from './sessionStorage';
import type { SessionStore } from './sessionStore';
import { endSession } from './signOut';

/** Opens the stored session with no network call. With none to open, Sign-in shows notice. */
export async function restoreSession(
  store: SessionStore,
  notice: SessionNotice | null,
): Promise<void> {
  const { clock, databaseFiles, secureStorage } = store.services;
  const session = await readSession(secureStorage);
  // The iOS Keychain survives a reinstall, and the database does not.
  if (!session || !(await databaseFiles.listUserIds()).includes(session.userId)) {
    await endSession(store, notice);
  } else if (session.expiresAtMs <= clock.getTimeMs()) {
    await endSession(store, notice ?? 'sessionExpired');
  } else {
    store.dispatch({ type: 'sessionStarted', session });
  }
}

/** Offers to retry a deletion whose outcome is unknown. Returns false when there is none. */
export async function offerDeletionRetry({ services, dispatch }: SessionStore): Promise<boolean> {
  const deletions = await listDeletions(services.secureStorage);
  const deletion = deletions.find(({ isDeletionPending }) => isDeletionPending);
  if (deletion) {
    dispatch({ type: 'pendingDeletionFound', deletion });
  }
  return deletion !== undefined;
}

async function resumeWipes(services: AppServices): Promise<SessionNotice | null> {
  let notice: SessionNotice | null = null;
  for (const { userId, isDeletionPending } of await listDeletions(services.secureStorage)) {
    if (!isDeletionPending) {
      notice = await wipeAccount(services, userId);
    }
  }
  return notice;
}

/** Finishes what the previous run left undone, and chooses the first screen. */
export async function launchSession(store: SessionStore): Promise<void> {
  // A cached file that cannot be removed must not keep the app from opening.
  await store.services.fileExchange.clearCachedFiles().catch(() => undefined);
  try {
    const notice = await resumeWipes(store.services);
    if (!(await offerDeletionRetry(store))) {
      await restoreSession(store, notice);
    }
  } catch {
    // The storage is unreadable. Nothing is removed from it, so the next launch can try again.
    store.dispatch({ type: 'sessionEnded', notice: null });
  }
}
