import type { LoginCredential } from '@/services/passkeyClient';

import type { SessionStore } from './sessionStore';

/** The server registers each passkey with its userId as the user handle, in base64url. */
export function getUserHandle(userId: string): string {
  return btoa(userId).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/**
 * Unlocks the records on this device that belong to credential, whose account the server does not
 * have. The system verified the user before it returned credential.
 */
export async function unlockOrphanedRecords(
  { services, setState }: SessionStore,
  credential: LoginCredential,
): Promise<void> {
  const userIds = await services.databaseFiles.listUserIds();
  const userId = userIds.find((id) => getUserHandle(id) === credential.response.userHandle);
  if (userId !== undefined) {
    setState({ status: 'recordsOrphaned', userId });
  }
}
