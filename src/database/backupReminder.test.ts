import { DAY_MS } from '@/domain/dates';
import { addTestBet, createTestDatabase, TEST_TIME_MS } from '@test/database/testDatabase';

import { dismissBackupReminder, isBackupDue } from './backupReminder';
import { recordExportStart } from './lastExport';

let database;
let timeMs;

beforeEach(async () => {
  timeMs = TEST_TIME_MS;
  database = await createTestDatabase({ getTimeMs: () => timeMs });
});
afterEach(() => database.close());

async function addBets(betCount) {
  timeMs += 1;
  await Promise.all(Array.from({ length: betCount }, () => addTestBet(database)));
}

it.each([
  [99, false],
  [100, true],
])('with %i new bets, isBackupDue is %s', async (betCount, expected) => {
  await addBets(betCount);

  expect(await isBackupDue(database)).toBe(expected);
});

it.each([
  [29, false],
  [30, true],
])('%i days after a new bet, isBackupDue is %s', async (dayCount, expected) => {
  await addBets(1);

  timeMs += dayCount * DAY_MS;

  expect(await isBackupDue(database)).toBe(expected);
});

describe.each([
  ['an export', recordExportStart],
  ['a dismissal', dismissBackupReminder],
])('after %s', (_description, resetReminder) => {
  beforeEach(async () => {
    await addBets(100);
    await resetReminder(database);
  });

  it('is not due while nothing changes', async () => {
    timeMs += 365 * DAY_MS;

    expect(await isBackupDue(database)).toBe(false);
  });

  it('is due again after 100 more bets', async () => {
    await addBets(100);

    expect(await isBackupDue(database)).toBe(true);
  });
});
