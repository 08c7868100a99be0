import { createHash, randomBytes } from 'node:crypto';

import { calculateExpiry, type Context, getCurrentTime } from '../context';
import { ApiError } from '../errors';

const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const TOKEN_LENGTH_BYTES = 32;

export interface Session {
  userId: string;
  token: string;
  expiresAt: Date;
}

/** A token is 256 random bits, so its hash needs neither a salt nor a slow algorithm. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function createInvalidSessionError(): ApiError {
  return new ApiError('invalid_session', 'The session token is expired, revoked or unknown');
}

export async function createSession(context: Context, userId: string): Promise<Session> {
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
  const expiresAt = calculateExpiry(context, SESSION_LIFETIME_MS);
  // The row lock turns a concurrent account deletion into no row, not a foreign key violation.
  const { rowCount } = await context.database.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     SELECT $1, id, $2 FROM users WHERE id = $3 FOR KEY SHARE`,
    [hashToken(token), expiresAt, userId],
  );
  if (rowCount === 0) {
    throw new ApiError('unknown_credential', 'The account was deleted during sign-in');
  }
  return { userId, token, expiresAt };
}

/** Restarts the session's lifetime. The token is not rotated, so a lost response is harmless. */
export async function refreshSession(context: Context, token: string): Promise<Session> {
  const expiresAt = calculateExpiry(context, SESSION_LIFETIME_MS);
  const { rows } = await context.database.query<{ userId: string }>(
    `UPDATE sessions SET expires_at = $1 WHERE token_hash = $2 AND expires_at > $3
     RETURNING user_id AS "userId"`,
    [expiresAt, hashToken(token), getCurrentTime(context)],
  );
  if (!rows[0]) {
    throw createInvalidSessionError();
  }
  return { userId: rows[0].userId, token, expiresAt };
}

/** Idempotent: an unknown token is not an error. */
export async function revokeSession({ database }: Context, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

export async function deleteExpiredSessions(context: Context): Promise<void> {
  await context.database.query('DELETE FROM sessions WHERE expires_at <= $1', [
    getCurrentTime(context),
  ]);
}
