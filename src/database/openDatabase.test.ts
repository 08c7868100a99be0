import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { listMasterRaces, MASTER_DATA_VERSION } from '@/domain/masterData';
import { createDatabaseFile } from '@test/database/databaseFile';
import { createFaultInjector } from '@test/database/faultInjection';
import { openSqliteConnection } from '@test/database/sqliteConnection';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  getRace,
  listAllBets,
} from '@test/database/testDatabase';

import { deleteBet } from './betWrites';
import { NewerSchemaError } from './migrations/migrations';
import { selectRaces } from './raceRows';

let seededBytes;
let file;

beforeAll(async () => {
  const seededFile = createDatabaseFile();
  await seededFile.runSession(listAllBets);
  seededBytes = readFileSync(seededFile.filePath);
  seededFile.remove();
});

beforeEach(() => {
  file = createDatabaseFile();
  writeFileSync(file.filePath, seededBytes);
});
afterEach(() => file.remove());

function createEmptyFile() {
  writeFileSync(file.filePath, '');
}

function getRaceAfterLaunch(raceId) {
  return file.runSession((database) => getRace(database, raceId));
}

describe('seeding', () => {
  it('stores every bundled race at the first launch', async () => {
    createEmptyFile();

    const races = await file.runSession((database) =>
      database.runQuery((connection) => selectRaces(connection, 'true', [])),
    );

    expect(races).toEqual(listMasterRaces());
  });

  it.each([
    ['runs again when the stored version is older', '2000.01', 2500],
    ['is skipped when the stored version is current', MASTER_DATA_VERSION, 1000],
    ['is skipped when the stored version is newer', '2099.01', 1000],
  ])('%s', async (_title, storedVersion, distanceM) => {
    await file.runSession(addTestBet);
    await file.executeSql(
      `UPDATE master_meta SET version = '${storedVersion}'; UPDATE races SET distance_m = 1000`,
    );

    expect(await getRaceAfterLaunch('2026-arima-kinen')).toMatchObject({ distanceM });
  });
});

it('enforces foreign keys after the launch', async () => {
  const deleteRaceOfBet = async (database) => {
    await addTestBet(database);
    await database.runTransaction((connection) => connection.execAsync('DELETE FROM races'));
  };

  await expect(file.runSession(deleteRaceOfBet)).rejects.toThrow('FOREIGN KEY constraint failed');
});

describe('the next launch', () => {
  it('finds a bet whose save was still running when the database was closed', async () => {
    await file.runSession((database) =>
      Promise.all([addTestBet(database, { note: 'saved' }), database.close()]),
    );

    expect(await file.runSession(listAllBets)).toMatchObject([{ note: 'saved' }]);
  });

  it('erases a deleted bet from the file', async () => {
    const betId = await file.runSession((database) => addTestBet(database, { note: 'secret tip' }));
    await file.runSession((database) => deleteBet(database, betId));

    await file.runSession(listAllBets);

    expect(readFileSync(file.filePath).includes('secret tip')).toBe(false);
  });

  describe('after a bet on a custom race', () => {
    let race;
    let betId;

    beforeEach(() =>
      file.runSession(async (database) => {
        race = await addTestRace(database);
        betId = await addTestBet(database, { raceId: race.id });
      }),
    );

    it('keeps the race', async () => {
      expect(await getRaceAfterLaunch(race.id)).toEqual(race);
    });

    it('purges the race when that bet was deleted', async () => {
      await file.runSession((database) => deleteBet(database, betId));

      expect(await getRaceAfterLaunch(race.id)).toBeNull();
    });
  });
});

describe.each([
  [
    'a file with a newer schema',
    () => file.executeSql('PRAGMA user_version = 999'),
    NewerSchemaError,
  ],
  [
    'a file with an overwritten header',
    () => writeFileSync(file.filePath, readFileSync(file.filePath).fill('x', 0, 100)),
    'file is not a database',
  ],
  [
    'a file with overwritten tables',
    () => writeFileSync(file.filePath, readFileSync(file.filePath).fill('x', 65_536)),
    'malformed',
  ],
  ['a truncated file', () => truncateSync(file.filePath, 65_536), 'malformed'],
])('%s', (_description, alterFile, expectedError) => {
  beforeEach(async () => {
    await file.runSession(addTestBet);
    await alterFile();
  });

  it('is rejected with the cause', async () => {
    await expect(file.runSession(listAllBets)).rejects.toThrow(expectedError);
  });

  it('is left byte for byte as it was', async () => {
    const expectedChecksum = file.calculateChecksum();

    await Promise.allSettled([file.runSession(addTestBet)]);

    expect(file.calculateChecksum()).toBe(expectedChecksum);
  });

  it('has its connection closed', async () => {
    const connection = openSqliteConnection(file.filePath);

    await Promise.allSettled([createTestDatabase({ connection })]);

    await expect(connection.execAsync('SELECT 1')).rejects.toThrow('Database already closed');
  });
});

describe('a failure at any one statement', () => {
  /** The next launch has to postpone a race, merge a custom race into it and purge a bet. */
  async function createOutdatedFile() {
    await file.runSession(addTestBet);
    await file.executeSql(
      "PRAGMA foreign_keys = ON; UPDATE races SET date = '2026-12-20' WHERE id = '2026-arima-kinen'",
    );
    await file.runSession(async (database) => {
      const race = await addTestRace(database, { date: '2026-12-27', raceNumber: 11 });
      await addTestBet(database, { raceId: race.id });
      await deleteBet(database, await addTestBet(database));
    });
    await file.executeSql("UPDATE master_meta SET version = '2000.01'");
  }

  /** Leaves out the last statement, which turns foreign keys on after the commit. */
  async function countLaunchStatements() {
    const originalBytes = readFileSync(file.filePath);
    const { connection, countStatements } = createFaultInjector(
      openSqliteConnection(file.filePath),
    );
    const statementCount = await countStatements(() => createTestDatabase({ connection }));
    await connection.closeAsync();
    writeFileSync(file.filePath, originalBytes);
    return statementCount - 1;
  }

  it.each([
    ['the first migration', createEmptyFile],
    ['a master data update', createOutdatedFile],
  ])('of %s leaves the file byte for byte as it was', async (_description, createFile) => {
    expect.hasAssertions();
    await createFile();
    const expectedChecksum = file.calculateChecksum();
    const statementCount = await countLaunchStatements();

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex++) {
      const { connection, failAtStatement } = createFaultInjector(
        openSqliteConnection(file.filePath),
      );
      failAtStatement(statementIndex);

      await expect(createTestDatabase({ connection })).rejects.toThrow('Injected fault');
      expect(file.calculateChecksum()).toBe(expectedChecksum);
    }
  });
});
