import { AuthApiError, type AuthApiErrorReason } from '@/services/authApi';
import { launchSession } from '@/services/session/sessionLaunch';
import { storeSession } from '@/services/session/sessionStorage';
import { createSessionStore, type SessionStore } from '@/services/session/sessionStore';

import {
  createTestServices,
  createTestSession,
  TEST_USER_ID,
  type TestServices,
} from './testServices';

/** Returns the services of a device on which TEST_USER_ID has just signed in. */
export async function createSignedInServices(): Promise<TestServices> {
  const services = createTestServices();
  const { clock, databaseFiles, secureStorage } = services;
  await databaseFiles.openConnection(TEST_USER_ID);
  await storeSession(secureStorage, {
    ...createTestSession(clock),
    refreshedAtMs: clock.getTimeMs(),
  });
  return services;
}

/** Runs the session part of an app launch, with no screen. */
export async function launchStore(services: TestServices): Promise<SessionStore> {
  const store = createSessionStore(services);
  await launchSession(store);
  return store;
}

/** Moves the injected clock and runs no timer, as while the app is in the background. */
export function shiftClock({ clock }: TestServices, durationMs: number): void {
  clock.getTimeMs.mockReturnValue(clock.getTimeMs() + durationMs);
}

export function createApiError(reason: AuthApiErrorReason): AuthApiError {
  return new AuthApiError(reason, `Injected failure with reason "${reason}"`);
}
