import { getBetResult } from '@/domain/bet';
import { groupBy } from '@/domain/groupBy';
import { calculateProfit, sumTotals } from '@/domain/totals';
import { createTestDatabase, listAllBets } from '@test/database/testDatabase';

import { generateDemoHistory } from './demoHistory';
import { insertSampleHistory } from './sampleHistory';

describe.each(['2027-01-09', '2027-08-15', '2030-03-01'])('the demo history on %s', (today) => {
  let bets;

  beforeAll(async () => {
    const database = await createTestDatabase();
    await insertSampleHistory(database, generateDemoHistory(today));
    bets = await listAllBets(database);
    await database.close();
  });

  it('starts two years earlier', () => {
    expect(bets.at(-1).race.date.slice(0, 4)).toBe(String(today.slice(0, 4) - 2));
  });

  it('has a loss overall', () => {
    expect(calculateProfit(sumTotals(bets))).toBeLessThan(0);
  });

  it('has enough bets at each of its racecourses to compare them', () => {
    const courseIdsWithFewBets = [...groupBy(bets, (bet) => bet.race.courseId)]
      .filter(([courseId, courseBets]) => courseId !== 'other' && courseBets.length < 10)
      .map(([courseId]) => courseId);

    expect(courseIdsWithFewBets).toEqual([]);
  });

  it.each([
    ['are on ordinary races', (bet) => bet.race.grade === null],
    ['have a selection', (bet) => bet.selection !== null],
  ])('has more than 60%% of bets that %s', (_description, isMatch) => {
    expect(bets.filter(isMatch).length / bets.length).toBeGreaterThan(0.6);
  });

  it.each([
    ['pending bets', 4, (bet) => getBetResult(bet) === 'pending'],
    ['refunds', 1, (bet) => getBetResult(bet) === 'refunded'],
    ['WIN5 bets', 1, (bet) => bet.betType === 'win5'],
  ])('has %s: %i', (_description, expectedCount, isMatch) => {
    expect(bets.filter(isMatch)).toHaveLength(expectedCount);
  });
});
