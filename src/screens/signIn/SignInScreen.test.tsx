import { screen } from '@testing-library/react-native';

import { PasskeyError } from '@/services/passkeyClient';
import { signOut } from '@test/screens/accountActions';
import { launchApp, relaunchApp, renderAppWithBet } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/userActions';
import { createTestServices } from '@test/services/testServices';
import { createApiError } from '@test/services/testSessions';

it('acceptance 1: a new account shows "No bets yet" on Home', async () => {
  const { user } = await launchApp();

  await pressButton(user, 'Create account');

  expect(await screen.findByText('No bets yet')).toBeOnTheScreen();
});

it('stays signed in at the next launch', async () => {
  const { user, services } = await launchApp();
  await pressButton(user, 'Continue with passkey');
  await screen.findByText('No bets yet');

  await relaunchApp(services);

  expect(await screen.findByText('No bets yet')).toBeOnTheScreen();
});

it('signs in when the session cannot be stored', async () => {
  const { user, services } = await launchApp();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Keychain error'));

  await pressButton(user, 'Continue with passkey');

  expect(await screen.findByText('No bets yet')).toBeOnTheScreen();
});

it('disables both buttons during a ceremony', async () => {
  const { user, services } = await launchApp();
  services.passkeyClient.get.mockReturnValue(new Promise(() => undefined));

  await pressButton(user, 'Continue with passkey');

  expect(screen.getByRole('button', { name: 'Continue with passkey', busy: true })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
});

it.each([
  ['cancelled', 'Sign-in was cancelled.'],
  ['noCredentials', 'No passkey found. New here? Create an account.'],
  ['failed', 'The passkey could not be used.'],
] as const)('explains a ceremony that ends with reason %s', async (reason, expectedMessage) => {
  const { user, services } = await launchApp();
  services.passkeyClient.get.mockRejectedValue(new PasskeyError(reason));

  await pressButton(user, 'Continue with passkey');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it.each([
  ['timeout', 'The server did not answer.'],
  ['unavailable', 'The server is unavailable.'],
  ['invalidSession', 'The server is unavailable.'],
  ['unknownCredential', 'This passkey has no account. Use another, or create one.'],
] as const)(
  'explains a verification that fails with reason %s',
  async (reason, expectedMessage) => {
    const { user, services } = await launchApp();
    services.authApi.verifyLogin.mockRejectedValue(createApiError(reason));

    await pressButton(user, 'Continue with passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  },
);

it('detects that the device is offline before any call', async () => {
  const { user, services } = await launchApp();
  services.networkStatus.isOffline.mockResolvedValue(true);

  await pressButton(user, 'Continue with passkey');

  expect(await screen.findByRole('alert')).toHaveTextContent('No internet connection.');
  expect(services.authApi.getLoginOptions).not.toHaveBeenCalled();
});

it('sends the request on "Try again" when the network status is a stale "offline"', async () => {
  const { user, services } = await launchApp();
  services.networkStatus.isOffline.mockResolvedValue(true);
  await pressButton(user, 'Continue with passkey');

  await pressButton(user, 'Try again');

  expect(await screen.findByText('No bets yet')).toBeOnTheScreen();
});

it('says "offline" again when a retry cannot reach the server', async () => {
  const { user, services } = await launchApp();
  services.networkStatus.isOffline.mockResolvedValue(true);
  services.authApi.getLoginOptions.mockRejectedValue(createApiError('unavailable'));
  await pressButton(user, 'Continue with passkey');

  await pressButton(user, 'Try again');

  expect(await screen.findByRole('alert')).toHaveTextContent('No internet connection.');
});

it('repeats the ceremony that failed on "Try again"', async () => {
  const { user, services } = await launchApp();
  services.passkeyClient.create.mockRejectedValueOnce(new PasskeyError('cancelled'));
  await pressButton(user, 'Create account');

  await pressButton(user, 'Try again');

  await screen.findByText('No bets yet');
  expect(services.passkeyClient.create).toHaveBeenCalledTimes(2);
});

describe('on a device without passkeys', () => {
  beforeEach(async () => {
    const services = createTestServices();
    services.passkeyClient.isSupported.mockReturnValue(false);
    await launchApp({ services });
  });

  it('says that it cannot use them', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^This phone cannot use passkeys/);
  });

  it('disables every button', () => {
    expect(screen.queryByRole('button', { disabled: false })).toBeNull();
  });
});

it('offers no retry when the ceremony finds the device unsupported', async () => {
  const { user, services } = await launchApp();
  services.passkeyClient.create.mockRejectedValue(new PasskeyError('unsupported'));

  await pressButton(user, 'Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^This phone cannot use passkeys/);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

describe('on a device that holds records', () => {
  it('explains whose they are before it creates an account', async () => {
    const { user, services } = await renderAppWithBet();
    await signOut(user);

    await pressButton(user, 'Create account');

    expect(await screen.findByText('This phone already has records')).toBeOnTheScreen();
    expect(services.authApi.getRegistrationOptions).not.toHaveBeenCalled();
  });

  it('opens them from that explanation with the existing passkey', async () => {
    const { user } = await renderAppWithBet();
    await signOut(user);

    await pressButton(user, 'Create account');
    await pressButton(user, 'Use existing passkey');

    expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
  });

  it('keeps them when the server does not know the passkey', async () => {
    const { user, services } = await renderAppWithBet();
    await signOut(user);
    services.authApi.verifyLogin.mockRejectedValueOnce(createApiError('unknownCredential'));

    await pressButton(user, 'Continue with passkey');
    await pressButton(user, 'Try again');

    expect(await screen.findByText('Arima Kinen')).toBeOnTheScreen();
  });
});
