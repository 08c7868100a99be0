import { groupTotals } from '@/database/totalsQueries';
import { listMasterRaces } from '@/domain/masterData';
import { findSameRace } from '@/domain/raceIdentity';
import { calculateReturnRate, sumTotals } from '@/domain/totals';
import { createTestDatabase, listAllBets } from '@test/database/testDatabase';

import { generateSampleHistory, insertSampleHistory } from './sampleHistory';

const options = { seed: 1, betCount: 1000, today: '2027-01-09' };
const history = generateSampleHistory(options);

async function createDatabaseWithHistory(overrides) {
  const database = await createTestDatabase();
  await insertSampleHistory(database, generateSampleHistory({ ...options, ...overrides }));
  return database;
}

describe('generateSampleHistory', () => {
  it('returns the same history for the same seed', () => {
    expect(generateSampleHistory(options)).toEqual(history);
  });

  it('returns another history for another seed', () => {
    expect(generateSampleHistory({ ...options, seed: 2 })).not.toEqual(history);
  });

  it.each([0, 1, 50, 5000])('returns exactly %i bets', (betCount) => {
    expect(generateSampleHistory({ ...options, betCount }).bets).toHaveLength(betCount);
  });

  it('ends on the last race day before today', async () => {
    const [latestBet] = await listAllBets(await createDatabaseWithHistory({ today: '2026-12-29' }));

    expect(latestBet.race.date).toBe('2026-12-27');
  });

  it('bets only at the given courses', async () => {
    const database = await createDatabaseWithHistory({ courseIds: ['tokyo', 'oi'] });

    expect(await groupTotals(database, 'course', {})).toMatchObject([
      { courseId: 'oi' },
      { courseId: 'tokyo' },
    ]);
  });

  it('creates no custom race that is the same as another race', () => {
    const { customRaces } = history;
    const allRaces = [...listMasterRaces(), ...customRaces];

    expect(customRaces.filter((race) => findSameRace(race, allRaces) !== race)).toEqual([]);
  });

  it("returns about JRA's payout rate over many bets", () => {
    const { bets } = generateSampleHistory({ ...options, betCount: 20_000 });

    expect(Math.abs(calculateReturnRate(sumTotals(bets)) - 77)).toBeLessThan(5);
  });
});
