import { createErrorMatcher, setUpServerFixture } from '../test/testServer';

const ACCEPTED = { status: 200 };
const RATE_LIMITED = createErrorMatcher(429, 'rate_limited');

const { startTestServer, getDatabase, setTime } = setUpServerFixture();

function startLimitedServer(environment = {}) {
  return startTestServer({ RATE_LIMIT_PER_MINUTE: '1', ...environment });
}

/** Sends a request as a reverse proxy on the server's own host does. */
function sendForwardedRequest(client, forwardedFor = '192.0.2.1') {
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

  expect(await client.sendRequest('/health')).toMatchObject(ACCEPTED);
});

it('counts the requests to two instances together', async () => {
  await sendForwardedRequest(await startLimitedServer());

  expect(await sendForwardedRequest(await startLimitedServer())).toMatchObject(RATE_LIMITED);
});

it('accepts exactly 3 of 10 concurrent requests when the limit is 3', async () => {
  const client = await startLimitedServer({ RATE_LIMIT_PER_MINUTE: '3' });

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => sendForwardedRequest(client)),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
});

it("stores only 3 bytes of the hash of a client's address", async () => {
  await sendForwardedRequest(await startLimitedServer(), '192.0.2.1');

  const rows = await getDatabase().queryRows(
    "SELECT encode(address_hash, 'hex') AS hash FROM request_counts",
  );
  expect(rows).toEqual([{ hash: '37fcff' }]);
});

describe('45 s after the first request', () => {
  let client;
  let rejectedResponse;

  beforeEach(async () => {
    client = await startLimitedServer();
    await sendForwardedRequest(client);
    setTime('2027-01-01T00:00:45Z');
    rejectedResponse = await sendForwardedRequest(client);
  });

  it('asks the client to retry after 15 s', () => {
    expect(rejectedResponse.headers.get('Retry-After')).toBe('15');
  });

  it('accepts the retry 15 s later', async () => {
    setTime('2027-01-01T00:01:00Z');

    expect(await sendForwardedRequest(client)).toMatchObject(ACCEPTED);
  });

  it('applies the limit again after the retry', async () => {
    setTime('2027-01-01T00:01:00Z');
    await sendForwardedRequest(client);

    expect(await sendForwardedRequest(client)).toMatchObject(RATE_LIMITED);
  });
});

describe('behind a proxy, with the default TRUSTED_PROXIES', () => {
  it.each([
    ['two clients', '192.0.2.1', '192.0.2.2'],
    ['two clients of a private load balancer', '192.0.2.1, 10.0.0.1', '192.0.2.2, 10.0.0.1'],
  ])('counts %s separately', async (_name, firstForwardedFor, secondForwardedFor) => {
    const client = await startLimitedServer();
    await sendForwardedRequest(client, firstForwardedFor);

    expect(await sendForwardedRequest(client, secondForwardedFor)).toMatchObject(ACCEPTED);
  });

  it('uses the address that the proxy appended, not one that the client sent', async () => {
    const client = await startLimitedServer();
    await sendForwardedRequest(client, '192.0.2.1');

    expect(await sendForwardedRequest(client, '192.0.2.2, 192.0.2.1')).toMatchObject(RATE_LIMITED);
  });

  it('counts the addresses of one IPv6 /64 together', async () => {
    const client = await startLimitedServer();
    await sendForwardedRequest(client, '2001:db8::1');

    expect(await sendForwardedRequest(client, '2001:db8::2')).toMatchObject(RATE_LIMITED);
  });
});

it('ignores X-Forwarded-For from an address outside TRUSTED_PROXIES', async () => {
  const client = await startLimitedServer({ TRUSTED_PROXIES: '198.51.100.1' });
  await sendForwardedRequest(client, '192.0.2.1');

  expect(await sendForwardedRequest(client, '192.0.2.2')).toMatchObject(RATE_LIMITED);
});
