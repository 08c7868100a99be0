import type { AppServices } from '@/services/appServices';
import { storeSession } from '@/services/session/sessionStorage';

import { getDemoCredentialId } from './demoAccount';
import { createLoginCredential } from './passkeys/fakePasskeyClient';

/** Leaves the device as a sign-in to the demo account would: with a session and a database. */
export async function storeDemoSession(services: AppServices): Promise<void> {
  const credential = createLoginCredential(await getDemoCredentialId(services));
  const session = await services.authApi.verifyLogin(credential);
  const connection = await services.databaseFiles.openConnection(session.userId);
  await connection.closeAsync();

  // The server's expiry follows real time, and the app's clock may be fixed at another instant.
  const timeMs = services.clock.getTimeMs();
  await storeSession(services.secureStorage, {
    ...session,
    refreshedAtMs: timeMs,
    expiresAtMs: timeMs + (session.expiresAtMs - Date.now()),
  });
}
