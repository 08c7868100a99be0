import { screen } from '@testing-library/react-native';

import { listAllBets } from '@test/database/testDatabase';
import { openSetting, submitDeletion } from '@test/screens/accountActions';
import { advanceTime, renderAppWithBet } from '@test/screens/renderApp';
import { fillField, pressButton } from '@test/screens/userActions';
import { createApiError } from '@test/services/testSessions';

const DELETED_MESSAGE = 'Your account and records are deleted.';

it('acceptance 11: typing DELETE returns to Sign-in with the local data gone', async () => {
  const { user, services } = await renderAppWithBet();

  await submitDeletion(user);

  expect(await screen.findByRole('button', { name: 'Continue with passkey' })).toBeOnTheScreen();
  expect(await services.databaseFiles.listUserIds()).toEqual([]);
});

it.each(['DELET', 'delete'])('keeps the button disabled for "%s"', async (text) => {
  const { user } = await renderAppWithBet();
  await openSetting(user, 'Delete account');

  await fillField(user, 'Type DELETE to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it.each(['ＤＥＬＥＴＥ', 'DELETE '])('enables the button for "%s"', async (text) => {
  const { user } = await renderAppWithBet();
  await openSetting(user, 'Delete account');

  await fillField(user, 'Type DELETE to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

it('offers an export first', async () => {
  const { user, services } = await renderAppWithBet();
  await openSetting(user, 'Delete account');

  await pressButton(user, /^Export 1 bet first/);

  await screen.findByText('Last export started Jan 9');
  expect(services.fileExchange.shareCsv).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('Arima Kinen'),
  );
});

it('keeps the button disabled until a running export has finished', async () => {
  const { user, services } = await renderAppWithBet();
  services.fileExchange.shareCsv.mockReturnValue(new Promise(() => undefined));
  await openSetting(user, 'Delete account');
  await fillField(user, 'Type DELETE to confirm', 'DELETE');

  await pressButton(user, /^Export 1 bet first/);

  await screen.findByText(/^Preparing the file/);
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('stays on the screen while the request is in flight', async () => {
  const { user, services } = await renderAppWithBet();
  services.authApi.deleteAccount.mockReturnValue(new Promise(() => undefined));
  await submitDeletion(user);

  await pressButton(user, 'Back');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Deleting…' })).toBeBusy();
});

it('shows the failure and keeps the bets when the server is unavailable', async () => {
  const { user, services, database } = await renderAppWithBet();
  services.authApi.deleteAccount.mockRejectedValue(createApiError('unavailable'));

  await submitDeletion(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Deletion was not confirmed/);
  expect(await listAllBets(database)).toHaveLength(1);
});

it('deletes the account on "Try again"', async () => {
  const { user, services } = await renderAppWithBet();
  services.authApi.deleteAccount.mockRejectedValueOnce(createApiError('timeout'));
  await submitDeletion(user);

  await pressButton(user, 'Try again');

  expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

it('finishes a failed wipe from Sign-in', async () => {
  const { user, services } = await renderAppWithBet();
  jest
    .spyOn(services.databaseFiles, 'deleteDatabase')
    .mockRejectedValueOnce(new Error('I/O error'));
  await submitDeletion(user);

  await pressButton(user, 'Finish');

  await screen.findByText(DELETED_MESSAGE);
  expect(await services.databaseFiles.listUserIds()).toEqual([]);
});
