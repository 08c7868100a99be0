import type { StoredSession } from './sessionStorage';

/** The reason why the last session ended, which Sign-in displays. */
export type SessionNotice =
  | 'sessionExpired'
  | 'accountDeleted'
  /** The server deleted the account, and deleting its database file failed. */
  | 'wipeFailed'
  /** The server answered the deletion with 401. */
  | 'deletionUnauthorized';

export type SessionState =
  | { status: 'launching' }
  | { status: 'signedOut'; notice: SessionNotice | null }
  | { status: 'signedIn'; session: StoredSession }
  /** The passkey of a deleted account has unlocked its records, to export or erase them. */
  | { status: 'recordsOrphaned'; userId: string };
