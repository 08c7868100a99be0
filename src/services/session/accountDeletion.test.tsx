import { createTestSession, type TestServices } from '@test/services/testServices';
import { createApiError, createSignedInServices, launchStore } from '@test/services/testSessions';

import { deleteAccount } from './accountDeletion';
import { listPendingWipes, readSession } from './sessionStorage';
import type { SessionStore } from './sessionStore';
import { createSignInFlow } from './signIn';
import { endSession } from './signOut';

const closeDatabase = async () => undefined;

let services: TestServices;
let store: SessionStore;

beforeEach(async () => {
  services = await createSignedInServices();
  store = await launchStore(services);
});

describe('after a 204', () => {
  beforeEach(() => deleteAccount(store, closeDatabase));

  it('leaves no database', async () => {
    expect(await services.databaseFiles.listUserIds()).toEqual([]);
  });

  it('leaves no token', async () => {
    expect(await readSession(services.secureStorage)).toBeNull();
  });

  it('leaves no pending wipe', async () => {
    expect(await listPendingWipes(services.secureStorage)).toEqual([]);
  });
});

it('removes cached CSV files', async () => {
  services.fileExchange.clearCachedFiles.mockClear();

  await deleteAccount(store, closeDatabase);

  expect(services.fileExchange.clearCachedFiles).toHaveBeenCalled();
});

it('closes the database before it deletes the file', async () => {
  let userIdsAtClose;

  await deleteAccount(store, async () => {
    userIdsAtClose = await services.databaseFiles.listUserIds();
  });

  expect(userIdsAtClose).toEqual(['user-1']);
});

it('wipes the records when the pending wipe cannot be stored', async () => {
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await deleteAccount(store, closeDatabase);

  expect(await services.databaseFiles.listUserIds()).toEqual([]);
});

it('reports a failed request as "offline" when the device has no connection', async () => {
  services.networkStatus.isOffline.mockResolvedValue(true);
  services.authApi.deleteAccount.mockRejectedValue(createApiError('unavailable'));

  expect(await deleteAccount(store, closeDatabase)).toBe('offline');
});

it('keeps the session of an account that signed in before the 204 arrived', async () => {
  services.authApi.verifyLogin.mockResolvedValue(createTestSession(services.clock, 'user-2'));
  services.authApi.deleteAccount.mockImplementation(async () => {
    await endSession(store, 'sessionExpired');
    await createSignInFlow(store).signIn('login');
  });

  await deleteAccount(store, closeDatabase);

  expect(store.getState()).toMatchObject({ status: 'signedIn', session: { userId: 'user-2' } });
  expect(await readSession(services.secureStorage)).toMatchObject({ userId: 'user-2' });
});

it.each(['timeout', 'unavailable', 'invalidSession'] as const)(
  'keeps the database after reason %s',
  async (reason) => {
    services.authApi.deleteAccount.mockRejectedValue(createApiError(reason));

    await deleteAccount(store, closeDatabase);
    await launchStore(services);

    expect(await services.databaseFiles.listUserIds()).toEqual(['user-1']);
  },
);

it('asks for a sign-in after a 401', async () => {
  services.authApi.deleteAccount.mockRejectedValue(createApiError('invalidSession'));

  await deleteAccount(store, closeDatabase);

  expect(store.getState()).toEqual({ status: 'signedOut', notice: 'deletionUnauthorized' });
});

it('removes a token that got a 401', async () => {
  services.authApi.deleteAccount.mockRejectedValue(createApiError('invalidSession'));

  await deleteAccount(store, closeDatabase);

  expect((await launchStore(services)).getState().status).toBe('signedOut');
});

it('resumes at launch a wipe that the end of the process interrupted', async () => {
  // The first run never gets past closing the database.
  await new Promise((resolve) => {
    void deleteAccount(store, () => new Promise(resolve));
  });

  const relaunchedStore = await launchStore(services);

  expect(await services.databaseFiles.listUserIds()).toEqual([]);
  expect(relaunchedStore.getState()).toEqual({ status: 'signedOut', notice: 'accountDeleted' });
});
