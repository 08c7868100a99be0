import { screen, waitFor } from '@testing-library/react-native';

import { signOut, submitDeletion } from '@test/screens/accountActions';
import { relaunchApp, renderAppWithBet } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';
import { createApiError } from '@test/services/testSessions';

function mockDeletedAccount(services, userId = 'user-1') {
  const userHandle = Buffer.from(userId).toString('base64url');
  services.passkeyClient.get.mockResolvedValue({ id: 'credential-1', response: { userHandle } });
  services.authApi.verifyLogin.mockRejectedValue(createApiError('unknownCredential'));
}

async function unlockAfterLostResponse() {
  const { user, services } = await renderAppWithBet();
  services.authApi.deleteAccount.mockRejectedValueOnce(createApiError('timeout'));
  await submitDeletion(user);
  await screen.findByRole('alert');
  await relaunchApp(services);
  mockDeletedAccount(services);
  await pressButton(user, 'Unlock to export');
  return { user, services };
}

it('exports the bets of an account whose 204 was lost', async () => {
  const { user, services } = await unlockAfterLostResponse();

  await pressButton(user, 'Export CSV');

  await waitFor(() =>
    expect(services.fileExchange.shareCsv).toHaveBeenCalledWith(
      'hanasa-2027-01-09.csv',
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

it('leads back to the pending deletion', async () => {
  const { user } = await unlockAfterLostResponse();

  await pressButton(user, 'Done');

  expect(await screen.findByRole('button', { name: 'Finish deleting' })).toBeOnTheScreen();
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
