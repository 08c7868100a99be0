import { z } from 'zod';

import type { SecureStorage } from '@/services/appServices';

const SESSION_KEY = 'session';
const DELETIONS_KEY = 'accountDeletions';

const storedSessionSchema = z.object({
  userId: z.string(),
  token: z.string(),
  expiresAtMs: z.number(),
  /** When the server last issued or extended the session, by the device clock. */
  refreshedAtMs: z.number(),
});

// A deletion is stored apart from the session, so that its token survives a sign-out, an expiry
// and a sign-in to another account.
const accountDeletionSchema = z.object({
  userId: z.string(),
  token: z.string(),
  /** True until the server's 204 arrives. After that only the local wipe remains. */
  isDeletionPending: z.boolean(),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

/** Returns null when text is missing, is not JSON or does not match schema. */
function parseItem<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function readSession(storage: SecureStorage): Promise<StoredSession | null> {
  return parseItem(await storage.getItem(SESSION_KEY), storedSessionSchema);
}

export function storeSession(storage: SecureStorage, session: StoredSession): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(SESSION_KEY);
}

/** Removes the stored session if it belongs to userId. */
export async function removeAccountSession(storage: SecureStorage, userId: string): Promise<void> {
  if ((await readSession(storage))?.userId === userId) {
    await removeSession(storage);
  }
}

/** Returns the account deletions that were started on this device and have not finished. */
export async function listDeletions(storage: SecureStorage): Promise<AccountDeletion[]> {
  return parseItem(await storage.getItem(DELETIONS_KEY), z.array(accountDeletionSchema)) ?? [];
}

async function listOtherDeletions(storage: SecureStorage, userId: string) {
  return (await listDeletions(storage)).filter((deletion) => deletion.userId !== userId);
}

export async function storeDeletion(
  storage: SecureStorage,
  deletion: AccountDeletion,
): Promise<void> {
  const otherDeletions = await listOtherDeletions(storage, deletion.userId);
  await storage.setItem(DELETIONS_KEY, JSON.stringify([...otherDeletions, deletion]));
}

export async function removeDeletion(storage: SecureStorage, userId: string): Promise<void> {
  await storage.setItem(DELETIONS_KEY, JSON.stringify(await listOtherDeletions(storage, userId)));
}
