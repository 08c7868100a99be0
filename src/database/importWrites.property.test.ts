import fc from 'fast-check';

import { ignoreProgress } from '@/domain/progress';
import { createRaceLookup } from '@/domain/storedRecords';
import { importCsv } from '@test/csv/csvPipeline';
import { createTestDatabase, TEST_TIME_MS } from '@test/database/testDatabase';
import { bettorArbitrary, formatFile } from '@test/import/simulatedBettor';

import { undoLastImport } from './importWrites';
import { selectRows } from './selectRows';
import { readStoredRecords } from './storedRecords';

const DATE_RANGE = { startDate: '2026-12-27', endDate: '2027-01-10' };
const PARAMETERS = { seed: 20270110, numRuns: 40 };

/** Two imports of a bettor's files, with arbitrary answers to every question. */
const importsArbitrary = fc
  .tuple(
    bettorArbitrary,
    fc.shuffledSubarray(['jraFile', 'oldPhoneLog', 'newPhoneLog'], { minLength: 3 }),
    fc.func(fc.constantFrom('same', 'same', 'sameWithFilePayout', 'separate')),
    fc.array(fc.constantFrom(10, 11, null), { minLength: 2, maxLength: 2 }),
  )
  .map(([bettor, fileKeys, chooseAnswer, raceNumbers]) =>
    [fileKeys.slice(0, 1), fileKeys.slice(1)].map((keys, index) => ({
      contents: keys
        .filter((key) => bettor[key].lines.length > 0)
        .map((key) => formatFile(bettor[key])),
      options: {
        raceNumbers: { '2027-fairy-stakes': raceNumbers[index] },
        answerMatch: ({ kind, rows }) => chooseAnswer(kind, rows[0].id),
      },
    })),
  );

let database;

beforeAll(async () => {
  let timeMs = TEST_TIME_MS;
  database = await createTestDatabase({ getTimeMs: () => timeMs++ });
});

function clearAccount() {
  return database.runTransaction((connection) =>
    connection.execAsync(`
      DELETE FROM bets;
      DELETE FROM races WHERE source = 'custom';
      UPDATE races SET race_number = NULL, is_number_confirmed = 0 WHERE is_number_confirmed`),
  );
}

/** Returns each bet with its race, without the ids that the write replaces. */
function describeBets({ races, bets }) {
  const getRace = createRaceLookup(races);
  const omitIds = (record) => Object.entries({ ...record, id: null, raceId: null }).sort();
  return bets.map((bet) => JSON.stringify([omitIds(bet), omitIds(getRace(bet.raceId))])).sort();
}

/** Returns every column of the account's bets and races, with the race's id in place of its key. */
async function dumpRecords() {
  const bets = await selectRows(
    database,
    'SELECT bets.*, races.id AS race_key FROM bets JOIN races USING (race_key) ORDER BY bet_key',
    [],
  );
  const races = await selectRows(
    database,
    'SELECT *, NULL AS race_key FROM races WHERE date BETWEEN ? AND ? ORDER BY id',
    Object.values(DATE_RANGE),
  );
  return { bets, races };
}

it('writes what the preview shows, bet by bet', async () => {
  const property = fc.asyncProperty(importsArbitrary, async ([first, second]) => {
    await clearAccount();
    await importCsv(database, first.contents, first.options);

    const { result, files } = await importCsv(database, second.contents, second.options);

    const dates = files.flatMap((file) => file.validRows.map((row) => row.race.date)).sort();
    const dateRange = { startDate: dates[0] ?? '', endDate: dates.at(-1) ?? '' };
    const stored = await readStoredRecords(database, ignoreProgress, dateRange);
    expect(describeBets(stored)).toEqual(describeBets(result));
  });

  await fc.assert(property, PARAMETERS);
});

it('restores every column of the account on undo', async () => {
  const property = fc.asyncProperty(importsArbitrary, async ([first, second]) => {
    await clearAccount();
    await importCsv(database, first.contents, first.options);
    const expectedRecords = await dumpRecords();
    await importCsv(database, second.contents, second.options);

    await undoLastImport(database);

    expect(await dumpRecords()).toEqual(expectedRecords);
  });

  await fc.assert(property, PARAMETERS);
});
