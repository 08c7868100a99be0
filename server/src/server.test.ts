import { createErrorMatcher, setUpServerFixture } from '../test/testServer';

const { startTestServer, getDatabase } = setUpServerFixture();

it('forbids caching of a response', async () => {
  const client = await startTestServer();

  const { headers } = await client.postJson('/auth/login/options');

  expect(headers.get('Cache-Control')).toBe('no-store');
});

describe('two instances', () => {
  it('apply a migration once when they start together', async () => {
    await Promise.all([startTestServer(), startTestServer()]);

    const rows = await getDatabase().queryRows(
      "SELECT id FROM migrations WHERE name LIKE '%create-accounts'",
    );
    expect(rows).toHaveLength(1);
  });

  it("accept each other's challenges", async () => {
    const firstClient = await startTestServer();
    const secondClient = await startTestServer();
    const { passkey } = await firstClient.createAccount();

    const assertion = passkey.createAssertion(await firstClient.getLoginOptions());

    expect(await secondClient.verifyLogin(assertion)).toMatchObject({ status: 200 });
  });

  it("see each other's revocations", async () => {
    const firstClient = await startTestServer();
    const secondClient = await startTestServer();
    const { token } = await firstClient.createAccount();

    await secondClient.revokeSession(token);

    expect(await firstClient.refreshSession(token)).toMatchObject({ status: 401 });
  });
});

describe('the rate limit', () => {
  const RATE_LIMITED = createErrorMatcher(429, 'rate_limited');

  function startLimitedServer(environment = {}) {
    return startTestServer({ RATE_LIMIT_PER_MINUTE: '1', ...environment });
  }

  function sendForwardedRequest(client, forwardedFor) {
    const headers = { 'X-Forwarded-For': forwardedFor };
    return client.sendRequest('/auth/login/options', { method: 'POST', headers });
  }

  it.each([
    ['POST', '/auth/register/options'],
    ['POST', '/auth/register/verify'],
    ['POST', '/auth/login/options'],
    ['POST', '/auth/login/verify'],
    ['POST', '/auth/refresh'],
    ['POST', '/auth/logout'],
    ['DELETE', '/account'],
  ])('applies to %s %s', async (method, path) => {
    const client = await startLimitedServer();
    await client.getLoginOptions();

    expect(await client.sendRequest(path, { method })).toMatchObject(RATE_LIMITED);
  });

  it('does not apply to the health check', async () => {
    const client = await startLimitedServer();
    await client.sendRequest('/health');

    expect(await client.sendRequest('/health')).toMatchObject({ status: 200 });
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const client = await startLimitedServer({ TRUSTED_PROXIES: '127.0.0.1' });
    await sendForwardedRequest(client, '192.0.2.1');

    expect(await sendForwardedRequest(client, '192.0.2.2')).toMatchObject({ status: 200 });
  });

  it('uses the address that the trusted proxy appended, not one that the client sent', async () => {
    const client = await startLimitedServer({ TRUSTED_PROXIES: '127.0.0.1' });
    await sendForwardedRequest(client, '192.0.2.1');

    expect(await sendForwardedRequest(client, '192.0.2.2, 192.0.2.1')).toMatchObject(RATE_LIMITED);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const client = await startLimitedServer();
    await sendForwardedRequest(client, '192.0.2.1');

    expect(await sendForwardedRequest(client, '192.0.2.2')).toMatchObject(RATE_LIMITED);
  });
});
