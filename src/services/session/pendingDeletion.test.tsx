import { DAY_MS } from '@/domain/dates';
import { createTestSession, type TestServices } from '@test/services/testServices';
import {
  createApiError,
  createSignedInServices,
  launchStore,
  shiftClock,
} from '@test/services/testSessions';

import { deleteAccount, keepAccount } from './accountDeletion';
import { refreshSessionIfDue } from './sessionRefresh';
import type { SessionStore } from './sessionStore';
import { signIn } from './signIn';
import { signOut } from './signOut';

const RETRY_OFFER = { status: 'deletionPending', deletion: { token: 'token-of-user-1' } };

const closeDatabase = async () => undefined;

let services: TestServices;
let store: SessionStore;

async function relaunchStore() {
  store = await launchStore(services);
}

describe('after a deletion whose response was lost', () => {
  beforeEach(async () => {
    services = await createSignedInServices();
    store = await launchStore(services);
    services.authApi.deleteAccount.mockRejectedValueOnce(createApiError('timeout'));
    await deleteAccount(store, closeDatabase);
  });

  it('offers the retry at launch, even when the session has expired', async () => {
    shiftClock(services, 100 * DAY_MS);

    await relaunchStore();

    expect(store.getState()).toMatchObject(RETRY_OFFER);
  });

  it('offers the retry at launch, even after a sign-out', async () => {
    await signOut(store);

    await relaunchStore();

    expect(store.getState()).toMatchObject(RETRY_OFFER);
  });

  it('offers the retry when a refresh gets a 401', async () => {
    shiftClock(services, DAY_MS);
    services.authApi.refreshSession.mockRejectedValue(createApiError('invalidSession'));

    await refreshSessionIfDue(store);

    expect(store.getState()).toMatchObject(RETRY_OFFER);
  });

  it('wipes only that account when another one has signed in since', async () => {
    services.authApi.verifyLogin.mockResolvedValue(createTestSession(services.clock, 'user-2'));
    await signOut(store);
    await signIn(store, 'login');
    await services.databaseFiles.openConnection('user-2');
    await relaunchStore();

    await deleteAccount(store, closeDatabase);

    expect(await services.databaseFiles.listUserIds()).toEqual(['user-2']);
    expect(store.getState()).toMatchObject({ status: 'signedIn', session: { userId: 'user-2' } });
  });

  it('drops the deletion when a sign-in proves that the account exists', async () => {
    await signOut(store);
    await signIn(store, 'login');

    await relaunchStore();

    expect(store.getState().status).toBe('signedIn');
  });

  describe('when the user declines the retry', () => {
    beforeEach(relaunchStore);

    it('drops the deletion if a refresh proves that the account exists', async () => {
      await keepAccount(store);

      await relaunchStore();

      expect(store.getState().status).toBe('signedIn');
    });

    it('opens the records while the server is unavailable', async () => {
      services.authApi.refreshSession.mockRejectedValue(createApiError('unavailable'));

      await keepAccount(store);

      expect(store.getState().status).toBe('signedIn');
    });

    it('offers the retry again at the next launch if the device was offline', async () => {
      services.networkStatus.isOffline.mockResolvedValue(true);
      await keepAccount(store);

      await relaunchStore();

      expect(store.getState()).toMatchObject(RETRY_OFFER);
    });

    it('locks after a 401, and keeps the database', async () => {
      services.authApi.refreshSession.mockRejectedValue(createApiError('invalidSession'));

      await keepAccount(store);

      expect(store.getState()).toEqual({ status: 'signedOut', notice: 'deletionPending' });
      expect(await services.databaseFiles.listUserIds()).toEqual(['user-1']);
    });
  });
});
