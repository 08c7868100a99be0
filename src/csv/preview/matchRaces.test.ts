import { importCsv, previewCsv } from '@test/csv/csvPipeline';
import { addTestRace, createTestDatabase, listAllBets } from '@test/database/testDatabase';

/** Returns a file with one bet on 2026-12-27 for each `course,number,name,distance`. */
function createRaceCsv(...raceCells) {
  const rows = raceCells.map((cells) => `2026-12-27,win,100,0,${cells}`);
  return ['date,bet_type,stake,payout,course,race_number,race_name,distance', ...rows].join('\n');
}

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it.each([',有馬記念', ',ARIMA KINEN', ',第71回 有馬記念(GⅠ)', ',中山11R', '11,', '11,メイン'])(
  'matches the number and name %j with the master race',
  async (cells) => {
    await importCsv(database, createRaceCsv(`中山,${cells}`));

    expect(await listAllBets(database)).toMatchObject([
      { race: { id: '2026-arima-kinen', name: { ja: '有馬記念' } } },
    ]);
  },
);

it.each(['中山,,有馬記念の前', '中山,10,有馬記念', '阪神,,有馬記念'])(
  'creates a custom race for %j',
  async (cells) => {
    await importCsv(database, createRaceCsv(cells));

    expect(await listAllBets(database)).toMatchObject([{ race: { source: 'custom' } }]);
  },
);

it('leaves the details of a master race as they are', async () => {
  await importCsv(database, createRaceCsv('中山,11,,1200'));

  expect(await listAllBets(database)).toMatchObject([{ race: { distanceM: 2500 } }]);
});

it('creates one race from rows that give its name, its number and both', async () => {
  const { changes } = await previewCsv(
    database,
    createRaceCsv('中山,,葉牡丹賞,2000', '中山,9,', '中山,9,葉牡丹賞'),
  );

  expect(changes.newRaces).toMatchObject([
    { raceNumber: 9, name: { ja: '葉牡丹賞' }, distanceM: 2000 },
  ]);
});

it('creates an unnumbered race for a name that fits several numbered races', async () => {
  const { changes } = await previewCsv(
    database,
    createRaceCsv('中山,,2歳未勝利', '中山,1,2歳未勝利', '中山,2,2歳未勝利'),
  );

  expect(changes.newRaces.map((race) => race.raceNumber)).toEqual([null, 1, 2]);
});

it('does not number a stored race whose name fits several races of the file', async () => {
  await addTestRace(database, { raceNumber: null, name: '2歳未勝利' });

  const { changes } = await previewCsv(
    database,
    createRaceCsv('中山,1,2歳未勝利', '中山,2,2歳未勝利'),
  );

  expect(changes.newRaces.map((race) => race.raceNumber)).toEqual([1, 2]);
});

it('keeps races of one number at two overseas courses apart', async () => {
  const { changes } = await previewCsv(
    database,
    createRaceCsv('シャティン（香港）,8,', 'メイダン（UAE）,8,'),
  );

  expect(changes.newRaces.map((race) => race.name.ja)).toEqual([
    'シャティン（香港）',
    'メイダン（UAE）',
  ]);
});

it.each([
  ['fills in the missing distance', null, 1200],
  ['keeps the known distance', 1800, 1800],
])('%s of a stored custom race', async (_description, distanceM, expectedDistanceM) => {
  const { id } = await addTestRace(database, { distanceM });

  await importCsv(database, createRaceCsv('中山,9,,1200'));

  expect(await listAllBets(database)).toMatchObject([
    { race: { id, distanceM: expectedDistanceM } },
  ]);
});
