import { ignoreProgress } from '@/domain/progress';
import { createCsv, EXPORT_HEADER, importCsv, previewCsv } from '@test/csv/csvPipeline';
import {
  createFaultInjector,
  dumpDatabase,
  INJECTED_FAULT_MESSAGE,
  simulateFullDisk,
} from '@test/database/faultInjection';
import { openSeededConnection } from '@test/database/seededSnapshot';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  listAllBets,
} from '@test/database/testDatabase';

import { deleteBet } from './betWrites';
import { applyImport, getLastImport, undoLastImport } from './importWrites';
import { recordExportStart } from './lastExport';
import { writePreference } from './preferences';
import { StaleRevisionError } from './recordRevision';
import { getTotals } from './totalsQueries';

/** Updates one bet, refunds one, completes a race, creates a race and adds 1,201 bets. */
const FILE_TEXT = [
  `${EXPORT_HEADER},refund,distance`,
  '2026-12-27,中山,11R,win,1000,2500,,0,',
  '2026-12-27,中山,11R,place,1000,0,,1000,',
  '2026-12-27,中山,9R,win,100,0,,0,1200',
  ...Array(1200).fill('2026-12-27,阪神,3R,trio,100,0,,0,'),
].join('\n');

async function prepareImport() {
  const faultInjector = createFaultInjector(openSeededConnection());
  const { connection } = faultInjector;
  const database = await createTestDatabase({ connection });
  await addTestBet(database, { betType: 'win' });
  await addTestBet(database, { betType: 'place' });
  await addTestRace(database, { distanceM: null });
  const { plan, revision } = await previewCsv(database, FILE_TEXT);
  const request = { plan, revision, fileNames: ['bets.csv'] };
  return { faultInjector, connection, database, request };
}

it('writes every kind of change', async () => {
  const { database, request } = await prepareImport();

  await applyImport(database, request, ignoreProgress);

  expect(await getTotals(database, {})).toMatchObject({
    betCount: 1202,
    hitCount: 1,
    stakeYen: 121_100,
    payoutYen: 2500,
  });
});

it('merges a race that still holds a deleted bet', async () => {
  const database = await createTestDatabase();
  const race = await addTestRace(database, { date: '2027-01-10', raceNumber: 11 });
  await deleteBet(database, await addTestBet(database, { raceId: race.id }));

  await importCsv(database, createCsv('2027-01-10,中山,11R,win,100,0,'));

  expect(await listAllBets(database)).toMatchObject([{ race: { id: '2027-fairy-stakes' } }]);
});

async function countImportStatements() {
  const { faultInjector, database, request } = await prepareImport();
  return faultInjector.countStatements(() => applyImport(database, request, ignoreProgress));
}

it('leaves the database as it was after a failure at each statement', async () => {
  const statementCount = await countImportStatements();
  expect(statementCount).toBeGreaterThan(5);
  const { faultInjector, connection, database, request } = await prepareImport();
  const expectedDump = await dumpDatabase(connection);

  for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
    faultInjector.failAtStatement(statementIndex);
    await expect(applyImport(database, request, ignoreProgress)).rejects.toThrow(
      INJECTED_FAULT_MESSAGE,
    );

    expect(await dumpDatabase(connection)).toEqual(expectedDump);
  }
});

it('leaves the database as it was when the disk fills up', async () => {
  const { connection, database, request } = await prepareImport();
  const expectedDump = await dumpDatabase(connection);

  await simulateFullDisk(connection);
  await expect(applyImport(database, request, ignoreProgress)).rejects.toThrow('full');

  expect(await dumpDatabase(connection)).toEqual(expectedDump);
});

it('leaves the database as it was when it is cancelled after the last batch', async () => {
  const { connection, database, request } = await prepareImport();
  const expectedDump = await dumpDatabase(connection);
  const cancelAtEnd = (fraction) =>
    fraction === 1 ? Promise.reject(new Error('Cancelled')) : Promise.resolve();

  await expect(applyImport(database, request, cancelAtEnd)).rejects.toThrow('Cancelled');

  expect(await dumpDatabase(connection)).toEqual(expectedDump);
});

it('rejects a preview that was made before a change to a bet', async () => {
  const { database, request } = await prepareImport();

  await addTestBet(database);

  await expect(applyImport(database, request, ignoreProgress)).rejects.toThrow(StaleRevisionError);
});

it('accepts a preview that was made before a change to a preference', async () => {
  const { database, request } = await prepareImport();

  await writePreference(database, 'period', 'allTime');
  await applyImport(database, request, ignoreProgress);

  expect(await getTotals(database, {})).toMatchObject({ betCount: 1202 });
});

describe('the last import', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await prepareImport();
    await applyImport(fixture.database, fixture.request, ignoreProgress);
  });

  it('has its files and counts', async () => {
    expect(await getLastImport(fixture.database)).toMatchObject({
      fileNames: ['bets.csv'],
      summary: { addedBetCount: 1201, updatedBetCount: 2 },
    });
  });

  it('can be undone after a preference changed and an export started', async () => {
    await writePreference(fixture.database, 'period', 'allTime');
    await recordExportStart(fixture.database);

    await undoLastImport(fixture.database);

    expect(await getTotals(fixture.database, {})).toMatchObject({ betCount: 2, payoutYen: 0 });
  });

  it('can be undone after a failed undo', async () => {
    fixture.faultInjector.failOnSql(/INTO bets/);
    await expect(undoLastImport(fixture.database)).rejects.toThrow(INJECTED_FAULT_MESSAGE);

    await undoLastImport(fixture.database);

    expect(await listAllBets(fixture.database)).toHaveLength(2);
  });

  it.each([
    ['a bet changes', addTestBet],
    ['a race changes', (database) => addTestRace(database, { raceNumber: 2 })],
    ['it is undone', undoLastImport],
  ])('ends when %s', async (_description, changeRecords) => {
    await changeRecords(fixture.database);

    expect(await getLastImport(fixture.database)).toBeNull();
  });

  it('is not undone after a bet changed', async () => {
    await addTestBet(fixture.database);

    await expect(undoLastImport(fixture.database)).rejects.toThrow(StaleRevisionError);
  });
});

describe('a save during an import', () => {
  async function importAndSave(database, request) {
    let savePromise;
    const startSave = async () => {
      savePromise ??= addTestBet(database, { note: 'concurrent' });
    };
    await Promise.allSettled([applyImport(database, request, startSave)]);
    await savePromise;
  }

  it('is kept beside the imported bets', async () => {
    const { database, request } = await prepareImport();

    await importAndSave(database, request);

    expect(await getTotals(database, {})).toMatchObject({ betCount: 1203, stakeYen: 122_100 });
  });

  it('is not rolled back with a failed import', async () => {
    const { faultInjector, database, request } = await prepareImport();
    faultInjector.failOnSql(/COMMIT/);

    await importAndSave(database, request);

    expect(await listAllBets(database)).toMatchObject([
      { note: 'concurrent' },
      { betType: 'place' },
      { payoutYen: 0 },
    ]);
  });
});
