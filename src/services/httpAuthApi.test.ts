import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpAuthApi } from './httpAuthApi';

const API_HEADERS = { 'Hanasa-Api-Version': '1' };
const SESSION = { userId: 'user-1', token: 'token-1', expiresAt: '2027-04-01T00:00:00.000Z' };
const SESSION_JSON = JSON.stringify(SESSION);
const INVALID_SESSION_JSON = '{"error":{"code":"invalid_session"}}';
const UNAVAILABLE = { name: 'AuthApiError', reason: 'unavailable' };
const TIMEOUT = { name: 'AuthApiError', reason: 'timeout' };

let server;
let serverUrl;
let api;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
  api = createHttpAuthApi(serverUrl);
});

afterEach(() => {
  server.close().closeAllConnections();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function setResponse(status, headers, body) {
  server.on('request', (_request, response) => response.writeHead(status, headers).end(body));
}

it('converts expiresAt to milliseconds', async () => {
  setResponse(200, API_HEADERS, SESSION_JSON);

  expect(await api.refreshSession('token-1')).toEqual({
    userId: 'user-1',
    token: 'token-1',
    expiresAtMs: 1_806_537_600_000,
  });
});

it('accepts a base URL with a path and a trailing slash', async () => {
  setResponse(204, API_HEADERS);

  const [[request]] = await Promise.all([
    once(server, 'request'),
    createHttpAuthApi(`${serverUrl}/api/`).revokeSession('token-1'),
  ]);

  expect(request.url).toBe('/api/auth/logout');
});

it.each([
  ["a captive portal's page", 200, {}, '<html>Sign in to Wi-Fi</html>'],
  ["a captive portal's 401", 401, {}, '<html>Unauthorized</html>'],
  ["another API's 401 with the same body", 401, {}, INVALID_SESSION_JSON],
  ['a 401 without an error code', 401, API_HEADERS, '{}'],
  ['a 429', 429, API_HEADERS, '{"error":{"code":"rate_limited"}}'],
  ['a 503', 503, API_HEADERS, '{"error":{"code":"service_unavailable"}}'],
  ['a truncated body', 200, API_HEADERS, '{"userId":'],
  ['a session without a token', 200, API_HEADERS, JSON.stringify({ ...SESSION, token: '' })],
  ['a user id that is a path', 200, API_HEADERS, JSON.stringify({ ...SESSION, userId: '../a' })],
])('reports %s as unavailable', async (_description, status, headers, body) => {
  setResponse(status, headers, body);

  await expect(api.refreshSession('token-1')).rejects.toMatchObject(UNAVAILABLE);
});

it('reports a dropped connection as unavailable', async () => {
  server.on('request', (request) => request.destroy());

  await expect(api.getLoginOptions()).rejects.toMatchObject(UNAVAILABLE);
});

it.each([
  ["a captive portal's 204", 204, {}],
  ['a 200 from the server', 200, API_HEADERS],
])('does not take %s for a completed deletion', async (_description, status, headers) => {
  setResponse(status, headers);

  await expect(api.deleteAccount('token-1')).rejects.toMatchObject(UNAVAILABLE);
});

describe('the timeout', () => {
  it('allows a response just before 15 seconds', async () => {
    const result = api.refreshSession('token-1');
    const [, response] = await once(server, 'request');

    jest.advanceTimersByTime(14_999);
    response.writeHead(200, API_HEADERS).end(SESSION_JSON);

    expect(await result).toMatchObject({ userId: 'user-1' });
  });

  it('ends a call that has no response after 15 seconds', async () => {
    const result = api.refreshSession('token-1');
    await once(server, 'request');

    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject(TIMEOUT);
  });

  it('ends a call whose body is incomplete after 15 seconds', async () => {
    server.on('request', (_request, response) => response.writeHead(200, API_HEADERS).write('{'));
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const result = api.refreshSession('token-1');
    const responseWithHeaders = fetchSpy.mock.results[0].value;
    await responseWithHeaders;

    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject(TIMEOUT);
  });

  it('is cleared when the call ends', async () => {
    setResponse(204, API_HEADERS);

    await api.revokeSession('token-1');

    expect(jest.getTimerCount()).toBe(0);
  });
});
