import { insertBets } from '@/database/betWrites';
import { addCustomRace } from '@/database/raceWrites';
import { groupTotals } from '@/database/totalsQueries';
import { LANGUAGES } from '@/domain/language';
import { listMasterRaces } from '@/domain/masterData';
import { completeFromRaceCard } from '@/domain/raceCompletion';
import { listComparableBets } from '@test/csv/comparableBets';
import { exportCsv, importCsv } from '@test/csv/csvPipeline';
import {
  addTestBet,
  createTestBetDetails,
  createTestDatabase,
  createTestRaceDetails,
  listAllBets,
} from '@test/database/testDatabase';

/** Stores a race as the app does, with the details of its card. */
function addRace(database, options) {
  return addCustomRace(database, completeFromRaceCard(createTestRaceDetails(options)));
}

async function restoreIntoEmptyAccount(database, language = 'en') {
  const restoredDatabase = await createTestDatabase();
  await importCsv(restoredDatabase, await exportCsv(database, language), { today: '2027-12-31' });
  return restoredDatabase;
}

it('restores the heatmap of a custom 1,400 m dirt race', async () => {
  const database = await createTestDatabase();
  const race = await addRace(database, { surface: 'dirt', distanceM: 1400 });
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

it('restores the class that a file gave to a race with no name', async () => {
  const database = await createTestDatabase();
  const race = await addRace(database, { courseId: 'oi', raceClass: 'newcomer' });
  await addTestBet(database, { raceId: race.id });

  const restoredDatabase = await restoreIntoEmptyAccount(database);

  expect(await listAllBets(restoredDatabase)).toMatchObject([{ race: { raceClass: 'newcomer' } }]);
});

it.each(LANGUAGES)(
  'restores a class that contradicts the race card from an export in %s',
  async (language) => {
    const database = await createTestDatabase();
    const race = await addRace(database, { raceNumber: 1, raceClass: 'open' });
    await addTestBet(database, { raceId: race.id });

    const restoredDatabase = await restoreIntoEmptyAccount(database, language);

    expect(await listAllBets(restoredDatabase)).toMatchObject([{ race: { raceClass: 'open' } }]);
  },
);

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
  ['a whole day', [{ raceNumber: null, surface: null, distanceM: null }]],
  ['a jump race', [{ courseId: 'kokura', surface: 'jump', distanceM: 2860 }]],
  [
    'a class that its name does not state',
    [{ courseId: 'oi', name: 'Sunday Cup', raceClass: 'open' }],
  ],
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
    await addTestBet(database, { raceId: (await addRace(database, race)).id });
  }

  const restoredDatabase = await restoreIntoEmptyAccount(database);

  expect(await listComparableBets(restoredDatabase)).toEqual(await listComparableBets(database));
});

it.each(LANGUAGES)('restores a bet on every master race from its name in %s', async (language) => {
  const database = await createTestDatabase();
  const details = createTestBetDetails({});
  const bets = listMasterRaces().map(({ id }) => ({ ...details, id, raceId: id }));
  await database.runTransaction((connection) => insertBets(connection, bets, 0));

  const restoredDatabase = await restoreIntoEmptyAccount(database, language);

  expect(await listComparableBets(restoredDatabase)).toEqual(await listComparableBets(database));
});

it.each(LANGUAGES)(
  "restores both names of a card's race from an export in %s",
  async (language) => {
    const database = await createTestDatabase();
    const race = await addRace(database, { raceNumber: 1, surface: null, distanceM: null });
    await addTestBet(database, { raceId: race.id });

    expect(await listAllBets(await restoreIntoEmptyAccount(database, language))).toMatchObject([
      { race: { name: { en: 'Nakayama 1R', ja: '2歳未勝利' }, raceClass: 'maiden' } },
    ]);
  },
);
