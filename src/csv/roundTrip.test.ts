import fc from 'fast-check';

import { insertBets } from '@/database/betWrites';
import { groupTotals } from '@/database/totalsQueries';
import { BET_TYPES } from '@/domain/bet';
import { LANGUAGES } from '@/domain/language';
import { listMasterRaces } from '@/domain/masterData';
import { GRADES, SURFACES } from '@/domain/race';
import { parseNote, parseRaceName } from '@/domain/validation';
import { exportCsv, importCsv, previewCsv } from '@test/csv/csvPipeline';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  listAllBets,
} from '@test/database/testDatabase';

/** Replaces each id by the index of the race's first bet, which shows which bets share a race. */
async function listComparableBets(database) {
  const bets = await listAllBets(database);
  const raceIds = bets.map((bet) => bet.race.id);
  return bets.map((bet) => ({
    ...bet,
    id: null,
    race: { ...bet.race, id: raceIds.indexOf(bet.race.id) },
  }));
}

async function restoreIntoEmptyAccount(database, language = 'en') {
  const restoredDatabase = await createTestDatabase();
  await importCsv(restoredDatabase, await exportCsv(database, language), { today: '2027-12-31' });
  return restoredDatabase;
}

function clearAccount(database) {
  return database.runTransaction((connection) =>
    connection.execAsync(`DELETE FROM bets; DELETE FROM races WHERE source = 'custom'`),
  );
}

it('restores the heatmap of a custom 1,400 m dirt race', async () => {
  const database = await createTestDatabase();
  const race = await addTestRace(database, { surface: 'dirt', distanceM: 1400 });
  await addTestBet(database, { raceId: race.id, payoutYen: 2500 });

  const restoredDatabase = await restoreIntoEmptyAccount(database);

  expect(await groupTotals(restoredDatabase, 'raceConditions', {})).toMatchObject([
    {
      courseId: 'nakayama',
      surface: 'dirt',
      distanceCategory: 'short',
      stakeYen: 1000,
      payoutYen: 2500,
    },
  ]);
});

it.each(LANGUAGES)('finds only duplicates in an export whose language is %s', async (language) => {
  const database = await createTestDatabase();
  await addTestBet(database);
  await addTestBet(database, { raceId: (await addTestRace(database)).id });

  const preview = await previewCsv(database, await exportCsv(database, language));

  expect(preview.duplicateRows).toHaveLength(2);
});

it.each([
  '=1+1',
  '-4kg',
  "'+12kg",
  "''=1",
  "'quoted'",
  '"◎", 本命',
  '=1\n+2',
  '結果待ち🐎',
  '合計',
])('restores the note %j', async (note) => {
  const database = await createTestDatabase();
  await addTestBet(database, { note });

  expect(await listAllBets(await restoreIntoEmptyAccount(database))).toMatchObject([{ note }]);
});

it.each([
  ['an unnumbered race', [{ raceNumber: null, name: '葉牡丹賞', surface: null, distanceM: null }]],
  ['a race named like another number', [{ raceNumber: 5, name: '11R' }]],
  ['a race named like a decimal', [{ raceNumber: null, name: '11.0' }]],
  ['a race named like a formula', [{ name: '=SUM(A1)' }]],
  ['a race named like a total row', [{ raceNumber: null, name: '合計' }]],
  ['a race named like the master race of its day', [{ name: '有馬記念' }]],
  [
    'race 11 beside a 2027 master race that has no number',
    [{ date: '2027-01-10', raceNumber: 11 }],
  ],
  [
    'one name with two numbers and with none',
    [3, 4, null].map((raceNumber) => ({ raceNumber, name: '3歳未勝利' })),
  ],
  [
    'one number at three overseas courses',
    ['シャティン（香港）', 'Meydan', ''].map((name) => ({ courseId: 'overseas', name })),
  ],
])('restores %s', async (_description, races) => {
  const database = await createTestDatabase();
  await addTestBet(database);
  for (const race of races) {
    await addTestBet(database, { raceId: (await addTestRace(database, race)).id });
  }

  const restoredDatabase = await restoreIntoEmptyAccount(database);

  expect(await listComparableBets(restoredDatabase)).toEqual(await listComparableBets(database));
});

