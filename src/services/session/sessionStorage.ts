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

const storedDeletionSchema = z.object({
  userId: z.string(),
  /** Only version 1.0.0 wrote this field. It is true for a deletion that got no 204. */
  isDeletionPending: z.boolean().optional(),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;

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

/** Returns the ids of the accounts whose deletion got a 204, and whose wipe has not finished. */
export async function listPendingWipes(storage: SecureStorage): Promise<string[]> {
  const deletions = parseItem(await storage.getItem(DELETIONS_KEY), z.array(storedDeletionSchema));
  return (deletions ?? []).filter((item) => !item.isDeletionPending).map(({ userId }) => userId);
}

function storePendingWipes(storage: SecureStorage, userIds: string[]): Promise<void> {
  return userIds.length === 0
    ? storage.deleteItem(DELETIONS_KEY)
    : storage.setItem(DELETIONS_KEY, JSON.stringify(userIds.map((userId) => ({ userId }))));
}

export async function addPendingWipe(storage: SecureStorage, userId: string): Promise<void> {
  await storePendingWipes(storage, [...(await listPendingWipes(storage)), userId]);
}

export async function removePendingWipe(storage: SecureStorage, userId: string): Promise<void> {
  const otherUserIds = (await listPendingWipes(storage)).filter((id) => id !== userId);
  await storePendingWipes(storage, otherUserIds);
}

/** Removes the deletions that got no 204, which version 1.0.0 stored with their tokens. */
export async function removeUnconfirmedDeletions(storage: SecureStorage): Promise<void> {
  await storePendingWipes(storage, await listPendingWipes(storage));
}
