import { useSplashScreen } from '@/hooks/app/useSplashScreen';
import { SessionProvider, useSessionState } from '@/hooks/session/useSession';
import { OrphanedRecordsScreen } from '@/screens/deleteAccount/OrphanedRecordsScreen';
import { LaunchScreen } from '@/screens/launch/LaunchScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';

import { AccountRoot } from './AccountRoot';

function SessionSwitch() {
  const state = useSessionState();
  useSplashScreen({ isScreenReady: state.status === 'signedOut' });

  switch (state.status) {
    case 'launching':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignInScreen sessionNotice={state.notice} />;
    case 'recordsOrphaned':
      return <OrphanedRecordsScreen userId={state.userId} />;
    case 'signedIn':
      return <AccountRoot key={state.session.userId} session={state.session} />;
  }
}

/** Mounts an account's database, query cache and screens only while that account is signed in. */
export function AuthBoundary() {
  return (
    <SessionProvider>
      <SessionSwitch />
    </SessionProvider>
  );
}
