import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { launchSession } from '@/services/session/sessionLaunch';
import { type Ceremony, createSignInFlow, type SignInFailure } from '@/services/session/signIn';

import { useSessionContext } from './useSession';

export type SignInState =
  | { status: 'idle' }
  /** The user asked for a new account on a device that holds the records of another. */
  | { status: 'confirmingRegistration' }
  | { status: 'inProgress'; ceremony: Ceremony }
  | { status: 'failed'; ceremony: Ceremony; failure: SignInFailure };

export function useSignIn() {
  const { databaseFiles, passkeyClient } = useServices();
  const { store } = useSessionContext();
  const [{ signIn }] = useState(() => createSignInFlow(store));
  const [state, setState] = useState<SignInState>({ status: 'idle' });

  async function runCeremony(ceremony: Ceremony) {
    setState({ status: 'inProgress', ceremony });
    const failure = await signIn(ceremony);
    if (failure) {
      setState({ status: 'failed', ceremony, failure });
    }
  }

  async function requestRegistration() {
    setState({ status: 'inProgress', ceremony: 'registration' });
    if ((await databaseFiles.listUserIds()).length > 0) {
      setState({ status: 'confirmingRegistration' });
    } else {
      await runCeremony('registration');
    }
  }

  return {
    state,
    isSupported: passkeyClient.isSupported(),
    startCeremony: (ceremony: Ceremony) => void runCeremony(ceremony),
    requestRegistration: () => void requestRegistration(),
    resetState: () => setState({ status: 'idle' }),
    resumeWipe: () => void launchSession(store),
  };
}
