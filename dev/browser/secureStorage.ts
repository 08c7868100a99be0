import type { SecureStorage } from '@/services/appServices';

/** Not encrypted: it holds only the stand-in server's sessions. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
