import type { SecureStorage } from '@/services/appServices';

const STORAGE_KEY = 'dev.passkeys';

export interface FakePasskey {
  credentialId: string;
  /** The `user.name` of the registration options. */
  label: string;
}

/** Returns the passkeys created on this device, the newest first. */
export async function listPasskeys(storage: SecureStorage): Promise<FakePasskey[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as FakePasskey[];
}

export async function addPasskey(storage: SecureStorage, passkey: FakePasskey): Promise<void> {
  await storage.setItem(STORAGE_KEY, JSON.stringify([passkey, ...(await listPasskeys(storage))]));
}
