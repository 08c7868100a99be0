import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { type AccountDatabases, createAccountDatabases } from '@/database/accountDatabases';
import { useRequiredContext } from '@/hooks/app/useRequiredContext';
import { useServices } from '@/hooks/app/useServices';
import type { AppServices } from '@/services/appServices';
import { launchSession } from '@/services/session/sessionLaunch';
import type { SessionState } from '@/services/session/sessionReducer';
import { createSessionStore, type SessionStore } from '@/services/session/sessionStore';
import { signOut } from '@/services/session/signOut';

interface SessionContextValue {
  store: SessionStore;
  databases: AccountDatabases;
}

const SessionContext = createContext<SessionContextValue | null>(null);

function createContextValue(services: AppServices): SessionContextValue {
  const { clock, createUuid, databaseFiles } = services;
  return {
    store: createSessionStore(services),
    databases: createAccountDatabases(databaseFiles.openConnection, {
      createUuid,
      getTimeMs: clock.getTimeMs,
    }),
  };
}

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [value] = useState(() => createContextValue(services));

  useEffect(() => {
    void launchSession(value.store);
  }, [value]);

  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSessionContext(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSessionState(): SessionState {
  const { store } = useSessionContext();
  return useSyncExternalStore(store.subscribe, store.getState);
}

export function useSignOut(): () => void {
  const { store } = useSessionContext();
  return () => void signOut(store);
}
