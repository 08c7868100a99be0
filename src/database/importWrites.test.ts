import { ignoreProgress } from '@/domain/progress';
import { EXPORT_HEADER, previewCsv } from '@test/csv/csvPipeline';
import {
  createFaultInjector,
  dumpDatabase,
  INJECTED_FAULT_MESSAGE,
  simulateFullDisk,
} from '@test/database/faultInjection';
import { openSqliteConnection } from '@test/database/sqliteConnection';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  listAllBets,
} from '@test/database/testDatabase';

import { writeImport } from './importWrites';
import { getTotals } from './totalsQueries';

/** Updates one bet, deletes one, completes a race, creates a race and adds 1,201 bets. */
const FILE_TEXT = [
  `${EXPORT_HEADER},refund,distance`,
  '2026-12-27,中山,11R,win,1000,2500,,0,',
  '2026-12-27,中山,11R,place,1000,0,,1000,',
  '2026-12-27,中山,9R,win,100,0,,0,1200',
  ...Array(1200).fill('2026-12-27,阪神,3R,trio,100,0,,0,'),
].join('\n');

async function prepareImport() {
  const faultInjector = createFaultInjector(openSqliteConnection());
  const { connection } = faultInjector;
  const database = await createTestDatabase({ connection });
  await addTestBet(database, { betType: 'win' });
  await addTestBet(database, { betType: 'place' });
  await addTestRace(database, { distanceM: null });
  const { changes } = await previewCsv(database, FILE_TEXT);
  return { faultInjector, connection, database, changes };
}

it('writes every kind of change', async () => {
  const { database, changes } = await prepareImport();

  await writeImport(database, changes, ignoreProgress);

  expect(await getTotals(database, {})).toEqual({
    betCount: 1202,
    hitCount: 1,
    stakeYen: 121_100,
    payoutYen: 2500,
  });
});

it('leaves the database as it was after a failure at each statement', async () => {
  const trial = await prepareImport();
  const statementCount = await trial.faultInjector.countStatements(() =>
    writeImport(trial.database, trial.changes, ignoreProgress),
  );
  expect(statementCount).toBeGreaterThan(5);

  for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
    const { faultInjector, connection, database, changes } = await prepareImport();
    const expectedDump = await dumpDatabase(connection);

    faultInjector.failAtStatement(statementIndex);
    await expect(writeImport(database, changes, ignoreProgress)).rejects.toThrow(
      INJECTED_FAULT_MESSAGE,
    );

    expect(await dumpDatabase(connection)).toEqual(expectedDump);
  }
});

it('leaves the database as it was when the disk fills up', async () => {
  const { connection, database, changes } = await prepareImport();
  const expectedDump = await dumpDatabase(connection);

  await simulateFullDisk(connection);
  await expect(writeImport(database, changes, ignoreProgress)).rejects.toThrow('full');

  expect(await dumpDatabase(connection)).toEqual(expectedDump);
});

it('leaves the database as it was when it is cancelled after the last batch', async () => {
  const { connection, database, changes } = await prepareImport();
  const expectedDump = await dumpDatabase(connection);
  const cancelAtEnd = (fraction) =>
    fraction === 1 ? Promise.reject(new Error('Cancelled')) : Promise.resolve();

  await expect(writeImport(database, changes, cancelAtEnd)).rejects.toThrow('Cancelled');

  expect(await dumpDatabase(connection)).toEqual(expectedDump);
});

it('rejects a preview that was made before another write', async () => {
  const { database, changes } = await prepareImport();

  await addTestBet(database);

  await expect(writeImport(database, changes, ignoreProgress)).rejects.toThrow(
    'Stale import preview',
  );
});

describe('a save during an import', () => {
  async function importAndSave(database, changes) {
    let savePromise;
    const startSave = async () => {
      savePromise ??= addTestBet(database, { note: 'concurrent' });
    };
    await Promise.allSettled([writeImport(database, changes, startSave)]);
    await savePromise;
  }

  it('is kept beside the imported bets', async () => {
    const { database, changes } = await prepareImport();

    await importAndSave(database, changes);

    expect(await getTotals(database, {})).toMatchObject({ betCount: 1203, stakeYen: 122_100 });
  });

  it('is not rolled back with a failed import', async () => {
    const { faultInjector, database, changes } = await prepareImport();
    faultInjector.failOnSql(/COMMIT/);

    await importAndSave(database, changes);

    expect(await listAllBets(database)).toMatchObject([
      { note: 'concurrent' },
      { betType: 'place' },
      { payoutYen: 0 },
    ]);
  });
});
