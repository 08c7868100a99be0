import { NativeModules } from 'react-native';
import { Passkey } from 'react-native-passkey';

import { nativePasskeyClient } from './passkeyClient';

// Only the native module is replaced, so the library's own error mapping runs.
jest.mock('react-native-passkey', () => {
  jest.requireActual('react-native').NativeModules.Passkey = { create: jest.fn(), get: jest.fn() };
  return jest.requireActual('react-native-passkey');
});

const LOGIN_OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'hanasa.example' };
const REGISTRATION_OPTIONS = {
  challenge: 'Y2hhbGxlbmdl',
  rp: { id: 'hanasa.example', name: 'Hanasa' },
  user: { id: 'dXNlcg', name: 'Hanasa 3F9A1C', displayName: 'Hanasa 3F9A1C' },
  pubKeyCredParams: [],
};

const isSupported = jest.spyOn(Passkey, 'isSupported');
// The first use of Passkey, above, has run the mock's factory.
const NativePasskey = NativeModules.Passkey;

beforeEach(() => {
  jest.clearAllMocks();
  isSupported.mockReturnValue(true);
});

it('passes the registration options to the platform', async () => {
  NativePasskey.create.mockResolvedValueOnce('{}');

  await nativePasskeyClient.create(REGISTRATION_OPTIONS);

  expect(JSON.parse(NativePasskey.create.mock.calls[0][0])).toEqual(REGISTRATION_OPTIONS);
});

it('creates a platform key, never a security key', async () => {
  NativePasskey.create.mockResolvedValueOnce('{}');

  await nativePasskeyClient.create(REGISTRATION_OPTIONS);

  const [, forcePlatformKey, forceSecurityKey] = NativePasskey.create.mock.lastCall;
  expect([forcePlatformKey, forceSecurityKey]).toEqual([true, false]);
});

it('returns the credential that the platform signed with', async () => {
  NativePasskey.get.mockResolvedValueOnce('{"id":"credential-1"}');

  expect(await nativePasskeyClient.get(LOGIN_OPTIONS)).toEqual({ id: 'credential-1' });
});

it.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noCredentials'],
  ['NotSupported', 'unsupported'],
  ['RequestFailed', 'failed'],
  ['TimedOut', 'failed'],
  ['NotConfigured', 'failed'],
  [undefined, 'failed'],
])('maps the native code %s of a login to reason %s', async (code, reason) => {
  NativePasskey.get.mockRejectedValueOnce({ code });

  await expect(nativePasskeyClient.get(LOGIN_OPTIONS)).rejects.toMatchObject({
    name: 'PasskeyError',
    reason,
  });
});

it('reports a registration with no credential provider as unsupported', async () => {
  NativePasskey.create.mockRejectedValueOnce({ code: 'NoCreateOption' });

  await expect(nativePasskeyClient.create(REGISTRATION_OPTIONS)).rejects.toMatchObject({
    name: 'PasskeyError',
    reason: 'unsupported',
  });
});

it('is unsupported where the library is', () => {
  isSupported.mockReturnValue(false);

  expect(nativePasskeyClient.isSupported()).toBe(false);
});
