import type { LoginCredential } from '@/services/passkeyClient';

import type { SessionStore } from './sessionStore';

/** The server registers each passkey with its userId as the user handle, in base64url. */
export function getUserHandle(userId: string): string {
  return btoa(userId).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/**
 * For a credential whose account the server no longer has, offers to export the records that it left
 * on this device. The system verified the user before it returned credential, so only their owner
 * gets the offer.
 */
export async function offerOrphanedRecords(
  { services, dispatch }: SessionStore,
  credential: LoginCredential,
): Promise<void> {
  const userIds = await services.databaseFiles.listUserIds();
  const userId = userIds.find((id) => getUserHandle(id) === credential.response.userHandle);
  if (userId !== undefined) {
    dispatch({ type: 'orphanedRecordsFound', userId });
  }
}
