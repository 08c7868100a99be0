import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

it('returns a stored value', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  expect(await nativeSecureStorage.getItem('session')).toBe('token');
});

it('returns null for a deleted key', async () => {
  await nativeSecureStorage.setItem('session', 'token');
  await nativeSecureStorage.deleteItem('session');

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
});

it('stores a value so that no backup carries it to another device', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
