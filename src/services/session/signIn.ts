import { AuthApiError, type Session } from '@/services/authApi';
import { PasskeyError, type PasskeyErrorReason } from '@/services/passkeyClient';

import { offerOrphanedRecords } from './orphanedRecords';
import { getRequestFailure, type RequestFailure } from './requestFailure';
import { removeDeletion, storeSession } from './sessionStorage';
import type { SessionStore } from './sessionStore';

export type Ceremony = 'login' | 'registration';
export type SignInFailure = RequestFailure | PasskeyErrorReason | 'unknownCredential';

async function runRegistration({ services }: SessionStore): Promise<Session> {
  const { authApi, passkeyClient } = services;
  const credential = await passkeyClient.create(await authApi.getRegistrationOptions());
  return authApi.verifyRegistration(credential);
}

async function runLogin(store: SessionStore): Promise<Session> {
  const { authApi, passkeyClient } = store.services;
  const credential = await passkeyClient.get(await authApi.getLoginOptions());
  try {
    return await authApi.verifyLogin(credential);
  } catch (error) {
    if (getSignInFailure(error) === 'unknownCredential') {
      await offerOrphanedRecords(store, credential);
    }
    throw error;
  }
}

function getSignInFailure(error: unknown): SignInFailure {
  if (error instanceof AuthApiError) {
    return error.reason === 'unknownCredential' ? error.reason : getRequestFailure(error);
  }
  return error instanceof PasskeyError ? error.reason : 'failed';
}

/** Runs a passkey ceremony and starts its session. Returns the failure, or null on success. */
export async function signIn(
  store: SessionStore,
  ceremony: Ceremony,
): Promise<SignInFailure | null> {
  const { clock, networkStatus, secureStorage } = store.services;
  try {
    if (await networkStatus.isOffline()) {
      return 'offline';
    }
    const issuedSession = await (ceremony === 'login' ? runLogin(store) : runRegistration(store));
    const session = { ...issuedSession, refreshedAtMs: clock.getTimeMs() };
    // A storage failure must not lock the user out: it only costs a sign-in at the next launch.
    await Promise.allSettled([
      storeSession(secureStorage, session),
      // The account exists, so an earlier attempt to delete it had no effect.
      removeDeletion(secureStorage, session.userId),
    ]);
    store.dispatch({ type: 'sessionStarted', session });
    return null;
  } catch (error) {
    return getSignInFailure(error);
  }
}
