import type { WebAuthnCredential } from '@simplewebauthn/server';

import type { Context } from '../context';
import { ApiError } from '../errors';

interface CredentialRow {
  userId: string;
  publicKey: Buffer;
  /** pg returns bigint as a string. */
  counter: string;
}

export async function getCredential(
  { database }: Context,
  id: string,
): Promise<WebAuthnCredential & { userId: string }> {
  const { rows } = await database.query<CredentialRow>(
    'SELECT user_id AS "userId", public_key AS "publicKey", counter FROM credentials WHERE id = $1',
    [id],
  );
  if (!rows[0]) {
    throw new ApiError('unknown_credential', 'No account has this credential id');
  }
  const { userId, publicKey, counter } = rows[0];
  return { id, userId, publicKey: new Uint8Array(publicKey), counter: Number(counter) };
}

/**
 * Stores the signature counter. It is compared again here, because a concurrent sign-in may have
 * raised it since getCredential. Synced passkeys always report 0.
 */
export async function updateCounter(
  { database }: Context,
  id: string,
  counter: number,
): Promise<void> {
  const { rowCount } = await database.query(
    'UPDATE credentials SET counter = $1 WHERE id = $2 AND (counter < $1 OR counter = 0)',
    [counter, id],
  );
  if (rowCount === 0) {
    throw new ApiError('verification_failed', `counter ${counter} is not above the stored counter`);
  }
}
