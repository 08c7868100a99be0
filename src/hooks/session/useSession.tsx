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
import type { SessionState } from '@/services/session/sessionState';
import { createSessionStore, type SessionStore } from '@/services/session/sessionStore';
import { signOut } from '@/services/session/signOut';

interface SessionContextValue {
  store: SessionStore;
  databases: AccountDatabases;
}

const SessionContext = createContext<SessionContextValue | null>(null);

// Android can recreate the activity, which mounts a new React root in the same JavaScript runtime.
// Both roots must share the connections, so that the old one closes before the new one opens.
const databasesByServices = new WeakMap<AppServices, AccountDatabases>();

function getAccountDatabases(services: AppServices): AccountDatabases {
  const { clock, createUuid, databaseFiles } = services;
  const databases =
    databasesByServices.get(services) ??
    createAccountDatabases((userId) => databaseFiles.openConnection(userId), {
      createUuid,
      getTimeMs: clock.getTimeMs,
    });
  databasesByServices.set(services, databases);
  return databases;
}

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [value] = useState(() => ({
    store: createSessionStore(services),
    databases: getAccountDatabases(services),
  }));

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
