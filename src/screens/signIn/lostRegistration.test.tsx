import { screen } from '@testing-library/react-native';

import { PasskeyError } from '@/services/passkeyClient';
import { launchApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';
import { createApiError } from '@test/services/testSessions';

/** Saves a passkey, and gets no response to its verification. */
async function failRegistration() {
  const { user, services } = await launchApp();
  services.authApi.verifyRegistration.mockRejectedValueOnce(createApiError('timeout'));
  await pressButton(user, 'Create account');
  await screen.findByText('The server did not answer.');
  return { user, services };
}

/** Makes the server reject the saved credential, as it does when its challenge is used or expired. */
function rejectChallenge(services) {
  services.authApi.verifyRegistration.mockRejectedValueOnce(createApiError('unavailable'));
}

it.each(['Try again', 'Create account'])('creates no second passkey on "%s"', async (label) => {
  const { user, services } = await failRegistration();
  rejectChallenge(services);

  await pressButton(user, label);

  await screen.findByText('No bets yet');
  expect(services.passkeyClient.create).toHaveBeenCalledTimes(1);
});

it('signs in with the saved passkey when the server created its account', async () => {
  const { user, services } = await failRegistration();
  rejectChallenge(services);

  await pressButton(user, 'Try again');

  await screen.findByText('No bets yet');
  expect(services.passkeyClient.get).toHaveBeenCalledWith({
    challenge: 'login-challenge',
    allowCredentials: [{ type: 'public-key', id: 'credential-1' }],
  });
});

it('registers the saved passkey when the first request never arrived', async () => {
  const { user, services } = await failRegistration();
  services.passkeyClient.create.mockResolvedValue({ id: 'credential-2', response: {} });

  await pressButton(user, 'Try again');

  await screen.findByText('No bets yet');
  expect(services.authApi.verifyRegistration).toHaveBeenLastCalledWith({ id: 'credential-1' });
});

it('keeps the saved passkey after a cancelled retry', async () => {
  const { user, services } = await failRegistration();
  rejectChallenge(services);
  services.passkeyClient.get.mockRejectedValueOnce(new PasskeyError('cancelled'));
  await pressButton(user, 'Try again');
  await screen.findByText('Sign-in was cancelled.');
  rejectChallenge(services);

  await pressButton(user, 'Try again');

  await screen.findByText('No bets yet');
  expect(services.passkeyClient.create).toHaveBeenCalledTimes(1);
});

it('creates a new passkey once the server reports that the saved one has no account', async () => {
  const { user, services } = await failRegistration();
  rejectChallenge(services);
  services.authApi.verifyLogin.mockRejectedValueOnce(createApiError('unknownCredential'));
  await pressButton(user, 'Try again');
  await screen.findByText(/^This passkey has no account/);

  await pressButton(user, 'Create account');

  await screen.findByText('No bets yet');
  expect(services.passkeyClient.create).toHaveBeenCalledTimes(2);
});
