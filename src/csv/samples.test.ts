import { getTotals } from '@/database/totalsQueries';
import { importCsv, previewCsv, readSample } from '@test/csv/csvPipeline';
import { createTestDatabase } from '@test/database/testDatabase';
import expectedResults from '@test/fixtures/csv/expected.json';
import expectedLayoutResults from '@test/fixtures/csv/layouts/expected.json';

const SAMPLES = [
  ...Object.entries(expectedResults),
  ...Object.entries(expectedLayoutResults).map(([name, expected]) => [`layouts/${name}`, expected]),
];

describe.each(SAMPLES)('%s', (fileName, expected) => {
  it('gives the expected preview', async () => {
    const preview = await previewCsv(await createTestDatabase(), readSample(fileName));

    expect({
      validRowCount: preview.summary.addedBetCount,
      invalidRowCount: preview.files[0].invalidRows.length,
      masterRaceBetCount: preview.masterRaceBetCount,
      ...preview.summary.amounts,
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

// Commit acd1528 wrote these files. Never regenerate them.
it.each([
  [
    'export-v1-en.csv',
    { betCount: 8, hitCount: 4, stakeYen: 10_003_900, payoutYen: 1_000_006_070 },
  ],
  ['export-v1-ja.csv', { betCount: 120, hitCount: 21, stakeYen: 184_500, payoutYen: 103_130 }],
])("restores the totals of the first release's %s", async (fileName, totals) => {
  const database = await createTestDatabase();

  await importCsv(database, readSample(fileName));

  expect(await getTotals(database, {})).toMatchObject(totals);
});
