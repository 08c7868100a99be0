import { randomUUID } from 'node:crypto';

import { openSqliteConnection } from '@test/database/sqliteConnection';

import { createAccountDatabases } from './accountDatabases';

const DEPENDENCIES = { createUuid: randomUUID, getTimeMs: () => 0 };

it('opens a file again only after the queued work of its last connection has finished', async () => {
  const events: string[] = [];
  const databases = createAccountDatabases(async () => {
    events.push('open');
    return openSqliteConnection();
  }, DEPENDENCIES);
  const database = await databases.open('user-1');

  void database.runTransaction(async () => events.push('write'));
  void databases.close('user-1');
  await databases.open('user-1');

  expect(events).toEqual(['open', 'write', 'open']);
});

it("leaves another account's database open on close", async () => {
  const databases = createAccountDatabases(async () => openSqliteConnection(), DEPENDENCIES);
  await databases.open('user-1');
  const otherDatabase = await databases.open('user-2');

  await databases.close('user-1');

  expect(await otherDatabase.runQuery(async () => 'open')).toBe('open');
});

it('opens a database after a failed attempt', async () => {
  const openConnection = jest
    .fn(async () => openSqliteConnection())
    .mockRejectedValueOnce(new Error('unable to open database file'));
  const databases = createAccountDatabases(openConnection, DEPENDENCIES);
  await expect(databases.open('user-1')).rejects.toThrow('unable to open database file');

  const database = await databases.open('user-1');

  expect(await database.runQuery(async () => 'open')).toBe('open');
});
