import { seedMasterData } from '@/database/masterDataSeeding';
import { listMasterRaces } from '@/domain/masterData';
import { createCsv, exportCsv, importCsv, previewCsv, readSample } from '@test/csv/csvPipeline';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  listAllBets,
} from '@test/database/testDatabase';

/** Returns a file with one bet on 2026-12-27 for each `course,number,name,distance`. */
function createRaceCsv(...raceCells) {
  const rows = raceCells.map((cells) => `2026-12-27,win,100,0,${cells}`);
  return ['date,bet_type,stake,payout,course,race_number,race_name,distance', ...rows].join('\n');
}

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listNewRaces(text) {
  const { plan } = await previewCsv(database, text);
  return plan.raceOperations.filter(({ before }) => before === null).map(({ after }) => after);
}

it.each([
  ',有馬記念',
  ',ARIMA KINEN',
  ',第71回 有馬記念(GⅠ)',
  ',中山11R',
  '11,',
  '11,メイン',
  '10,有馬記念',
])('matches the number and name %j with the master race', async (cells) => {
  await importCsv(database, createRaceCsv(`中山,${cells}`));

  expect(await listAllBets(database)).toMatchObject([
    { race: { id: '2026-arima-kinen', name: { ja: '有馬記念' } } },
  ]);
});

it.each(['中山,,有馬記念の前', '阪神,,有馬記念'])('creates a custom race for %j', async (cells) => {
  await importCsv(database, createRaceCsv(cells));

  expect(await listAllBets(database)).toMatchObject([{ race: { source: 'custom' } }]);
});

it('leaves the details of a master race as they are', async () => {
  await importCsv(database, createRaceCsv('中山,11,,1200'));

  expect(await listAllBets(database)).toMatchObject([{ race: { distanceM: 2500 } }]);
});

it('creates one race from rows that give its name, its number and both', async () => {
  const newRaces = await listNewRaces(
    createRaceCsv('高知,,黒潮特別,1400', '高知,9,', '高知,9,黒潮特別'),
  );

  expect(newRaces).toMatchObject([{ raceNumber: 9, name: { ja: '黒潮特別' }, distanceM: 1400 }]);
});

it('creates an unnumbered race for a name that fits several numbered races', async () => {
  const newRaces = await listNewRaces(createRaceCsv('高知,,C3', '高知,1,C3', '高知,2,C3'));

  expect(newRaces.map((race) => race.raceNumber)).toEqual([1, 2, null]);
});

it('does not number a stored race whose name fits several races of the file', async () => {
  await addTestRace(database, { courseId: 'kochi', raceNumber: null, name: 'C3' });

  const newRaces = await listNewRaces(createRaceCsv('高知,1,C3', '高知,2,C3'));

  expect(newRaces.map((race) => race.raceNumber)).toEqual([1, 2]);
});

it('keeps races of one number at two overseas courses apart', async () => {
  const newRaces = await listNewRaces(createRaceCsv('シャティン（香港）,8,', 'メイダン（UAE）,8,'));

  expect(newRaces.map((race) => race.name.ja)).toEqual(['シャティン（香港）', 'メイダン（UAE）']);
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

it('keeps two races of one name apart when their distances differ', async () => {
  const newRaces = await listNewRaces(
    createRaceCsv('高知,,3歳未勝利,ダ1200', '高知,,3歳未勝利,ダ1600'),
  );

  expect(newRaces.map((race) => race.distanceM)).toEqual([1200, 1600]);
});

it('leaves a stored race unnumbered when its name fits several races of the card', async () => {
  await addTestRace(database, {
    raceNumber: null,
    name: '2歳未勝利',
    surface: null,
    distanceM: null,
  });

  const newRaces = await listNewRaces(createRaceCsv('中山,1,2歳未勝利'));

  expect(newRaces).toMatchObject([{ raceNumber: 1 }]);
});

it("gives every race of JRA's file the surface and distance that the heatmap needs", async () => {
  await importCsv(database, readSample('jra-sunday.csv'));

  const races = (await listAllBets(database)).map((bet) => bet.race);
  expect(races.filter((race) => race.surface === null || race.distanceM === null)).toEqual([]);
});

it('stores a race of 障3000 as a jump race', async () => {
  await importCsv(database, createRaceCsv('阪神,4,,障3000'));

  expect(await listAllBets(database)).toMatchObject([
    { race: { surface: 'jump', distanceM: 3000 } },
  ]);
});

it('finds the duplicates of an export whose race was postponed afterwards', async () => {
  await addTestBet(database);
  const exportText = await exportCsv(database);
  const race = {
    ...listMasterRaces().find(({ id }) => id === '2026-arima-kinen'),
    date: '2026-12-29',
  };
  await database.runTransaction((connection) =>
    seedMasterData(connection, { version: '2099.01', races: [race] }, 0),
  );

  const { duplicates } = await previewCsv(database, exportText);

  expect(duplicates).toHaveLength(1);
});

it('resolves 50,000 races at one meeting', async () => {
  const rows = Array.from(
    { length: 50_000 },
    (_, index) => `2026-12-27,高知,特別${index}戦,win,100,0,`,
  );

  const { summary } = await previewCsv(database, createCsv(rows.join('\n')));

  expect(summary.addedRaceCount).toBe(50_000);
}, 30_000);
