import { openSeededConnection } from '@test/database/seededSnapshot';
import { createTestDatabase } from '@test/database/testDatabase';

import { listBets } from './betQueries';
import { getTotals, groupTotals } from './totalsQueries';

/** Returns the query plan of the last statement that readData sends. */
async function explainQuery(readData) {
  const connection = openSeededConnection();
  const database = await createTestDatabase({ connection });
  const readRows = jest.spyOn(connection, 'getAllAsync');
  await readData(database);
  const [sql, params] = readRows.mock.lastCall;
  const steps = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params);
  await database.close();
  return steps.map((step) => step.detail).join('\n');
}

it.each([{}, { organiser: 'central' }, { result: 'lost' }, { searchText: '大井 12R' }])(
  'reads a page of %j without sorting the history',
  async (filter) => {
    const plan = await explainQuery((database) => listBets(database, filter, { limit: 40 }));

    expect(plan).not.toContain('TEMP B-TREE');
  },
);

it.each([{}, { courseId: 'oi' }, { result: 'lost' }, { method: 'box' }, { searchText: 'JC' }])(
  'totals the days of %j without reading bet rows',
  async (filter) => {
    const plan = await explainQuery((database) => groupTotals(database, 'date', filter));

    expect(plan).toContain('COVERING INDEX bets_by_race');
  },
);

it.each([
  ['page', (database) => listBets(database, { result: 'pending' }, { limit: 40 })],
  ['totals', (database) => getTotals(database, { result: 'pending' })],
])('reads the %s of pending bets from their own index', async (_name, readData) => {
  expect(await explainQuery(readData)).toContain('INDEX bets_pending');
});

it('searches notes in the index of bets that have text', async () => {
  const plan = await explainQuery((database) => getTotals(database, { searchText: 'paddock' }));

  expect(plan).toContain('COVERING INDEX bets_with_text');
});
