import { openSeededConnection } from '@test/database/seededSnapshot';
import { createTestDatabase } from '@test/database/testDatabase';

import { findBiggestWin, listHeatmapExclusions } from './analysisQueries';
import { listBets } from './betQueries';
import { getTotals, groupTotals } from './totalsQueries';
import { countWholeDays, groupWholeDays } from './wholeDayQueries';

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

it.each([{}, { courseId: 'oi' }, { result: 'lost' }, { searchText: 'JC' }])(
  'totals the days of %j without reading bet rows',
  async (filter) => {
    const plan = await explainQuery((database) => groupTotals(database, 'date', filter));

    expect(plan).toContain('COVERING INDEX bets_by_race');
  },
);

it('totals the days of one method without reading bet rows or other methods', async () => {
  const plan = await explainQuery((database) => groupTotals(database, 'date', { method: 'box' }));

  expect(plan).toContain('COVERING INDEX bets_by_method (selection_method=?)');
});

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

it.each(['date', 'betType', 'method', 'course', 'raceClass'])(
  'groups the bets by %s without sorting them',
  async (groupKey) => {
    const plan = await explainQuery((database) => groupTotals(database, groupKey, {}));

    expect(plan).not.toMatch(/TEMP B-TREE FOR (GROUP|ORDER) BY/);
  },
);

it.each([{}, { courseId: 'oi' }])('finds the biggest win of %j in profit order', async (filter) => {
  const plan = await explainQuery((database) => findBiggestWin(database, filter));

  expect(plan).toContain('INDEX bets_by_profit');
});

it.each([
  ['counts', (database) => countWholeDays(database, {})],
  ['groups', (database) => groupWholeDays(database, 'raceClass', {})],
])('%s whole days without reading other races', async (_name, readData) => {
  expect(await explainQuery(readData)).toContain('INDEX races_of_whole_days');
});

it("totals the heatmap's exclusions without reading other races", async () => {
  const plan = await explainQuery((database) => listHeatmapExclusions(database, {}));

  expect(plan).toContain('INDEX races_uncategorized');
});

it.each([{ raceStakeRange: { minYen: 1000 } }, { searchText: '12R' }])(
  'visits the races in group order when %j selects a list of them',
  async (filter) => {
    const plan = await explainQuery((database) => groupTotals(database, 'course', filter));

    expect(plan).toContain('SCAN races USING COVERING INDEX races_by_conditions');
  },
);
