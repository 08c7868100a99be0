import { DAY_MS } from '@/domain/dates';
import { createTestSession } from '@test/services/testServices';
import {
  createApiError,
  createSignedInServices,
  launchStore,
  shiftClock,
} from '@test/services/testSessions';

import { refreshSessionIfDue } from './sessionRefresh';
import { readSession } from './sessionStorage';
import { createSignInFlow } from './signIn';
import { signOut } from './signOut';

async function launchAfter(durationMs: number) {
  const services = await createSignedInServices();
  shiftClock(services, durationMs);
  return { services, store: await launchStore(services) };
}

it('stores the extended expiry of a day-old session', async () => {
  const { services, store } = await launchAfter(DAY_MS);

  await refreshSessionIfDue(store);

  expect(await readSession(services.secureStorage)).toMatchObject({
    expiresAtMs: Date.parse('2027-04-10T12:00:00+09:00'),
  });
});

it('does not refresh a session that is less than a day old', async () => {
  const { services, store } = await launchAfter(DAY_MS - 1);

  await refreshSessionIfDue(store);

  expect(services.authApi.refreshSession).not.toHaveBeenCalled();
});

it('refreshes once a day across launches', async () => {
  const { services, store } = await launchAfter(DAY_MS);

  await refreshSessionIfDue(store);
  await refreshSessionIfDue(await launchStore(services));

  expect(services.authApi.refreshSession).toHaveBeenCalledTimes(1);
});

it('refreshes after the device clock was set back', async () => {
  const { services, store } = await launchAfter(-30 * DAY_MS);

  await refreshSessionIfDue(store);

  expect(services.authApi.refreshSession).toHaveBeenCalledTimes(1);
});

it('refreshes when the network status is a stale "offline"', async () => {
  const { services, store } = await launchAfter(DAY_MS);
  services.networkStatus.isOffline.mockResolvedValue(true);

  await refreshSessionIfDue(store);

  expect(services.authApi.refreshSession).toHaveBeenCalledTimes(1);
});

it.each(['timeout', 'unavailable'] as const)('stays signed in after reason %s', async (reason) => {
  const { services, store } = await launchAfter(DAY_MS);
  services.authApi.refreshSession.mockRejectedValue(createApiError(reason));

  await refreshSessionIfDue(store);

  expect(store.getState().status).toBe('signedIn');
});

describe("after the server's 401", () => {
  async function refreshRevokedSession() {
    const { services, store } = await launchAfter(DAY_MS);
    services.authApi.refreshSession.mockRejectedValue(createApiError('invalidSession'));
    await refreshSessionIfDue(store);
    return { services, store };
  }

  it('locks the app', async () => {
    const { store } = await refreshRevokedSession();

    expect(store.getState()).toEqual({ status: 'signedOut', notice: 'sessionExpired' });
  });

  it('keeps the database', async () => {
    const { services } = await refreshRevokedSession();

    expect(await services.databaseFiles.listUserIds()).toEqual(['user-1']);
  });
});

it('discards a refreshed session that arrives after a sign-out', async () => {
  const { services, store } = await launchAfter(DAY_MS);
  services.authApi.refreshSession.mockImplementation(async () => {
    await signOut(store);
    return createTestSession(services.clock);
  });

  await refreshSessionIfDue(store);

  expect(store.getState().status).toBe('signedOut');
  expect(await readSession(services.secureStorage)).toBeNull();
});

it('ignores a 401 that arrives after another account has signed in', async () => {
  const { services, store } = await launchAfter(DAY_MS);
  services.authApi.verifyLogin.mockResolvedValue(createTestSession(services.clock, 'user-2'));
  services.authApi.refreshSession.mockImplementation(async () => {
    await signOut(store);
    await createSignInFlow(store).signIn('login');
    throw createApiError('invalidSession');
  });

  await refreshSessionIfDue(store);

  expect(store.getState()).toMatchObject({ status: 'signedIn', session: { userId: 'user-2' } });
});
