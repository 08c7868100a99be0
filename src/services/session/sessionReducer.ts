import type { AccountDeletion, StoredSession } from './sessionStorage';

/** What Sign-in has to tell the user about how the last session ended. */
export type SessionNotice =
  | 'sessionExpired'
  | 'accountDeleted'
  /** The server deleted the account, and deleting its database file failed. */
  | 'wipeFailed'
  /** The server answered the deletion with 401. */
  | 'deletionUnauthorized'
  | 'deletionPending';

export type SessionState =
  | { status: 'launching' }
  | { status: 'signedOut'; notice: SessionNotice | null }
  | { status: 'signedIn'; session: StoredSession }
  | { status: 'deletionPending'; deletion: AccountDeletion }
  /** The passkey of a deleted account has unlocked its records, for export only. */
  | { status: 'recordsOrphaned'; userId: string };

export type SessionAction =
  | { type: 'sessionStarted' | 'sessionRefreshed'; session: StoredSession }
  | { type: 'sessionEnded'; notice: SessionNotice | null }
  | { type: 'pendingDeletionFound'; deletion: AccountDeletion }
  | { type: 'orphanedRecordsFound'; userId: string };

export function reduceSession(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case 'sessionStarted':
    case 'sessionRefreshed':
      return { status: 'signedIn', session: action.session };
    case 'sessionEnded':
      return { status: 'signedOut', notice: action.notice };
    case 'pendingDeletionFound':
      // The offer to retry never interrupts an account that is open.
      return state.status === 'signedIn'
        ? state
        : { status: 'deletionPending', deletion: action.deletion };
    case 'orphanedRecordsFound':
      return { status: 'recordsOrphaned', userId: action.userId };
  }
}
