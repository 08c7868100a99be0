import { createApiError, createSignedInServices, launchStore } from '@test/services/testSessions';

import { signOut } from './signOut';

it('stays signed out at the next launch', async () => {
  const services = await createSignedInServices();

  await signOut(await launchStore(services));

  expect((await launchStore(services)).getState().status).toBe('signedOut');
});

it('revokes the token', async () => {
  const services = await createSignedInServices();

  await signOut(await launchStore(services));

  expect(services.authApi.revokeSession).toHaveBeenCalledWith('token-of-user-1');
});

it('removes cached CSV files', async () => {
  const services = await createSignedInServices();
  const store = await launchStore(services);
  services.fileExchange.clearCachedFiles.mockClear();

  await signOut(store);

  expect(services.fileExchange.clearCachedFiles).toHaveBeenCalledTimes(1);
});

it('revokes the token when the network status is a stale "offline"', async () => {
  const services = await createSignedInServices();
  services.networkStatus.isOffline.mockResolvedValue(true);
  const store = await launchStore(services);

  await signOut(store);

  expect(services.authApi.revokeSession).toHaveBeenCalledWith('token-of-user-1');
});

it('signs out when the server is unavailable', async () => {
  const services = await createSignedInServices();
  services.authApi.revokeSession.mockRejectedValue(createApiError('unavailable'));
  const store = await launchStore(services);

  await signOut(store);

  expect(store.getState().status).toBe('signedOut');
});
