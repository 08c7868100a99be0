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

describe('the log of requests that hold a token in a header, the URL or the body', () => {
  let server;
  let token;
  let log = '';

  beforeAll(async () => {
    server = await startServerProcess({ DATABASE_URL: getDatabase().url });
    server.logReader.on('line', (line) => (log += `${line}\n`));
    const client = createTestClient(server.url);
    ({ token } = await client.createAccount());
    await client.refreshSession(token);
    await client.postJson(`/auth/refresh?token=${token}`, { token });
    await client.sendRequest(`/${token}`);
    await client.sendRequest(`/${token}%zz`);
    await getDatabase().queryRows('DROP TABLE sessions');
    await client.deleteAccount(token);
    await server.stop();
  });

  afterAll(() => server?.stop());

  it('has the route', () => {
    expect(log).toContain('/auth/refresh');
  });

  it('has no token', () => {
    expect(log).not.toContain(token);
  });

  it('has no client address', () => {
    expect(log).not.toContain('127.0.0.1');
  });
});

describe('on SIGTERM with a request in flight', () => {
  let server;
  let response;
  let exitCode;

  beforeAll(async () => {
    server = await startServerProcess({ DATABASE_URL: getDatabase().url });
    const request = createRequest(`${server.url}/auth/login/options`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');
    const exitPromise = server.stop();
    await waitForLogMatch(server.logReader, /Shutting down/);
    [response] = await once(request.end('{}'), 'response');
    exitCode = await exitPromise;
  });

  afterAll(() => server?.stop());

  it('finishes the request without keep-alive', () => {
    expect(response).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  });

  it('exits with code 0', () => {
    expect(exitCode).toBe(0);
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
