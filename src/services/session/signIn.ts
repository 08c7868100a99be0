import { AuthApiError, type Session } from '@/services/authApi';
import {
  type LoginOptions,
  PasskeyError,
  type PasskeyErrorReason,
  type RegistrationCredential,
} from '@/services/passkeyClient';

import { unlockOrphanedRecords } from './orphanedRecords';
import { getRequestFailure, hasErrorReason, type RequestFailure } from './requestFailure';
import { storeSession } from './sessionStorage';
import type { SessionStore } from './sessionStore';

export type Ceremony = 'login' | 'registration';
export type SignInFailure = RequestFailure | PasskeyErrorReason | 'unknownCredential';

async function runLogin(
  store: SessionStore,
  allowCredentials?: LoginOptions['allowCredentials'],
): Promise<Session> {
  const { authApi, passkeyClient } = store.services;
  const options = await authApi.getLoginOptions();
  const credential = await passkeyClient.get({ ...options, allowCredentials });
  try {
    return await authApi.verifyLogin(credential);
  } catch (error) {
    if (hasErrorReason(error, 'unknownCredential')) {
      await unlockOrphanedRecords(store, credential);
    }
    throw error;
  }
}

async function startSession({ services, setState }: SessionStore, issuedSession: Session) {
  const session = { ...issuedSession, refreshedAtMs: services.clock.getTimeMs() };
  // A storage failure must not lock the user out: the next launch then requires a sign-in.
  await storeSession(services.secureStorage, session).catch(() => undefined);
  setState({ status: 'signedIn', session });
}

async function getSignInFailure(store: SessionStore, error: unknown): Promise<SignInFailure> {
  if (error instanceof AuthApiError) {
    return error.reason === 'unknownCredential'
      ? error.reason
      : getRequestFailure(error, store.services.networkStatus);
  }
  return error instanceof PasskeyError ? error.reason : 'failed';
}

/** Returns signIn, whose attempts share their state while the Sign-in screen stays mounted. */
export function createSignInFlow(store: SessionStore) {
  const { authApi, networkStatus, passkeyClient } = store.services;
  let attemptCount = 0;
  /** A passkey that this flow saved, and whose registration the server has not confirmed. */
  let savedCredential: RegistrationCredential | null = null;

  async function runRegistration(): Promise<Session> {
    savedCredential = await passkeyClient.create(await authApi.getRegistrationOptions());
    return authApi.verifyRegistration(savedCredential);
  }

  /** Resends credential, in case its request was lost. If the server rejects it, logs in with it. */
  async function resumeRegistration(credential: RegistrationCredential): Promise<Session> {
    try {
      return await authApi
        .verifyRegistration(credential)
        .catch(() => runLogin(store, [{ type: 'public-key', id: credential.id }]));
    } catch (error) {
      if (hasErrorReason(error, 'unknownCredential')) {
        savedCredential = null;
      }
      throw error;
    }
  }

  function runCeremony(ceremony: Ceremony): Promise<Session> {
    if (ceremony === 'login') {
      return runLogin(store);
    }
    return savedCredential ? resumeRegistration(savedCredential) : runRegistration();
  }

  /** Runs a passkey ceremony and starts its session. Returns the failure, or null on success. */
  async function signIn(ceremony: Ceremony): Promise<SignInFailure | null> {
    attemptCount += 1;
    try {
      // networkStatus can report a stale "offline", so a retry always sends the request.
      if (attemptCount === 1 && (await networkStatus.isOffline())) {
        return 'offline';
      }
      await startSession(store, await runCeremony(ceremony));
      return null;
    } catch (error) {
      return getSignInFailure(store, error);
    }
  }

  return { signIn };
}
