import { createHttpAuthApi } from '@/services/httpAuthApi';

import { startStandInServer } from './standInServer';
import { SCOPE_HEADER } from './switches';

const ASSERTION = {
  id: 'passkey-1',
  response: { clientDataJSON: 'any', authenticatorData: 'any', signature: 'any' },
};

let server;
let api;
let session;

async function startServer() {
  server = await startStandInServer();
  api = createHttpAuthApi(server.url);
}

function putSwitches(switches, headers = {}) {
  return fetch(`${server.url}/switches`, {
    method: 'PUT',
    headers,
    body: JSON.stringify(switches),
  });
}

beforeEach(async () => {
  await startServer();
  session = await api.verifyLogin(ASSERTION);
});

afterEach(() => server.close());

describe('after a restart', () => {
  beforeEach(async () => {
    await server.close();
    await startServer();
  });

  it('signs a passkey in to the same account', async () => {
    expect(await api.verifyLogin(ASSERTION)).toMatchObject({ userId: 'dev-passkey-1' });
  });

  it('accepts an earlier token', async () => {
    expect(await api.refreshSession(session.token)).toMatchObject({ userId: 'dev-passkey-1' });
  });
});

describe('switches', () => {
  it.each([
    [401, 'invalidSession'],
    [503, 'unavailable'],
  ])('failureStatus %d fails a call as %s', async (failureStatus, reason) => {
    await putSwitches({ failureStatus });

    await expect(api.refreshSession(session.token)).rejects.toMatchObject({ reason });
  });

  it('failureStatus does not commit the request', async () => {
    server.setSwitches({ failureStatus: 503 });
    await expect(api.deleteAccount(session.token)).rejects.toThrow();

    server.setSwitches({});

    expect(await api.verifyLogin(ASSERTION)).toMatchObject({ userId: 'dev-passkey-1' });
  });

  it('shouldDropReply commits a request that the client sees fail', async () => {
    server.setSwitches({ shouldDropReply: true });
    await expect(api.deleteAccount(session.token)).rejects.toMatchObject({ reason: 'unavailable' });

    server.setSwitches({});

    await expect(api.verifyLogin(ASSERTION)).rejects.toMatchObject({ reason: 'unknownCredential' });
  });

  it('rejects an unknown switch', async () => {
    expect((await putSwitches({ delay: 1 })).status).toBe(400);
  });
});

describe('the switches of a scope', () => {
  const headers = { [SCOPE_HEADER]: 'page-1' };

  beforeEach(() => putSwitches({ failureStatus: 503 }, headers));

  it('apply to requests in that scope', async () => {
    const response = await fetch(`${server.url}/auth/login/options`, { method: 'POST', headers });

    expect(response.status).toBe(503);
  });

  it('do not apply to other requests', async () => {
    expect(await api.refreshSession(session.token)).toMatchObject({ userId: 'dev-passkey-1' });
  });
});

it('lets a browser on another origin read the API version header', async () => {
  const response = await fetch(`${server.url}/auth/login/options`, { method: 'POST' });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Hanasa-Api-Version',
  });
});
