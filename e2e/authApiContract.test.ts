import { createHttpAuthApi } from '@/services/httpAuthApi';
import { startStandInServer } from '@dev/authServer/standInServer';

import { createSoftwarePasskey } from '../server/test/softwarePasskey';
import { createTestClient } from '../server/test/testClient';
import { createErrorMatcher, setUpServerFixture } from '../server/test/testServer';

const CURRENT_TIME = '2027-01-01T00:00:00Z';

/** Each set-up function registers its hooks, and returns a function that starts a server. */
function setUpRealServer() {
  const { startTestServer, setTime } = setUpServerFixture();
  beforeEach(() => setTime(CURRENT_TIME));
  return startTestServer;
}

function setUpStandIn() {
  let server;
  afterEach(() => server.close());
  return async () => {
    server = await startStandInServer({ clock: { getTimeMs: () => Date.parse(CURRENT_TIME) } });
    return createTestClient(server.url);
  };
}

describe.each([
  ['the real server', setUpRealServer],
  ['the stand-in', setUpStandIn],
])('%s', (_name, setUpServer) => {
  const startServer = setUpServer();
  let testClient;
  let api;
  let passkey;
  let session;

  async function registerPasskey(newPasskey) {
    return api.verifyRegistration(newPasskey.createAttestation(await api.getRegistrationOptions()));
  }

  async function signIn() {
    return api.verifyLogin(passkey.createAssertion(await api.getLoginOptions()));
  }

  beforeEach(async () => {
    testClient = await startServer();
    api = createHttpAuthApi(testClient.serverUrl);
    passkey = createSoftwarePasskey();
    session = await registerPasskey(passkey);
  });

  it('starts a session of 90 days at registration', () => {
    expect(session.expiresAtMs).toBe(Date.parse('2027-04-01T00:00:00Z'));
  });

  it('gives each passkey its own user', async () => {
    const otherSession = await registerPasskey(createSoftwarePasskey());

    expect(otherSession.userId).not.toBe(session.userId);
  });

  it('signs in as the user who registered the passkey', async () => {
    expect(await signIn()).toMatchObject({ userId: session.userId });
  });

  it('refreshes a session without changing its token', async () => {
    expect(await api.refreshSession(session.token)).toEqual(session);
  });

  it.each(['refreshSession', 'deleteAccount'])('rejects an unknown token in %s', async (method) => {
    await expect(api[method]('unknown')).rejects.toMatchObject({ reason: 'invalidSession' });
  });

  it.each(['/auth/register/verify', '/auth/login/verify'])(
    'answers invalid_request to a malformed credential at %s',
    async (path) => {
      const response = await testClient.postJson(path, { id: 'AAAA' });

      expect(response).toMatchObject(createErrorMatcher(400, 'invalid_request'));
    },
  );

  describe('after sign-out', () => {
    let secondSession;

    beforeEach(async () => {
      secondSession = await signIn();
      await api.revokeSession(session.token);
    });

    it.each(['refreshSession', 'deleteAccount'])('rejects the token in %s', async (method) => {
      await expect(api[method](session.token)).rejects.toMatchObject({ reason: 'invalidSession' });
    });

    it('accepts a repeated sign-out', async () => {
      await expect(api.revokeSession(session.token)).resolves.toBeUndefined();
    });

    it("keeps the user's other session", async () => {
      expect(await api.refreshSession(secondSession.token)).toEqual(secondSession);
    });
  });

  describe('after account deletion', () => {
    let secondSession;
    let otherUserSession;

    beforeEach(async () => {
      secondSession = await signIn();
      otherUserSession = await registerPasskey(createSoftwarePasskey());
      await api.deleteAccount(session.token);
    });

    it('does not know the passkey', async () => {
      await expect(signIn()).rejects.toMatchObject({ reason: 'unknownCredential' });
    });

    it('accepts a repeated deletion with the same token', async () => {
      await expect(api.deleteAccount(session.token)).resolves.toBeUndefined();
    });

    it('does not refresh the token that deleted the account', async () => {
      await expect(api.refreshSession(session.token)).rejects.toMatchObject({
        reason: 'invalidSession',
      });
    });

    it.each(['refreshSession', 'deleteAccount'])(
      "rejects the user's other session in %s",
      async (method) => {
        await expect(api[method](secondSession.token)).rejects.toMatchObject({
          reason: 'invalidSession',
        });
      },
    );

    it("keeps another user's session", async () => {
      expect(await api.refreshSession(otherUserSession.token)).toEqual(otherUserSession);
    });
  });
});
