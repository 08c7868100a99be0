import { calculateExpiry, type Context, getCurrentTime } from '../context';
import { ApiError } from '../errors';

export const CHALLENGE_LIFETIME_MS = 5 * 60 * 1000;

type StoredChallenge =
  | { challenge: string; ceremony: 'registration'; pendingUserId: string }
  | { challenge: string; ceremony: 'login'; pendingUserId: null };

export async function saveChallenge(
  context: Context,
  { challenge, ceremony, pendingUserId }: StoredChallenge,
): Promise<void> {
  await context.database.query(
    `INSERT INTO challenges (challenge, ceremony, pending_user_id, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [challenge, ceremony, pendingUserId, calculateExpiry(context, CHALLENGE_LIFETIME_MS)],
  );
}

/** Deletes and returns the challenge in one statement, so only one concurrent caller gets it. */
export async function consumeChallenge<Ceremony extends StoredChallenge['ceremony']>(
  context: Context,
  ceremony: Ceremony,
  challenge: string,
): Promise<StoredChallenge & { ceremony: Ceremony }> {
  const { rows } = await context.database.query<StoredChallenge & { ceremony: Ceremony }>(
    `DELETE FROM challenges WHERE challenge = $1 AND ceremony = $2 AND expires_at > $3
     RETURNING challenge, ceremony, pending_user_id AS "pendingUserId"`,
    [challenge, ceremony, getCurrentTime(context)],
  );
  if (!rows[0]) {
    throw new ApiError(
      'invalid_challenge',
      `The ${ceremony} challenge is unknown, used or expired`,
    );
  }
  return rows[0];
}

export async function deleteExpiredChallenges(context: Context): Promise<void> {
  await context.database.query('DELETE FROM challenges WHERE expires_at <= $1', [
    getCurrentTime(context),
  ]);
}
