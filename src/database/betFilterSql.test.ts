import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  listAllBets,
} from '@test/database/testDatabase';

import { deleteBet } from './betWrites';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

async function listNotes(filter) {
  const bets = await listAllBets(database, filter);
  return bets.map((bet) => bet.note).sort();
}

describe('the fields of a filter', () => {
  beforeEach(async () => {
    const race = await addTestRace(database, { surface: null, distanceM: null });
    await addTestBet(database, { raceId: '2026-february-stakes', note: 'february' });
    await addTestBet(database, { raceId: '2026-japan-cup', betType: 'trio', note: 'japan cup' });
    await addTestBet(database, { raceId: '2026-arima-kinen', betType: 'trio', note: 'arima' });
    await addTestBet(database, { raceId: race.id, note: 'custom' });
  });

  it.each([
    [{}, ['arima', 'custom', 'february', 'japan cup']],
    [{ betType: 'trio' }, ['arima', 'japan cup']],
    [{ raceId: '2026-arima-kinen' }, ['arima']],
    [{ raceId: 'missing' }, []],
    [{ courseId: 'tokyo' }, ['february', 'japan cup']],
    [{ surface: 'dirt' }, ['february']],
    [{ distanceCategory: 'long' }, ['arima', 'japan cup']],
    [{ courseId: 'tokyo', distanceCategory: 'long', betType: 'trio' }, ['japan cup']],
  ])('%j selects %j', async (filter, expected) => {
    expect(await listNotes(filter)).toEqual(expected);
  });

  it('includes the first and last day of dateRange', async () => {
    const dateRange = { startDate: '2026-11-29', endDate: '2026-12-27' };

    expect(await listNotes({ dateRange })).toEqual(['arima', 'custom', 'japan cup']);
  });

  it('excludes the days next to dateRange', async () => {
    const dateRange = { startDate: '2026-11-30', endDate: '2026-12-26' };

    expect(await listNotes({ dateRange })).toEqual([]);
  });
});

describe('raceStakeRange', () => {
  beforeEach(async () => {
    await addTestBet(database, { betType: 'win', stakeYen: 600, note: 'win' });
    await addTestBet(database, { betType: 'trio', stakeYen: 400, note: 'trio' });
  });

  it.each([
    [{ minYen: 1000, maxYen: 1000 }, ['trio', 'win']],
    [{ minYen: 1000 }, ['trio', 'win']],
    [{ minYen: 1100 }, []],
    [{ minYen: 0, maxYen: 900 }, []],
  ])('%j selects %j on a race with a total stake of 1,000', async (raceStakeRange, expected) => {
    expect(await listNotes({ raceStakeRange })).toEqual(expected);
  });

  it('leaves deleted bets out of the total stake', async () => {
    await deleteBet(database, await addTestBet(database, { stakeYen: 5000 }));

    expect(await listNotes({ raceStakeRange: { minYen: 1100 } })).toEqual([]);
  });

  it('counts bets that betType hides in the total stake', async () => {
    expect(await listNotes({ betType: 'win', raceStakeRange: { minYen: 1000 } })).toEqual(['win']);
  });
});

describe('searchText', () => {
  it.each(['mile', 'MILE CUP', 'マイル', 'ﾏｲﾙ', 'ｎｈｋ', ' nhk '])(
    'finds the NHK Mile Cup by "%s"',
    async (searchText) => {
      await addTestBet(database, { raceId: '2026-nhk-mile-cup', note: 'expected' });
      await addTestBet(database, { note: 'other' });

      expect(await listNotes({ searchText })).toEqual(['expected']);
    },
  );

  it.each([
    ['paddock', 'Good in the Paddock'],
    ['box', '馬連ＢＯＸ'],
    ['３－７', '3-7-12'],
    ['%', '100% sure'],
    ['_', 'tip_sheet'],
    ["'", "Ken's tip"],
    ['\\', '\\500'],
  ])('"%s" finds only the note "%s"', async (searchText, note) => {
    await addTestBet(database, { note });
    await addTestBet(database, { note: 'other' });

    expect(await listNotes({ searchText })).toEqual([note]);
  });

  it('matches every bet when it is blank', async () => {
    await addTestBet(database, { note: 'expected' });

    expect(await listNotes({ searchText: '　' })).toEqual(['expected']);
  });

  it('does not override the other fields', async () => {
    await addTestBet(database, { betType: 'win' });

    expect(await listNotes({ searchText: 'arima', betType: 'trio' })).toEqual([]);
  });
});
