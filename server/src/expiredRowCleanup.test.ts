import { setUpServerFixture } from '../test/testServer';

const { startTestServer, getDatabase, setTime } = setUpServerFixture();

afterEach(() => jest.restoreAllMocks());

it('deletes only the expired challenges at start-up', async () => {
  const client = await startTestServer();
  await client.getLoginOptions();
  setTime('2027-01-01T00:05:00Z');
  const { challenge } = await client.getLoginOptions();

  await startTestServer();

  const rows = await getDatabase().queryRows('SELECT challenge FROM challenges');
  expect(rows).toEqual([{ challenge }]);
});

it('deletes only the expired sessions at start-up', async () => {
  const client = await startTestServer();
  await client.createAccount();
  setTime('2027-04-01T00:00:00Z');
  const { userId } = await client.createAccount();

  await startTestServer();

  const rows = await getDatabase().queryRows('SELECT user_id FROM sessions');
  expect(rows).toEqual([{ user_id: userId }]);
});

it.each([
  ['2027-01-01T00:00:59Z', 1],
  ['2027-01-01T00:01:00Z', 0],
])('at a start-up at %s, keeps %d of the request counts of midnight', async (time, rowCount) => {
  const client = await startTestServer();
  await client.getLoginOptions();
  setTime(time);

  await startTestServer();

  expect(await getDatabase().queryRows('SELECT 1 FROM request_counts')).toHaveLength(rowCount);
});

it('deletes expired rows again every 10 minutes', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const client = await startTestServer();
  await client.getLoginOptions();
  setTime('2027-01-01T00:10:00Z');

  const [runInterval] = setIntervalSpy.mock.calls.find(([, delayMs]) => delayMs === 600_000);
  runInterval();

  await expect(getDatabase().waitUntil('NOT EXISTS (SELECT FROM challenges)')).resolves.toBe(true);
});
