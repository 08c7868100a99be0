import { expect, test } from '@playwright/test';

import { createHttpAuthApi } from '@/services/httpAuthApi';

import { startServerProcess } from '../server/test/serverProcess';
import { createTestDatabase } from '../server/test/testDatabase';
import { TEST_ENVIRONMENT } from '../server/test/testEnvironment';

const RELYING_PARTY_URL = `https://${TEST_ENVIRONMENT.RP_ID}/`;

let database;
let server;

test.beforeAll(async () => {
  database = await createTestDatabase();
  server = await startServerProcess({ DATABASE_URL: database.url });
});

test.afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

test.beforeEach(async ({ page, context }) => {
  // Playwright answers this request itself, which gives the page the origin that iOS reports.
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(RELYING_PARTY_URL);
  await addVirtualAuthenticator(await context.newCDPSession(page));
});

async function addVirtualAuthenticator(devToolsSession) {
  await devToolsSession.send('WebAuthn.enable');
  await devToolsSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function createCredential(options) {
  const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
  return (await navigator.credentials.create({ publicKey })).toJSON();
}

async function getCredential(options) {
  const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
  return (await navigator.credentials.get({ publicKey })).toJSON();
}

test('a passkey registers, signs in, refreshes and deletes on the real server', async ({
  page,
}) => {
  const api = createHttpAuthApi(server.url);
  async function signIn() {
    return api.verifyLogin(await page.evaluate(getCredential, await api.getLoginOptions()));
  }

  const credential = await page.evaluate(createCredential, await api.getRegistrationOptions());
  const { userId } = await api.verifyRegistration(credential);

  const { token } = await signIn();
  expect(await api.refreshSession(token)).toMatchObject({ userId, token });

  await api.deleteAccount(token);
  await expect(signIn()).rejects.toMatchObject({ reason: 'unknownCredential' });
});
