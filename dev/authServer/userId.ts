/** The length of the real server's UUIDs, which bounds the length of a database file name. */
const MAX_USER_ID_LENGTH = 36;

/**
 * Returns the id of the stand-in account that owns credentialId. It needs no stored state, so a
 * passkey keeps its account when the stand-in restarts.
 */
export function deriveUserId(credentialId: string): string {
  return `dev-${credentialId}`.slice(0, MAX_USER_ID_LENGTH);
}
