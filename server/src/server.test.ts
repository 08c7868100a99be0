import { sendIncompleteRequest } from '../test/incompleteRequest';
import { setUpServerFixture } from '../test/testServer';

const { startTestServer, getDatabase } = setUpServerFixture();

it('forbids caching of a response', async () => {
  const client = await startTestServer();

  const { headers } = await client.postJson('/auth/login/options');

  expect(headers.get('Cache-Control')).toBe('no-store');
});

it('closes a connection whose request is incomplete after REQUEST_TIMEOUT_MS', async () => {
  const client = await startTestServer({ REQUEST_TIMEOUT_MS: '300' });

  const { durationMs } = await sendIncompleteRequest(client.serverUrl);

  expect(await durationMs).toBeGreaterThanOrEqual(300);
  expect(await durationMs).toBeLessThan(5000);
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
