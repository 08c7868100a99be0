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

describe('the fields of a race', () => {
  beforeEach(async () => {
    const races = {
      maiden: { raceNumber: 2, raceClass: 'maiden', date: '2026-12-26' },
      oi: { courseId: 'oi', raceNumber: 12, date: '2026-12-29' },
      other: { courseId: 'other', raceNumber: null, surface: null, distanceM: null },
    };
    for (const [note, options] of Object.entries(races)) {
      await addTestBet(database, { raceId: (await addTestRace(database, options)).id, note });
    }
    await addTestBet(database, { note: 'arima' });
  });

  it.each([
    [{ organiser: 'central' }, ['arima', 'maiden']],
    [{ organiser: 'local' }, ['oi']],
    [{ organiser: null }, ['other']],
    [{ raceClass: 'G1' }, ['arima']],
    [{ raceClass: 'maiden' }, ['maiden']],
    [{ raceClass: null }, ['oi', 'other']],
    [{ raceNumber: 2 }, ['maiden']],
    [{ raceNumber: null }, ['other']],
    [{ surface: null }, ['other']],
    [{ weekday: 0 }, ['arima', 'other']],
    [{ weekday: 6 }, ['maiden']],
    [
      { organiser: 'central', dateRange: { startDate: '2026-12-26', endDate: '2026-12-26' } },
      ['maiden'],
    ],
  ])('%j selects %j', async (filter, expected) => {
    expect(await listNotes(filter)).toEqual(expected);
  });
});

describe('the result and the method', () => {
  beforeEach(async () => {
    const selection = { method: 'box', numbers: [1, 4, 9] };
    await addTestBet(database, { betType: 'trio', selection, payoutYen: 100, note: 'hit' });
    await addTestBet(database, { selection: { method: 'text', text: '?' }, note: 'lost' });
    await addTestBet(database, { stakeYen: 100, refundYen: 900, note: 'partly refunded' });
    await addTestBet(database, { isPending: true, note: 'pending' });
    await addTestBet(database, { stakeYen: 0, refundYen: 1000, note: 'refunded' });
  });

  it.each([
    [{ result: 'hit' }, ['hit']],
    [{ result: 'lost' }, ['lost', 'partly refunded']],
    [{ result: 'pending' }, ['pending']],
    [{ result: 'refunded' }, ['refunded']],
    [{ method: 'box' }, ['hit']],
    [{ method: null }, ['lost', 'partly refunded', 'pending', 'refunded']],
  ])('%j selects %j', async (filter, expected) => {
    expect(await listNotes(filter)).toEqual(expected);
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

  it('leaves bets that betType hides out of the total stake', async () => {
    const raceStakeRange = { minYen: 600, maxYen: 600 };

    expect(await listNotes({ betType: 'win', raceStakeRange })).toEqual(['win']);
  });
});
