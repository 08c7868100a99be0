import { deleteBet } from '@/database/betWrites';
import { createCsv, importCsv, previewCsv } from '@test/csv/csvPipeline';
import { addTestBet, createTestDatabase, listAllBets } from '@test/database/testDatabase';

const LOSING_ROW = '2026-12-27,中山,有馬記念,win,500,0,';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('imports both of two equal tickets in one file', async () => {
  await importCsv(database, createCsv(LOSING_ROW, LOSING_ROW));

  expect(await listAllBets(database)).toHaveLength(2);
});

it('adds neither of two equal tickets on a second import', async () => {
  await importCsv(database, createCsv(LOSING_ROW, LOSING_ROW));
  await importCsv(database, createCsv(LOSING_ROW, LOSING_ROW));

  expect(await listAllBets(database)).toHaveLength(2);
});

it('matches a stored bet with one row, whatever its note', async () => {
  await addTestBet(database, { stakeYen: 500, note: 'edited' });

  const { changes } = await previewCsv(database, createCsv(LOSING_ROW, LOSING_ROW, LOSING_ROW));

  expect(changes.addedBets).toHaveLength(2);
});

it('matches a stored bet with the row that has its note first', async () => {
  await addTestBet(database, { stakeYen: 500, note: '07' });

  const { changes } = await previewCsv(database, createCsv(`${LOSING_ROW}05`, `${LOSING_ROW}07`));

  expect(changes.addedBets).toMatchObject([{ note: '05' }]);
});

it.each([
  { raceId: '2025-arima-kinen' },
  { betType: 'place' },
  { stakeYen: 600 },
  { payoutYen: 900 },
])('finds no duplicate of a stored bet with %j', async (difference) => {
  await addTestBet(database, { stakeYen: 500, ...difference });

  expect((await previewCsv(database, createCsv(LOSING_ROW))).duplicateRows).toEqual([]);
});

it('finds no duplicate of a deleted bet', async () => {
  await deleteBet(database, await addTestBet(database, { stakeYen: 500 }));

  expect((await previewCsv(database, createCsv(LOSING_ROW))).duplicateRows).toEqual([]);
});

it('compares each file with the stored bets and with the files before it', async () => {
  await addTestBet(database, { stakeYen: 500 });

  await importCsv(database, [
    createCsv(LOSING_ROW, LOSING_ROW),
    createCsv(LOSING_ROW, LOSING_ROW, LOSING_ROW),
  ]);

  expect(await listAllBets(database)).toHaveLength(3);
});
