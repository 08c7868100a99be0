import { DAY_MS } from '@/domain/dates';
import { createTestServices } from '@test/services/testServices';
import { createSignedInServices, launchStore, shiftClock } from '@test/services/testSessions';

import { addPendingWipe, readSession } from './sessionStorage';

it('starts signed out on a fresh install', async () => {
  const store = await launchStore(createTestServices());

  expect(store.getState()).toEqual({ status: 'signedOut', notice: null });
});

it('opens a stored session until the last millisecond of its 90 days', async () => {
  const services = await createSignedInServices();
  shiftClock(services, 90 * DAY_MS - 1);

  const store = await launchStore(services);

  expect(store.getState()).toMatchObject({ status: 'signedIn', session: { userId: 'user-1' } });
});

it('makes no network call', async () => {
  const services = await createSignedInServices();
  shiftClock(services, 30 * DAY_MS);

  await launchStore(services);

  expect(Object.values(services.authApi).flatMap((method) => method.mock.calls)).toEqual([]);
});

it('locks an expired session', async () => {
  const services = await createSignedInServices();
  shiftClock(services, 90 * DAY_MS);

  const store = await launchStore(services);

  expect(store.getState()).toEqual({ status: 'signedOut', notice: 'sessionExpired' });
});

it('discards a session that has no database, as after a reinstall', async () => {
  const services = await createSignedInServices();
  await services.databaseFiles.deleteDatabase('user-1');

  const store = await launchStore(services);

  expect(store.getState()).toEqual({ status: 'signedOut', notice: null });
  expect(await readSession(services.secureStorage)).toBeNull();
});

it.each(['{"userId":', '{"userId":"user-1"}'])(
  'treats the stored text %s as no session',
  async (text) => {
    const services = await createSignedInServices();
    await services.secureStorage.setItem('session', text);

    const store = await launchStore(services);

    expect(store.getState()).toEqual({ status: 'signedOut', notice: null });
  },
);

it('starts signed out when the secure storage cannot be read', async () => {
  const services = await createSignedInServices();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Could not decrypt'));

  const store = await launchStore(services);

  expect(store.getState()).toEqual({ status: 'signedOut', notice: null });
});

it('removes cached CSV files', async () => {
  const services = await createSignedInServices();

  await launchStore(services);

  expect(services.fileExchange.clearCachedFiles).toHaveBeenCalledTimes(1);
});

it('opens the session when a cached file cannot be removed', async () => {
  const services = await createSignedInServices();
  services.fileExchange.clearCachedFiles.mockRejectedValue(new Error('File is in use'));

  const store = await launchStore(services);

  expect(store.getState().status).toBe('signedIn');
});

it('reports a failed wipe although a later one succeeds', async () => {
  const services = createTestServices();
  await addPendingWipe(services.secureStorage, 'user-1');
  await addPendingWipe(services.secureStorage, 'user-2');
  jest
    .spyOn(services.databaseFiles, 'deleteDatabase')
    .mockRejectedValueOnce(new Error('I/O error'));

  const store = await launchStore(services);

  expect(store.getState()).toEqual({ status: 'signedOut', notice: 'wipeFailed' });
});

describe('the items that version 1.0.0 stored', () => {
  const SESSION_JSON =
    '{"userId":"user-1","token":"token-1","expiresAtMs":1806537600000,"refreshedAtMs":1798761600000}';

  async function launchWithDeletion({ isDeletionPending }) {
    const services = await createSignedInServices();
    const deletions = [{ userId: 'user-1', token: 'token-1', isDeletionPending }];
    await services.secureStorage.setItem('session', SESSION_JSON);
    await services.secureStorage.setItem('accountDeletions', JSON.stringify(deletions));
    return { services, store: await launchStore(services) };
  }

  it('opens the session beside an unconfirmed deletion', async () => {
    const { store } = await launchWithDeletion({ isDeletionPending: true });

    expect(store.getState()).toMatchObject({ status: 'signedIn', session: { token: 'token-1' } });
  });

  it('never carries out an unconfirmed deletion', async () => {
    const { services } = await launchWithDeletion({ isDeletionPending: true });

    await launchStore(services);

    expect(services.authApi.deleteAccount).not.toHaveBeenCalled();
    expect(await services.databaseFiles.listUserIds()).toEqual(['user-1']);
  });

  it('removes an unconfirmed deletion, with its token', async () => {
    const { services } = await launchWithDeletion({ isDeletionPending: true });

    expect(await services.secureStorage.getItem('accountDeletions')).toBeNull();
  });

  it('finishes the wipe of a deletion that got its 204', async () => {
    const { services } = await launchWithDeletion({ isDeletionPending: false });

    expect(await services.databaseFiles.listUserIds()).toEqual([]);
  });
});
