import { createHash } from 'node:crypto';

import { calculateExpiry, type Context, getCurrentTime } from '../context';

/**
 * A whole hash of an IPv4 address can be reversed by trying every address. At this length about
 * 256 addresses share a hash, and two clients of the same minute still rarely do.
 */
const ADDRESS_HASH_LENGTH_BYTES = 3;

interface RequestCount {
  requestCount: number;
  expiresAt: Date;
}

function hashAddress(address: string): Buffer {
  return createHash('sha256').update(address).digest().subarray(0, ADDRESS_HASH_LENGTH_BYTES);
}

/** Adds one to the count of address. The first request after its expiry starts a new window. */
export async function countRequest(
  context: Context,
  address: string,
  windowMs: number,
): Promise<RequestCount> {
  const { rows } = await context.database.query<RequestCount>(
    `INSERT INTO request_counts AS stored (address_hash, request_count, expires_at)
     VALUES ($1, 1, $2)
     ON CONFLICT (address_hash) DO UPDATE SET
       request_count = CASE WHEN stored.expires_at > $3 THEN stored.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > $3 THEN stored.expires_at ELSE $2 END
     RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
    [hashAddress(address), calculateExpiry(context, windowMs), getCurrentTime(context)],
  );
  if (!rows[0]) {
    throw new Error('The upsert into request_counts returned no row');
  }
  return rows[0];
}

export async function deleteExpiredRequestCounts(context: Context): Promise<void> {
  await context.database.query('DELETE FROM request_counts WHERE expires_at <= $1', [
    getCurrentTime(context),
  ]);
}