it.each(LANGUAGES)('restores a bet on every master race from its name in %s', async (language) => {
  const database = await createTestDatabase();
  const details = { betType: 'win', stakeYen: 100, payoutYen: 0, note: '' };
  const bets = listMasterRaces().map(({ id }) => ({ ...details, id, raceId: id }));
  await database.runTransaction((connection) => insertBets(connection, bets, 0));

  const restoredDatabase = await restoreIntoEmptyAccount(database, language);

  expect(await listComparableBets(restoredDatabase)).toEqual(await listComparableBets(database));
});

describe('any set of bets', () => {
  const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 40 };

  const textArbitrary = fc.oneof(
    fc.string({ unit: fc.constantFrom(...`=+-@＝'",;\t\r\n \0\x1b\uFEFF1Ra髙ｱ🐎`) }),
    fc.string({ unit: 'binary', maxLength: 100 }),
  );
  // Few dates, courses, numbers and names, so that races often resemble each other.
  const customRaceArbitrary = fc
    .record({
      date: fc.constantFrom('2026-12-27', '2027-01-10'),
      courseId: fc.constantFrom('nakayama', 'overseas'),
      raceNumber: fc.constantFrom(null, 3, 4, 11),
      name: fc.oneof(
        {
          weight: 4,
          arbitrary: fc.constantFrom('', '3歳未勝利', '４Ｒ', 'Total', '有馬記念', 'フェアリーS'),
        },
        { weight: 1, arbitrary: textArbitrary.map((text) => parseRaceName(text).value ?? '') },
      ),
      grade: fc.constantFrom(null, ...GRADES),
      surface: fc.constantFrom(null, ...SURFACES),
      distanceM: fc.option(fc.integer({ min: 200, max: 5000 })),
    })
    .filter((race) => race.raceNumber !== null || race.name !== '');
  const betArbitrary = fc.record({
    race: fc.oneof(
      { weight: 4, arbitrary: customRaceArbitrary },
      { weight: 1, arbitrary: fc.constantFrom('2026-arima-kinen', '2027-fairy-stakes') },
    ),
    betType: fc.constantFrom(...BET_TYPES),
    stakeYen: fc.constantFrom(100, 500, 10_000_000),
    payoutYen: fc.constantFrom(0, 10, 2500, 1_000_000_000),
    note: textArbitrary.map((text) => parseNote(text).value),
    // 0 leaves a race with no bets, as a deletion does.
    ticketCount: fc.integer({ min: 0, max: 2 }),
  });
  const betsArbitrary = fc.array(betArbitrary, { maxLength: 40, size: 'max' });

  /** Calls checkAccounts with many generated accounts, each beside its restored copy. */
  async function checkProperty(checkAccounts) {
    // Seeding the master data is slow, so every run empties and reuses the same two databases.
    const database = await createTestDatabase();
    const restoredDatabase = await createTestDatabase();

    const property = fc.asyncProperty(
      betsArbitrary,
      fc.constantFrom(...LANGUAGES),
      async (bets, language) => {
        await Promise.all([database, restoredDatabase].map(clearAccount));
        await addTestBet(database);
        for (const { race, ticketCount, ...details } of bets) {
          const raceId = typeof race === 'string' ? race : (await addTestRace(database, race)).id;
          await Promise.all(
            Array.from({ length: ticketCount }, () => addTestBet(database, { ...details, raceId })),
          );
        }
        const text = await exportCsv(database, language);
        await importCsv(restoredDatabase, text);

        await checkAccounts({ database, restoredDatabase, text });
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  }

  it('is restored by importing its export into an empty account', () =>
    checkProperty(async ({ database, restoredDatabase }) => {
      expect(await listComparableBets(restoredDatabase)).toEqual(
        await listComparableBets(database),
      );
    }));

  it('is unchanged by a second import', () =>
    checkProperty(async ({ restoredDatabase, text }) => {
      const expectedBets = await listAllBets(restoredDatabase);

      await importCsv(restoredDatabase, text);

      expect(await listAllBets(restoredDatabase)).toEqual(expectedBets);
    }));

  it('is unchanged by importing its own export', () =>
    checkProperty(async ({ database, text }) => {
      const expectedBets = await listAllBets(database);

      await importCsv(database, text);

      expect(await listAllBets(database)).toEqual(expectedBets);
    }));
});
