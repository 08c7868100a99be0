import { createErrorMatcher, setUpServerFixture } from '../../test/testServer';

const INVALID_SESSION = createErrorMatcher(401, 'invalid_session');

const { startTestServer, getDatabase, setTime } = setUpServerFixture();
let client;
let account;

beforeEach(async () => {
  client = await startTestServer();
  account = await client.createAccount();
});

it('stores a token as its SHA-256 hash', async () => {
  const rows = await getDatabase().queryRows(
    `SELECT user_id FROM sessions WHERE token_hash = sha256('${account.token}')`,
  );

  expect(rows).toEqual([{ user_id: account.userId }]);
});

it('creates no session for an account that is deleted during sign-in', async () => {
  // Sign-in updates the credential's counter immediately before it inserts the session.
  await getDatabase().queryRows(`
    CREATE FUNCTION delete_users() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN DELETE FROM users; RETURN NULL; END';
    CREATE TRIGGER delete_users AFTER UPDATE ON credentials EXECUTE FUNCTION delete_users()`);

  const response = await client.signIn(account.passkey);

  expect(response).toMatchObject(createErrorMatcher(404, 'unknown_credential'));
});

describe('POST /auth/refresh', () => {
  it('returns the same token with an expiry 90 days ahead', async () => {
    setTime('2027-03-01T00:00:00Z');

    const { body } = await client.refreshSession(account.token);

    expect(body).toEqual({
      userId: account.userId,
      token: account.token,
      expiresAt: '2027-05-30T00:00:00.000Z',
    });
  });

  it('keeps the session valid beyond its first expiry', async () => {
    setTime('2027-03-31T23:59:59Z');
    await client.refreshSession(account.token);
    setTime('2027-06-01T00:00:00Z');

    expect(await client.refreshSession(account.token)).toMatchObject({ status: 200 });
  });

  it('rejects a session after 90 days', async () => {
    setTime('2027-04-01T00:00:00Z');

    expect(await client.refreshSession(account.token)).toMatchObject(INVALID_SESSION);
  });

  it('rejects a revoked session', async () => {
    await client.revokeSession(account.token);

    expect(await client.refreshSession(account.token)).toMatchObject(INVALID_SESSION);
  });

  it('rejects a session of a deleted account', async () => {
    await client.deleteAccount(account.token);

    expect(await client.refreshSession(account.token)).toMatchObject(INVALID_SESSION);
  });

  it('rejects a request without a token', async () => {
    expect(await client.postJson('/auth/refresh')).toMatchObject(INVALID_SESSION);
  });
});
