import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { startDatabaseProxy } from '../test/databaseProxy';
import { sendIncompleteRequest } from '../test/incompleteRequest';
import { startServerProcess, waitForLogMatch } from '../test/serverProcess';
import { createTestClient } from '../test/testClient';
import { setUpServerFixture } from '../test/testServer';

const { getDatabase } = setUpServerFixture();

describe('start-up', () => {
  it('exits with code 1 and names an invalid variable', async () => {
    const environment = { DATABASE_URL: getDatabase().url, RP_ID: 'https://hanasa.test' };

    await expect(startServerProcess(environment)).rejects.toThrow(/code 1: .*RP_ID is invalid/s);
  });

  it('exits with code 1 and names DATABASE_URL when PostgreSQL is down', async () => {
    const proxy = await startDatabaseProxy(getDatabase().url);
    proxy.beginOutage();

    const startUp = startServerProcess({ DATABASE_URL: proxy.url }).finally(proxy.close);

    await expect(startUp).rejects.toThrow(/code 1: .*Cannot migrate the database at DATABASE_URL/s);
  });
});

describe('a running server', () => {
  let server;

  beforeEach(async () => {
    server = await startServerProcess({ DATABASE_URL: getDatabase().url });
  });

  afterEach(() => server?.stop());

  /** Returns the log of one account's requests, some of which send its token in the URL or the body. */
  async function recordAccountLog() {
    const lines = [];
    server.logReader.on('line', (line) => lines.push(line));
    const client = createTestClient(server.url);
    const { token } = await client.createAccount();
    await client.refreshSession(token);
    await client.postJson(`/auth/refresh?token=${token}`, { token });
    await client.sendRequest(`/${token}`);
    await client.sendRequest(`/${token}%zz`);
    await getDatabase().queryRows('DROP TABLE sessions');
    await client.deleteAccount(token);
    await server.stop();
    return { token, log: lines.join('\n') };
  }

  it('logs the route of a request but no token', async () => {
    const { token, log } = await recordAccountLog();

    expect(log).toContain('/auth/refresh');
    expect(log).not.toContain(token);
  });

  it('logs no client address', async () => {
    const { log } = await recordAccountLog();

    expect(log).not.toContain('127.0.0.1');
  });

  it('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
    const request = createRequest(`${server.url}/auth/login/options`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');
    const exitCode = server.stop();
    await waitForLogMatch(server.logReader, /Shutting down/);

    const [response] = await once(request.end('{}'), 'response');

    expect(response).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
    expect(await exitCode).toBe(0);
  });
});

it('exits with code 0 on SIGTERM although a request body stays incomplete', async () => {
  const server = await startServerProcess({
    DATABASE_URL: getDatabase().url,
    REQUEST_TIMEOUT_MS: '500',
  });
  const { durationMs } = await sendIncompleteRequest(server.url);

  const exitCode = server.stop();

  expect(await durationMs).toBeLessThan(5000);
  expect(await exitCode).toBe(0);
});
