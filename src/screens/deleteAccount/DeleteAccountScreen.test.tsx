import { screen } from '@testing-library/react-native';

import { listAllBets } from '@test/database/testDatabase';
import { openSetting, signOut, submitDeletion } from '@test/screens/accountActions';
import { advanceTime, relaunchApp, renderAppWithBet } from '@test/screens/renderApp';
import { fillField, pressButton } from '@test/screens/userActions';
import { createTestSession } from '@test/services/testServices';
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

it('asks for capital letters when "delete" is typed', async () => {
  const { user } = await renderAppWithBet();
  await openSetting(user, 'Delete account');

  await user.type(screen.getByLabelText('Type DELETE to confirm'), 'delete');

  expect(screen.getByText('Use capital letters')).toBeOnTheScreen();
});

it('offers an export when the bet count cannot be read', async () => {
  const { user, services, faultInjector } = await renderAppWithBet();
  const { getAllAsync } = faultInjector.connection;
  faultInjector.connection.getAllAsync = (sql, params) =>
    sql.includes('GROUP BY') ? Promise.reject(new Error('I/O error')) : getAllAsync(sql, params);
  await relaunchApp(services);

  await openSetting(user, 'Delete account');

  expect(await screen.findByRole('button', { name: /^Export your bets first/ })).toBeOnTheScreen();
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

describe('when the server is unavailable', () => {
  async function failDeletion() {
    const { user, services, database } = await renderAppWithBet();
    services.authApi.deleteAccount.mockRejectedValue(createApiError('unavailable'));
    await submitDeletion(user);
    return { database, alert: await screen.findByRole('alert') };
  }

  it('shows the failure', async () => {
    const { alert } = await failDeletion();

    expect(alert).toHaveTextContent(/^Deletion was not confirmed/);
  });

  it('keeps the bets', async () => {
    const { database } = await failDeletion();

    expect(await listAllBets(database)).toHaveLength(1);
  });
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

it('sends the request when the network status is a stale "offline"', async () => {
  const { user, services } = await renderAppWithBet();
  services.networkStatus.isOffline.mockResolvedValue(true);

  await submitDeletion(user);

  expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

describe('a failed deletion that the user left', () => {
  async function leaveFailedDeletion() {
    const { user, services } = await renderAppWithBet();
    services.authApi.deleteAccount.mockRejectedValueOnce(createApiError('unavailable'));
    await submitDeletion(user);
    await screen.findByRole('alert');
    await pressButton(user, 'Back');
    await advanceTime(1000);
    return { user, services };
  }

  it('needs DELETE again on the next visit', async () => {
    const { user } = await leaveFailedDeletion();

    await openSetting(user, 'Delete account');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('does not return at the next launch', async () => {
    const { services } = await leaveFailedDeletion();

    await relaunchApp(services);

    expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
  });

  it('is not offered to another account on the phone', async () => {
    const { user, services } = await leaveFailedDeletion();
    services.authApi.verifyLogin.mockResolvedValue(createTestSession(services.clock, 'user-2'));
    await signOut(user);
    await pressButton(user, 'Continue with passkey');
    await screen.findByText('No bets yet');

    await relaunchApp(services);

    expect(await screen.findByText('No bets yet')).toBeOnTheScreen();
  });
});
