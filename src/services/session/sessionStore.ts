import type { AppServices } from '@/services/appServices';

import type { SessionState } from './sessionState';
import type { StoredSession } from './sessionStorage';

/**
 * Holds the session state outside React, so that an operation can read the current state after a
 * network call and discard a response that belongs to an ended session.
 */
export interface SessionStore {
  services: AppServices;
  getState: () => SessionState;
  setState: (state: SessionState) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createSessionStore(services: AppServices): SessionStore {
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'launching' };

  return {
    services,
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function getActiveSession(store: SessionStore): StoredSession | null {
  const state = store.getState();
  return state.status === 'signedIn' ? state.session : null;
}
