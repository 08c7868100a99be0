import fc from 'fast-check';

import { insertBets } from '@/database/betWrites';
import { addCustomRace, upsertRaces } from '@/database/raceWrites';
import { readStoredRecords } from '@/database/storedRecords';
import { LANGUAGES } from '@/domain/language';
import { listMasterRaces } from '@/domain/masterData';
import { ignoreProgress } from '@/domain/progress';
import { completeFromRaceCard } from '@/domain/raceCompletion';
import { betDetailsArbitrary, raceOptionsArbitrary } from '@test/csv/accountArbitraries';
import { listComparableBets } from '@test/csv/comparableBets';
import { importCsv, previewCsv } from '@test/csv/csvPipeline';
import { createTestDatabase, createTestRaceDetails } from '@test/database/testDatabase';

import { formatExportFile } from './exportFile';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 40 };
const DATE_RANGE = { startDate: '2026-12-27', endDate: '2027-01-10' };
const FAIRY_STAKES = listMasterRaces().find(({ id }) => id === '2027-fairy-stakes');

const accountArbitrary = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  confirmedNumber: fc.constantFrom(null, 10, 11),
  customRaces: fc.array(raceOptionsArbitrary, { maxLength: 12, size: 'max' }),
  // A race that no raceIndex selects has no bets, as after a deletion.
  bets: fc.array(
    fc.record({
      raceIndex: fc.nat(),
      details: betDetailsArbitrary,
      copyCount: fc.constantFrom(1, 1, 2),
    }),
    { minLength: 1, maxLength: 30, size: 'max' },
  ),
});

function clearAccount(database, confirmedNumber = null) {
  return database.runTransaction(async (connection) => {
    await connection.execAsync(`DELETE FROM bets; DELETE FROM races WHERE source = 'custom'`);
    await upsertRaces(connection, [
      { ...FAIRY_STAKES, raceNumber: confirmedNumber, isNumberConfirmed: confirmedNumber !== null },
    ]);
  });
}

/** Replaces the content of database with account, and returns its export. */
async function exportAccount(database, { language, confirmedNumber, customRaces, bets }) {
  await clearAccount(database, confirmedNumber);
  for (const options of customRaces) {
    await addCustomRace(database, completeFromRaceCard(createTestRaceDetails(options)));
  }
  const { races } = await readStoredRecords(database, ignoreProgress, DATE_RANGE);
  const raceIds = races
    .filter(({ date }) => Object.values(DATE_RANGE).includes(date))
    .map(({ id }) => id);
  const newBets = bets.flatMap(({ raceIndex, details, copyCount }) =>
    Array.from({ length: copyCount }, () => ({
      ...details,
      id: database.createUuid(),
      raceId: raceIds[raceIndex % raceIds.length],
    })),
  );
  await database.runTransaction((connection) => insertBets(connection, newBets, 0));
  const records = await readStoredRecords(database, ignoreProgress, DATE_RANGE);
  return formatExportFile(records, language, ignoreProgress);
}

it('restores any account by importing its export into an empty one', async () => {
  const database = await createTestDatabase();
  const restoredDatabase = await createTestDatabase();

  const property = fc.asyncProperty(accountArbitrary, async (account) => {
    await clearAccount(restoredDatabase);

    await importCsv(restoredDatabase, await exportAccount(database, account));

    expect(await listComparableBets(restoredDatabase)).toEqual(await listComparableBets(database));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('plans no change and asks nothing when any account imports its own export', async () => {
  const database = await createTestDatabase();

  const property = fc.asyncProperty(accountArbitrary, async (account) => {
    expect(await previewCsv(database, await exportAccount(database, account))).toMatchObject({
      plan: { betOperations: [], raceOperations: [] },
      matchQuestions: [],
      raceQuestions: [],
    });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
