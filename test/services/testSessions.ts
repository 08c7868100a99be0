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

/** Stores a session of TEST_USER_ID that was issued at the clock's current time. */
export function storeTestSession({ clock, secureStorage }: TestServices): Promise<void> {
  return storeSession(secureStorage, {
    ...createTestSession(clock),
    refreshedAtMs: clock.getTimeMs(),
  });
}

/** Returns the services of a device on which TEST_USER_ID has just signed in. */
export async function createSignedInServices(): Promise<TestServices> {
  const services = createTestServices();
  await services.databaseFiles.openConnection(TEST_USER_ID);
  await storeTestSession(services);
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
