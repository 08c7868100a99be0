import { startDatabaseProxy } from '../../test/databaseProxy';
import { createErrorMatcher, setUpServerFixture } from '../../test/testServer';

const SERVICE_UNAVAILABLE = createErrorMatcher(503, 'service_unavailable');

const { startTestServer, getDatabase } = setUpServerFixture();
let proxy;
let client;
let account;

beforeEach(async () => {
  proxy = await startDatabaseProxy(getDatabase().url);
  client = await startTestServer({ DATABASE_URL: proxy.url });
  account = await client.createAccount();
});

afterEach(() => proxy?.close());

it.each([
  ['GET', '/health'],
  ['POST', '/auth/register/options'],
  ['POST', '/auth/login/options'],
  ['POST', '/auth/refresh'],
  ['POST', '/auth/logout'],
  ['DELETE', '/account'],
])('answers 503 to %s %s while PostgreSQL is down', async (method, path) => {
  proxy.beginOutage();

  const headers = { Authorization: `Bearer ${account.token}` };
  expect(await client.sendRequest(path, { method, headers })).toMatchObject(SERVICE_UNAVAILABLE);
});

it('answers 503 when PostgreSQL goes down during a ceremony', async () => {
  const assertion = account.passkey.createAssertion(await client.getLoginOptions());
  proxy.beginOutage();

  expect(await client.verifyLogin(assertion)).toMatchObject(SERVICE_UNAVAILABLE);
});

it('answers 503 when PostgreSQL stops responding', async () => {
  client = await startTestServer({ DATABASE_URL: proxy.url, STATEMENT_TIMEOUT_MS: '500' });
  await client.refreshSession(account.token);
  proxy.stallConnections();

  expect(await client.refreshSession(account.token)).toMatchObject(SERVICE_UNAVAILABLE);
});

it('answers 503 when PostgreSQL terminates the connection during a statement', async () => {
  await getDatabase().queryRows(
    'ALTER TABLE challenges ADD CHECK (pg_terminate_backend(pg_backend_pid())) NOT VALID',
  );

  expect(await client.postJson('/auth/login/options')).toMatchObject(SERVICE_UNAVAILABLE);
});

describe('a statement that exceeds STATEMENT_TIMEOUT_MS', () => {
  async function runSlowStatement() {
    const client = await startTestServer({ STATEMENT_TIMEOUT_MS: '300' });
    await getDatabase().queryRows(
      'ALTER TABLE challenges ADD CHECK (pg_sleep(20) IS NOT NULL) NOT VALID',
    );
    return client.postJson('/auth/login/options');
  }

  it('is answered with 503', async () => {
    expect(await runSlowStatement()).toMatchObject(SERVICE_UNAVAILABLE);
  });

  it('stops running in PostgreSQL', async () => {
    await runSlowStatement();

    const runningStatements = await getDatabase().queryRows(
      "SELECT query FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'",
    );
    expect(runningStatements).toEqual([]);
  });
});

it('recovers from an outage without a restart', async () => {
  proxy.beginOutage();
  await client.refreshSession(account.token);

  proxy.endOutage();

  expect(await client.refreshSession(account.token)).toMatchObject({ status: 200 });
});

it('replaces an idle connection that PostgreSQL terminated', async () => {
  const serverConnections = `FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;
  await getDatabase().queryRows(`SELECT pg_terminate_backend(pid) ${serverConnections}`);
  await getDatabase().waitUntil(`NOT EXISTS (SELECT ${serverConnections})`);

  expect(await client.refreshSession(account.token)).toMatchObject({ status: 200 });
});
