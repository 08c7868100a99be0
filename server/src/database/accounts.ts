import type { WebAuthnCredential } from '@simplewebauthn/server';

import { type Context, getCurrentTime } from '../context';
import { ApiError } from '../errors';
import { createInvalidSessionError, hashToken } from './sessions';

/** Inserts the user and the credential in one statement, so that neither exists alone. */
export async function createAccount(
  context: Context,
  userId: string,
  credential: WebAuthnCredential,
): Promise<void> {
  const { rowCount } = await context.database.query(
    `WITH new_credential AS (
       INSERT INTO credentials (id, user_id, public_key, counter) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO NOTHING
       RETURNING user_id
     )
     INSERT INTO users (id, created_at) SELECT user_id, $5 FROM new_credential`,
    [credential.id, userId, credential.publicKey, credential.counter, getCurrentTime(context)],
  );
  if (rowCount === 0) {
    throw new ApiError('credential_exists', 'The credential id is already registered');
  }
}

/**
 * Deletes the user of token, with its credentials and sessions. It succeeds again for the token
 * that deleted an account, so the app can retry after a lost response.
 */
export async function deleteAccount(context: Context, token: string): Promise<void> {
  const tokenHash = hashToken(token);
  await context.database.query(
    `WITH deleted_user AS (
       DELETE FROM users
       WHERE id = (SELECT user_id FROM sessions WHERE token_hash = $1 AND expires_at > $2)
       RETURNING id
     )
     INSERT INTO deletion_tokens (token_hash) SELECT $1 FROM deleted_user`,
    [tokenHash, getCurrentTime(context)],
  );
  // A separate statement also sees the row that a concurrent request has just committed.
  const { rowCount } = await context.database.query(
    'SELECT 1 FROM deletion_tokens WHERE token_hash = $1',
    [tokenHash],
  );
  if (rowCount === 0) {
    throw createInvalidSessionError();
  }
}
