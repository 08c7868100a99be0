import { getTotals } from '@/database/totalsQueries';
import { importCsv, previewCsv, readSample } from '@test/csv/csvPipeline';
import { createTestDatabase } from '@test/database/testDatabase';
import expectedResults from '@test/fixtures/csv/expected.json';

describe.each(Object.entries(expectedResults))('%s', (fileName, expected) => {
  it('gives the expected preview', async () => {
    const { changes, invalidRows } = await previewCsv(
      await createTestDatabase(),
      readSample(fileName),
    );

    expect({
      validRowCount: changes.addedBets.length,
      invalidRowCount: invalidRows.length,
      masterRaceBetCount: changes.masterRaceBetCount,
      ...changes.addedAmounts,
    }).toEqual(expected);
  });

  it('writes the expected totals once when it is imported twice', async () => {
    const database = await createTestDatabase();

    await importCsv(database, readSample(fileName));
    await importCsv(database, readSample(fileName));

    expect(await getTotals(database, {})).toMatchObject({
      betCount: expected.validRowCount,
      stakeYen: expected.stakeYen,
      payoutYen: expected.payoutYen,
    });
  });
});
