import { createErrorMatcher, setUpServerFixture } from '../../test/testServer';

const { startTestServer, getDatabase, setTime } = setUpServerFixture();
let client;
let token;

beforeEach(async () => {
  client = await startTestServer();
  ({ token } = await client.createAccount());
});

describe('DELETE /account', () => {
  it.each([
    ['users', 'id'],
    ['credentials', 'user_id'],
    ['sessions', 'user_id'],
  ])("leaves only the other account's row in %s", async (table, column) => {
    const { userId } = await client.createAccount();

    await client.deleteAccount(token);

    const rows = await getDatabase().queryRows(`SELECT ${column} FROM ${table}`);
    expect(rows).toEqual([{ [column]: userId }]);
  });

  it('answers 204 to a retry a year later, after a restart', async () => {
    await client.deleteAccount(token);
    setTime('2028-01-01T00:00:00Z');
    const restartedClient = await startTestServer();

    expect(await restartedClient.deleteAccount(token)).toMatchObject({ status: 204 });
  });

  it('answers 204 to both of two concurrent requests', async () => {
    const responses = await Promise.all([client.deleteAccount(token), client.deleteAccount(token)]);

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('rejects an expired session', async () => {
    setTime('2027-04-01T00:00:00Z');

    const response = await client.deleteAccount(token);

    expect(response).toMatchObject(createErrorMatcher(401, 'invalid_session'));
  });
});
