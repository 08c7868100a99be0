import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/dates';
import { submitDeletion } from '@test/screens/accountActions';
import { relaunchApp, renderAppWithBet } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';
import { createApiError, shiftClock } from '@test/services/testSessions';

async function relaunchAfterLostResponse() {
  const { user, services } = await renderAppWithBet();
  services.authApi.deleteAccount.mockRejectedValueOnce(createApiError('timeout'));
  await submitDeletion(user);
  await screen.findByRole('alert');
  shiftClock(services, 2 * DAY_MS);
  await relaunchApp(services);
  return { user, services };
}

it('offers the retry before any refresh', async () => {
  const { services } = await relaunchAfterLostResponse();

  expect(screen.getByRole('heading', { name: 'Deletion did not finish' })).toBeOnTheScreen();
  expect(services.authApi.refreshSession).not.toHaveBeenCalled();
});

it('wipes the records when the retry gets a 204', async () => {
  const { user, services } = await relaunchAfterLostResponse();

  await pressButton(user, 'Finish deleting');

  await screen.findByText('Your account and records are deleted.');
  expect(await services.databaseFiles.listUserIds()).toEqual([]);
});

it('leads back to the records when the retry keeps failing', async () => {
  const { user, services } = await relaunchAfterLostResponse();
  services.networkStatus.isOffline.mockResolvedValue(true);
  await pressButton(user, 'Finish deleting');
  await screen.findByText(/^You are offline/);

  await pressButton(user, 'Do not delete now');

  expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
});

it('leads back to the records through Sign-in when the retry gets a 401', async () => {
  const { user, services } = await relaunchAfterLostResponse();
  services.authApi.deleteAccount.mockRejectedValue(createApiError('invalidSession'));
  await pressButton(user, 'Finish deleting');
  await screen.findByText(/nothing was deleted/);

  await pressButton(user, 'Continue with passkey');

  expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
});
