import { readSession, removeSession, storeSession } from '@/services/session/sessionStorage';

import { nativeSecureStorage } from './secureStorage';

const SESSION = { userId: 'user-1', token: 'token-1', expiresAtMs: 2000, refreshedAtMs: 1000 };

const mockKeychain = { items: new Map(), isLocked: false };

// Follows Apple's rules for kSecAttrAccessible, with the library's default of WHEN_UNLOCKED.
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: async (key, value, { keychainAccessible = 'whenUnlocked' } = {}) => {
    mockKeychain.items.set(key, { value, keychainAccessible });
  },
  getItemAsync: async (key) => {
    const item = mockKeychain.items.get(key);
    if (mockKeychain.isLocked && item?.keychainAccessible.startsWith('whenUnlocked')) {
      throw new Error('User interaction is not allowed');
    }
    return item?.value ?? null;
  },
  deleteItemAsync: async (key) => void mockKeychain.items.delete(key),
}));

function restoreBackupOnAnotherDevice() {
  mockKeychain.items = new Map(
    [...mockKeychain.items].filter(([, item]) => !item.keychainAccessible.endsWith('DeviceOnly')),
  );
}

beforeEach(async () => {
  mockKeychain.isLocked = false;
  await storeSession(nativeSecureStorage, SESSION);
});

it('reads the session while the phone is locked', async () => {
  mockKeychain.isLocked = true;

  expect(await readSession(nativeSecureStorage)).toEqual(SESSION);
});

it('has no session after its removal', async () => {
  await removeSession(nativeSecureStorage);

  expect(await readSession(nativeSecureStorage)).toBeNull();
});

it('has no session after a backup is restored on another device', async () => {
  restoreBackupOnAnotherDevice();

  expect(await readSession(nativeSecureStorage)).toBeNull();
});
