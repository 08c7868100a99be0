import { getTotals } from '@/database/totalsQueries';
import { importCsv, readSample } from '@test/csv/csvPipeline';
import { createTestDatabase, listAllBets } from '@test/database/testDatabase';

const EXPECTED_CHANGES = JSON.parse(readSample('matching/expected.json').toString());

async function importAccount(fileName) {
  const database = await createTestDatabase();
  await importCsv(database, readSample(`matching/${fileName.replace('.csv', '.account.csv')}`));
  return database;
}

it.each(Object.entries(EXPECTED_CHANGES))(
  '%s changes the totals by %j',
  async (fileName, change) => {
    const database = await importAccount(fileName);
    const { stakeYen, payoutYen } = await getTotals(database, {});

    await importCsv(database, readSample(`matching/${fileName}`));

    expect(await getTotals(database, {})).toMatchObject({
      stakeYen: stakeYen + change.stakeYen,
      payoutYen: payoutYen + change.payoutYen,
    });
  },
);

it('gives the payout of horses-in-note.csv to the bet with the note 3-7', async () => {
  const database = await importAccount('horses-in-note.csv');

  await importCsv(database, readSample('matching/horses-in-note.csv'));

  expect(await listAllBets(database, { result: 'hit' })).toMatchObject([
    { note: '3-7', payoutYen: 6200 },
  ]);
});
