import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/dates';
import { mockDeletedAccount, signOut, submitDeletion } from '@test/screens/accountActions';
import { relaunchApp, renderAppWithBet } from '@test/screens/renderApp';
import { fillField, pressButton } from '@test/screens/userActions';
import { createApiError, shiftClock } from '@test/services/testSessions';

async function unlockAfterLostResponse() {
  const { user, services } = await renderAppWithBet();
  services.authApi.deleteAccount.mockRejectedValueOnce(createApiError('timeout'));
  await submitDeletion(user);
  await screen.findByRole('alert');
  mockDeletedAccount(services);
  shiftClock(services, DAY_MS);
  await relaunchApp(services);
  await pressButton(user, 'Continue with passkey');
  await screen.findByText('This account is deleted');
  return { user, services };
}

async function submitErasure(user) {
  await fillField(user, 'To erase them, type DELETE', 'DELETE');
  await pressButton(user, 'Erase these records');
}

it('exports the bets of an account whose 204 was lost', async () => {
  const { user, services } = await unlockAfterLostResponse();

  await pressButton(user, 'Export CSV');

  await waitFor(() =>
    expect(services.fileExchange.shareCsv).toHaveBeenCalledWith(
      'hanasa-2027-01-10.csv',
      expect.stringContaining('2026-12-27,Nakayama,Arima Kinen,win,1000,0,'),
    ),
  );
});

it('shows a failed export', async () => {
  const { user, services } = await unlockAfterLostResponse();
  services.fileExchange.shareCsv.mockRejectedValue(new Error('ENOSPC'));

  await pressButton(user, 'Export CSV');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not export/);
});

it('erases the records after DELETE is typed', async () => {
  const { user, services } = await unlockAfterLostResponse();

  await submitErasure(user);

  await screen.findByText('Your account and records are deleted.');
  expect(await services.databaseFiles.listUserIds()).toEqual([]);
});

it('disables the erasure until DELETE is typed', async () => {
  await unlockAfterLostResponse();

  expect(screen.getByRole('button', { name: 'Erase these records' })).toBeDisabled();
});

it('keeps the records when it is closed', async () => {
  const { user, services } = await unlockAfterLostResponse();
  await fillField(user, 'To erase them, type DELETE', 'DELETE');

  await pressButton(user, 'Close');

  await screen.findByRole('button', { name: 'Continue with passkey' });
  expect(await services.databaseFiles.listUserIds()).toEqual(['user-1']);
});

describe('a failed erasure', () => {
  async function failErasure() {
    const { user, services } = await unlockAfterLostResponse();
    jest
      .spyOn(services.databaseFiles, 'deleteDatabase')
      .mockRejectedValueOnce(new Error('I/O error'));
    await submitErasure(user);
    await screen.findByText('The records could not be erased.');
    return { user, services };
  }

  it('succeeds on "Try again"', async () => {
    const { user } = await failErasure();

    await pressButton(user, 'Try again');

    expect(await screen.findByText('Your account and records are deleted.')).toBeOnTheScreen();
  });

  it('does not resume at launch', async () => {
    const { services } = await failErasure();

    await relaunchApp(services);

    expect(await services.databaseFiles.listUserIds()).toEqual(['user-1']);
  });
});

it.each([
  ['opens from Sign-in for the passkey of the records', 'user-1', 'This account is deleted'],
  ['stays locked for the passkey of another account', 'user-2', /^This passkey has no account/],
])('%s', async (_description, userId, expectedText) => {
  const { user, services } = await renderAppWithBet();
  await signOut(user);
  mockDeletedAccount(services, userId);

  await pressButton(user, 'Continue with passkey');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
