import { useSplashScreen } from '@/hooks/app/useSplashScreen';
import { useAccountDatabase } from '@/hooks/database/useAccountDatabase';
import { useSessionMonitor } from '@/hooks/session/useSessionMonitor';
import { DatabaseFailureScreen } from '@/screens/error/DatabaseFailureScreen';
import { ErrorBoundary } from '@/screens/error/ErrorBoundary';
import { LaunchScreen } from '@/screens/launch/LaunchScreen';
import type { Session } from '@/services/authApi';

import { SignedInApp } from './SignedInApp';

export function AccountRoot({ session }: { session: Session }) {
  const { databaseState, retryOpening } = useAccountDatabase(session.userId);
  useSessionMonitor(session.expiresAtMs);
  useSplashScreen({ isScreenReady: databaseState.status !== 'opening' });

  switch (databaseState.status) {
    case 'opening':
      return <LaunchScreen />;
    case 'failed':
      return <DatabaseFailureScreen failure={databaseState.failure} onRetry={retryOpening} />;
    case 'open':
      // With a boundary at this level, the database stays open when a screen throws.
      return (
        <ErrorBoundary>
          <SignedInApp database={databaseState.database} />
        </ErrorBoundary>
      );
  }
}
