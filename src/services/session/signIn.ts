import type { AppServices } from '@/services/appServices';
import { AuthApiError, type Session } from '@/services/authApi';
import { PasskeyError, type PasskeyErrorReason } from '@/services/passkeyClient';

import { getRequestFailure, type RequestFailure } from './requestFailure';
import { removeDeletion, storeSession } from './sessionStorage';
import type { SessionStore } from './sessionStore';

export type Ceremony = 'login' | 'registration';
export type SignInFailure = RequestFailure | PasskeyErrorReason | 'unknownCredential';

async function runCeremony(
  { authApi, passkeyClient }: AppServices,
  ceremony: Ceremony,
): Promise<Session> {
  if (ceremony === 'registration') {
    const options = await authApi.getRegistrationOptions();
    return authApi.verifyRegistration(await passkeyClient.create(options));
  }
  const options = await authApi.getLoginOptions();
  return authApi.verifyLogin(await passkeyClient.get(options));
}

function getSignInFailure(error: unknown): SignInFailure {
  if (error instanceof AuthApiError) {
    return error.reason === 'unknownCredential' ? error.reason : getRequestFailure(error);
  }
  return error instanceof PasskeyError ? error.reason : 'failed';
}

/** Runs a passkey ceremony and starts its session. Returns the failure, or null on success. */
export async function signIn(
  { services, dispatch }: SessionStore,
  ceremony: Ceremony,
): Promise<SignInFailure | null> {
  const { clock, networkStatus, secureStorage } = services;
  try {
    if (await networkStatus.isOffline()) {
      return 'offline';
    }
    const issuedSession = await runCeremony(services, ceremony);
    const session = { ...issuedSession, refreshedAtMs: clock.getTimeMs() };
    // A storage failure must not lock the user out: it only costs a sign-in at the next launch.
    await Promise.allSettled([
      storeSession(secureStorage, session),
      // The account exists, so an earlier attempt to delete it had no effect.
      removeDeletion(secureStorage, session.userId),
    ]);
    dispatch({ type: 'sessionStarted', session });
    return null;
  } catch (error) {
    return getSignInFailure(error);
  }
}
