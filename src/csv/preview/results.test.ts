import { EXPORT_HEADER, importCsv, previewCsv } from '@test/csv/csvPipeline';
import { addTestBet, createTestDatabase, listAllBets } from '@test/database/testDatabase';

/** Returns a file of ¥1,000 win bets on the 2026 Arima Kinen, the race of addTestBet. */
function createResults(...results) {
  const rows = results.map(
    ({ payout = 0, refund = 0, note = '' }) =>
      `2026-12-27,中山,11R,win,1000,${payout},${note},${refund}`,
  );
  return [`${EXPORT_HEADER},refund`, ...rows].join('\n');
}

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('a bet that was logged before the race', () => {
  beforeEach(() => addTestBet(database, { note: 'logged' }));

  it('takes the payout of its row, and keeps its note', async () => {
    await importCsv(database, createResults({ payout: 2500, note: '05' }));

    expect(await listAllBets(database)).toMatchObject([
      { stakeYen: 1000, payoutYen: 2500, note: 'logged' },
    ]);
  });

  it('takes the net stake after a partial refund', async () => {
    await importCsv(database, createResults({ refund: 400 }));

    expect(await listAllBets(database)).toMatchObject([{ stakeYen: 600, payoutYen: 0 }]);
  });

  it('is deleted after a full refund', async () => {
    await importCsv(database, createResults({ refund: 1000 }));

    expect(await listAllBets(database)).toEqual([]);
  });

  it('adds only the difference to the totals of the preview', async () => {
    const { changes } = await previewCsv(database, createResults({ payout: 900, refund: 400 }));

    expect(changes.addedAmounts).toEqual({ stakeYen: -400, payoutYen: 900 });
  });

  it('stays as it is when the rows are new bets', async () => {
    await importCsv(database, createResults({ payout: 2500 }), { areSameTickets: false });

    expect(await listAllBets(database)).toMatchObject([
      { payoutYen: 2500 },
      { payoutYen: 0, note: 'logged' },
    ]);
  });

  it('is not deleted when a refunded row is a new bet', async () => {
    await importCsv(database, createResults({ refund: 1000 }), { areSameTickets: false });

    expect(await listAllBets(database)).toHaveLength(1);
  });

  it('is matched as a duplicate before it is matched as a result', async () => {
    const preview = await previewCsv(database, createResults({ payout: 2500 }, { payout: 0 }));

    expect(preview.resultPairs).toEqual([]);
  });

  it('yields to a bet that has the note of the row', async () => {
    await addTestBet(database, { note: '05' });

    await importCsv(database, createResults({ payout: 2500, note: '05' }));

    expect(await listAllBets(database)).toMatchObject([
      { note: '05', payoutYen: 2500 },
      { note: 'logged', payoutYen: 0 },
    ]);
  });

  it('is the only bet deleted when the file with its refund is picked twice', async () => {
    await addTestBet(database, { note: 'second' });

    await importCsv(database, [createResults({ refund: 1000 }), createResults({ refund: 1000 })]);

    expect(await listAllBets(database)).toMatchObject([{ note: 'second' }]);
  });
});

it('deletes one of two equal bets when the file with its refund is imported twice', async () => {
  await addTestBet(database);
  await addTestBet(database);

  await importCsv(database, createResults({ refund: 1000 }));
  await importCsv(database, createResults({ refund: 1000 }));

  expect(await listAllBets(database)).toHaveLength(1);
});

it('does not take a partly refunded ticket for the logged bet that has its net stake', async () => {
  await addTestBet(database, { stakeYen: 1000 });
  await addTestBet(database, { stakeYen: 600 });

  await importCsv(
    database,
    `${createResults({ refund: 400 })}\n2026-12-27,中山,11R,win,600,900,,0`,
  );

  expect(await listAllBets(database)).toMatchObject([
    { stakeYen: 600, payoutYen: 900 },
    { stakeYen: 600, payoutYen: 0 },
  ]);
});

describe('a bet that already has its payout', () => {
  beforeEach(() => addTestBet(database, { payoutYen: 2500 }));

  it('counts once with a row from before the race', async () => {
    await importCsv(database, createResults({ payout: 0 }));

    expect(await listAllBets(database)).toMatchObject([{ payoutYen: 2500 }]);
  });

  it.each([{ payout: 3000 }, { refund: 1000 }])(
    'is not the ticket of a row with %j',
    async (result) => {
      expect((await previewCsv(database, createResults(result))).resultPairs).toEqual([]);
    },
  );
});

it('fills in the payout of a bet that was imported between a refund and the race', async () => {
  await importCsv(database, createResults({ refund: 400 }));

  await importCsv(database, createResults({ refund: 400, payout: 900 }));

  expect(await listAllBets(database)).toMatchObject([{ stakeYen: 600, payoutYen: 900 }]);
});

describe.each([
  ['before', (pendingFile, resultFile) => [pendingFile, resultFile]],
  ['after', (pendingFile, resultFile) => [resultFile, pendingFile]],
])('a file of pending bets picked %s the file of their results', (_position, orderFiles) => {
  it('adds one bet with the result', async () => {
    await importCsv(
      database,
      orderFiles(createResults({}), createResults({ payout: 900, refund: 400 })),
    );

    expect(await listAllBets(database)).toMatchObject([{ stakeYen: 600, payoutYen: 900 }]);
  });

  it('adds no bet for a fully refunded ticket', async () => {
    await importCsv(database, orderFiles(createResults({}), createResults({ refund: 1000 })));

    expect(await listAllBets(database)).toEqual([]);
  });
});
