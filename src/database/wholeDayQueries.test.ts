import { addTestBet, addTestRace, createTestDatabase } from '@test/database/testDatabase';

import { countWholeDays, groupWholeDays } from './wholeDayQueries';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.close());

async function addBetOnRace(race, bet = {}) {
  const { id } = await addTestRace(database, race);
  await addTestBet(database, { ...bet, raceId: id });
}

describe('countWholeDays', () => {
  it('counts a whole day with two bets once', async () => {
    await addBetOnRace({ raceNumber: null });
    await addBetOnRace({ raceNumber: null });

    expect(await countWholeDays(database, {})).toBe(1);
  });

  it.each([
    ['a numbered race', { raceNumber: 9 }, {}],
    ['a named race with no number', { raceNumber: null, name: 'Club Cup' }, {}],
    ['a fully refunded whole day', { raceNumber: null }, { stakeYen: 0, refundYen: 500 }],
    ['a whole day outside the filter', { raceNumber: null }, { betType: 'trio' }],
  ])('does not count %s', async (_description, race, bet) => {
    await addBetOnRace(race, bet);

    expect(await countWholeDays(database, { betType: 'win' })).toBe(0);
  });
});

describe('groupWholeDays', () => {
  it('sums the whole days of each value', async () => {
    await addBetOnRace({ raceNumber: null, date: '2026-12-20' }, { stakeYen: 5000 });
    await addBetOnRace({ raceNumber: null, date: '2026-12-26' }, { stakeYen: 700 });
    await addBetOnRace({ raceNumber: null, date: '2026-12-27' }, { stakeYen: 3000 });
    await addBetOnRace({ raceNumber: 9, date: '2026-12-27' });

    expect(await groupWholeDays(database, 'weekday', {})).toEqual([
      { value: 0, dayCount: 2, stakeYen: 8000 },
      { value: 6, dayCount: 1, stakeYen: 700 },
    ]);
  });

  it('omits the whole days that have no value', async () => {
    await addBetOnRace({ raceNumber: null });

    expect(await groupWholeDays(database, 'raceNumber', {})).toEqual([]);
  });
});
