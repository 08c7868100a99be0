import { createErrorMatcher, setUpServerFixture } from '../test/testServer';

const { startTestServer, getDatabase } = setUpServerFixture();
let client;

beforeEach(async () => {
  client = await startTestServer();
});

it.each([
  ['truncated JSON', 'application/json', '{"id":'],
  ['an empty body', 'application/json', ''],
  ['a form', 'application/x-www-form-urlencoded', 'id=1'],
])('answers invalid_request to %s', async (_description, contentType, body) => {
  const headers = { 'Content-Type': contentType };

  const response = await client.sendRequest('/auth/login/verify', {
    method: 'POST',
    headers,
    body,
  });

  expect(response).toMatchObject(createErrorMatcher(400, 'invalid_request'));
});

it('answers invalid_request to a malformed URL', async () => {
  const response = await client.sendRequest('/%zz');

  expect(response).toMatchObject(createErrorMatcher(400, 'invalid_request'));
});

it('answers body_too_large to a body over 16 KiB', async () => {
  const response = await client.verifyLogin({ id: 'A'.repeat(16_384) });

  expect(response).toMatchObject(createErrorMatcher(413, 'body_too_large'));
});

it('answers not_found to an unknown route', async () => {
  expect(await client.sendRequest('/bets')).toMatchObject(createErrorMatcher(404, 'not_found'));
});

it('hides the details of an unexpected error', async () => {
  await getDatabase().queryRows('DROP TABLE challenges');

  expect(await client.postJson('/auth/login/options')).toMatchObject({
    status: 500,
    body: { error: { code: 'internal_error', message: 'The server failed to handle the request' } },
  });
});
