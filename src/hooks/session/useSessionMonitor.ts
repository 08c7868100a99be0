import { useEffect } from 'react';
import { AppState } from 'react-native';

import { DAY_MS } from '@/domain/dates';
import { lockSessionIfExpired, refreshSessionIfDue } from '@/services/session/sessionRefresh';

import { useSessionContext } from './useSession';

/** Checks the session on mount, on return to the foreground, daily, and at expiresAtMs. */
export function useSessionMonitor(expiresAtMs: number): void {
  const { store } = useSessionContext();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let pendingRefresh: Promise<void> | undefined;

    function checkSession() {
      const remainingMs = expiresAtMs - store.services.clock.getTimeMs();
      clearTimeout(timer);
      timer = setTimeout(checkSession, Math.min(remainingMs, DAY_MS));

      void lockSessionIfExpired(store);
      pendingRefresh ??= refreshSessionIfDue(store).finally(() => {
        pendingRefresh = undefined;
      });
    }

    checkSession();
    // Timers do not run while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        checkSession();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store, expiresAtMs]);
}
