import { createFaultInjector, simulateFullDisk } from '@test/database/faultInjection';
import { openSeededConnection } from '@test/database/seededSnapshot';
import {
  addTestBet,
  createTestBetDetails,
  createTestDatabase,
  listAllBets,
} from '@test/database/testDatabase';

import { insertBets } from './betWrites';
import { getTotals } from './totalsQueries';

// Three INSERT statements, between which another caller could run.
const importedBets = Array.from({ length: 1500 }, (_, index) => ({
  id: `imported-${index}`,
  raceId: '2026-japan-cup',
  ...createTestBetDetails({ stakeYen: 100 }),
}));

let injector;
let database;

beforeEach(async () => {
  injector = createFaultInjector(openSeededConnection());
  database = await createTestDatabase({ connection: injector.connection });
});
afterEach(() => database.close());

function importBets(bets) {
  return database.runTransaction((connection) => insertBets(connection, bets, 0));
}

async function countBets() {
  return (await getTotals(database, {})).betCount;
}

describe('overlapping operations', () => {
  it('commit every one of 20 simultaneous saves', async () => {
    await Promise.all(Array.from({ length: 20 }, () => addTestBet(database)));

    expect(await countBets()).toBe(20);
  });

  it('commit both an import and a save that starts during it', async () => {
    await Promise.all([importBets(importedBets), addTestBet(database)]);

    expect(await countBets()).toBe(1501);
  });

  it('keep only the save when the import before it fails', async () => {
    const betsWithDuplicateId = [...importedBets, importedBets[0]];

    await Promise.allSettled([
      importBets(betsWithDuplicateId),
      addTestBet(database, { note: 'saved' }),
    ]);

    expect(await listAllBets(database)).toMatchObject([{ note: 'saved' }]);
  });

  it('never show a query part of an import', async () => {
    const [countBefore, , countAfter] = await Promise.all([
      countBets(),
      importBets(importedBets),
      countBets(),
    ]);

    expect([countBefore, countAfter]).toEqual([0, 1500]);
  });
});

describe.each(['BEGIN', 'INSERT', 'COMMIT'])('a save whose %s fails', (keyword) => {
  beforeEach(() => injector.failOnSql(new RegExp(keyword)));

  it('rejects with the cause', async () => {
    await expect(addTestBet(database)).rejects.toThrow('Injected fault');
  });

  it('is stored once after a retry', async () => {
    await addTestBet(database).catch(() => addTestBet(database));

    expect(await countBets()).toBe(1);
  });
});

describe('a write on a full disk', () => {
  beforeEach(async () => {
    await addTestBet(database, { note: 'stored' });
    await database.runQuery(simulateFullDisk);
  });

  it("rejects with SQLite's error", async () => {
    await expect(importBets(importedBets)).rejects.toThrow('database or disk is full');
  });

  it('leaves the stored bets readable and unchanged', async () => {
    await Promise.allSettled([importBets(importedBets)]);

    expect(await listAllBets(database)).toMatchObject([{ note: 'stored' }]);
  });

  it('succeeds once space is free', async () => {
    await Promise.allSettled([importBets(importedBets)]);
    await injector.connection.execAsync('PRAGMA max_page_count = 1000000');

    await importBets(importedBets);

    expect(await countBets()).toBe(1501);
  });
});

describe('runTransaction', () => {
  it('rejects with the original error when SQLite has already rolled back', async () => {
    const result = database.runTransaction(async (connection) => {
      await connection.execAsync('INSERT OR ROLLBACK INTO last_export VALUES (2, 0)');
    });

    await expect(result).rejects.toThrow('CHECK constraint failed');
  });
});

describe('close', () => {
  it('makes later operations reject', async () => {
    await database.close();

    await expect(addTestBet(database)).rejects.toThrow('the database is closed');
  });

  it('can be called twice', async () => {
    await database.close();

    await expect(database.close()).resolves.toBeUndefined();
  });
});
