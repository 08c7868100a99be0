import { deleteBet } from '@/database/betWrites';
import { createCsv, EXPORT_HEADER, importCsv, previewCsv } from '@test/csv/csvPipeline';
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

it('finds every duplicate of a file whose later rows changed their order', async () => {
  const [first, second, third] = ['a', 'b', 'c'].map((note) => LOSING_ROW + note);
  await importCsv(database, createCsv(first, second, third));

  const { duplicates } = await previewCsv(database, createCsv(first, third, second));

  expect(duplicates.map(({ bets }) => bets[0].note)).toEqual(['a', 'c', 'b']);
});

it('matches a stored bet with one row, whatever its note', async () => {
  await addTestBet(database, { stakeYen: 500, note: 'edited' });

  const { summary } = await previewCsv(database, createCsv(LOSING_ROW, LOSING_ROW, LOSING_ROW));

  expect(summary.addedBetCount).toBe(2);
});

it('matches a stored bet with the row that has its note first', async () => {
  await addTestBet(database, { stakeYen: 500, note: 'second' });

  const { plan } = await previewCsv(
    database,
    createCsv(`${LOSING_ROW}first`, `${LOSING_ROW}second`),
  );

  expect(plan.betOperations).toMatchObject([{ after: { note: 'first' } }]);
});

it.each([{ raceId: '2025-arima-kinen' }, { betType: 'place' }, { stakeYen: 600 }, { note: '7' }])(
  'finds no duplicate of a stored bet with %j',
  async (difference) => {
    await addTestBet(database, { stakeYen: 500, ...difference });

    expect((await previewCsv(database, createCsv(`${LOSING_ROW}5`))).duplicates).toEqual([]);
  },
);

it('finds no duplicate of a deleted bet', async () => {
  await deleteBet(database, await addTestBet(database, { stakeYen: 500 }));

  expect((await previewCsv(database, createCsv(LOSING_ROW))).duplicates).toEqual([]);
});

it('compares each file with the stored bets and with the files before it', async () => {
  await addTestBet(database, { stakeYen: 500 });

  await importCsv(database, [
    createCsv(LOSING_ROW, LOSING_ROW),
    createCsv(LOSING_ROW, LOSING_ROW, LOSING_ROW),
  ]);

  expect(await listAllBets(database)).toHaveLength(3);
});

describe('a full refund of one of two equal bets', () => {
  const REFUND_FILE = `${EXPORT_HEADER},refund\n${LOSING_ROW},500`;

  beforeEach(async () => {
    await addTestBet(database, { stakeYen: 500 });
    await addTestBet(database, { stakeYen: 500 });
  });

  it('applies once when its file is picked twice', async () => {
    await importCsv(database, [REFUND_FILE, REFUND_FILE]);

    expect(await listAllBets(database)).toMatchObject([{ stakeYen: 500 }, { stakeYen: 0 }]);
  });

  it('applies once when its file is imported twice', async () => {
    await importCsv(database, REFUND_FILE);
    await importCsv(database, REFUND_FILE);

    expect(await listAllBets(database)).toMatchObject([{ stakeYen: 500 }, { stakeYen: 0 }]);
  });
});

it('adds a duplicate anyway', async () => {
  await addTestBet(database, { stakeYen: 500 });

  await importCsv(database, createCsv(LOSING_ROW), { answerMatch: () => 'separate' });

  expect(await listAllBets(database)).toHaveLength(2);
});

it('reports the stored bets that stay unpaired on a day to which the file adds bets', async () => {
  await addTestBet(database, { stakeYen: 500 });
  await addTestBet(database, { stakeYen: 800 });
  await addTestBet(database, { raceId: '2025-arima-kinen' });

  const { unpairedDays } = await previewCsv(
    database,
    createCsv('2025-01-05,高知,1R,win,100,0,', LOSING_ROW, '2026-12-27,阪神,1R,trio,300,0,'),
  );

  expect(unpairedDays).toMatchObject([
    { date: '2026-12-27', bets: [{ stakeYen: 800 }], rows: [{ stakeYen: 300 }] },
  ]);
});

it('asks 5,000 questions about one race', async () => {
  const createRows = (payoutYen) =>
    Array.from(
      { length: 5000 },
      (_, index) => `2026-12-27,中山,11R,win,100,${payoutYen},ticket ${index}`,
    );

  const { matchQuestions } = await previewCsv(database, [
    createCsv(...createRows(0)),
    createCsv(...createRows(380)),
  ]);

  expect(matchQuestions).toHaveLength(5000);
});
