import { createCustomRace } from '@/domain/race';
import {
  addTestBet,
  createTestDatabase,
  createTestRaceDetails,
  getBet,
  getRace,
  listAllBets,
} from '@test/database/testDatabase';

import { hasBets } from './betQueries';
import { addBet, deleteBet, insertBets, restoreBet, updateBet } from './betWrites';
import { selectRows } from './selectRows';
import { getTotals } from './totalsQueries';

const details = {
  betType: 'trio',
  stakeYen: 600,
  refundYen: 400,
  payoutYen: 4230,
  isPending: false,
  selection: { method: 'box', numbers: [1, 3, 7, 9, 12] },
  note: '3-7-12',
};

const unstoredRace = createCustomRace('unstored', createTestRaceDetails());

let database;
let timeMs;
let arimaKinen;

beforeEach(async () => {
  timeMs = 1000;
  database = await createTestDatabase({ getTimeMs: () => timeMs });
  arimaKinen = await getRace(database, '2026-arima-kinen');
});
afterEach(() => database.close());

describe('addBet', () => {
  it('stores the bet on its race', async () => {
    const betId = await addBet(database, arimaKinen, details);

    expect(await getBet(database, betId)).toEqual({
      ...details,
      id: betId,
      race: expect.objectContaining({ id: '2026-arima-kinen', date: '2026-12-27' }),
    });
  });

  it.each([
    ['the smallest amounts', { stakeYen: 100, payoutYen: 0 }],
    ['the largest amounts', { stakeYen: 10_000_000, payoutYen: 1_000_000_000 }],
    ['a note of 200 emoji', { note: '🐎'.repeat(200) }],
    ['a note that looks like SQL', { note: "'); DROP TABLE bets; --" }],
  ])('stores %s unchanged', async (_description, fields) => {
    const betId = await addTestBet(database, fields);

    expect(await getBet(database, betId)).toMatchObject(fields);
  });

  it.each([
    ['a stake of 0', { stakeYen: 0 }],
    ['a stake of 150', { stakeYen: 150 }],
    ['a stake of 10,000,100', { stakeYen: 10_000_100 }],
    ['a payout of -10', { payoutYen: -10 }],
    ['a payout of 15', { payoutYen: 15 }],
    ['a payout of 1,000,000,010', { payoutYen: 1_000_000_010 }],
    ['a note of 201 characters', { note: 'a'.repeat(201) }],
    ['an unknown bet type', { betType: 'pick6' }],
  ])('rejects %s', async (_description, fields) => {
    await expect(addTestBet(database, fields)).rejects.toThrow('CHECK constraint failed');
  });

  it('stores a race together with its first bet', async () => {
    const betId = await addBet(database, unstoredRace, details);

    expect((await getBet(database, betId)).race).toEqual(unstoredRace);
  });

  it('stores no race when its first bet is rejected', async () => {
    await expect(addBet(database, unstoredRace, { ...details, stakeYen: 150 })).rejects.toThrow(
      'CHECK constraint failed',
    );

    expect(await getRace(database, 'unstored')).toBeNull();
  });

  it('adds to the stored race that an unstored race describes', async () => {
    await addBet(database, unstoredRace, details);

    const betId = await addBet(database, { ...unstoredRace, id: 'other-id' }, details);

    expect((await getBet(database, betId)).race.id).toBe('unstored');
  });
});

describe('insertBets', () => {
  it('rejects an unknown raceId', async () => {
    await expect(addTestBet(database, { raceId: 'missing' })).rejects.toThrow('constraint failed');
  });

  it('keeps the order of bets across batches', async () => {
    const betIds = Array.from({ length: 1001 }, (_, index) => `bet-${index}`);
    const bets = betIds.map((id) => ({ ...details, id, raceId: '2026-arima-kinen' }));

    await database.runTransaction((connection) => insertBets(connection, bets, timeMs));

    const storedBets = await listAllBets(database);
    expect(storedBets.map((bet) => bet.id).reverse()).toEqual(betIds);
  });
});

describe('updateBet', () => {
  it('replaces the details of that bet only', async () => {
    const betId = await addTestBet(database);
    await addTestBet(database);

    await updateBet(database, { ...details, id: betId, race: arimaKinen });

    expect(await listAllBets(database)).toMatchObject([{ betType: 'win' }, details]);
  });

  it('moves the bet to the date of another race', async () => {
    const betId = await addTestBet(database);

    await updateBet(database, {
      ...details,
      id: betId,
      race: await getRace(database, '2026-japan-cup'),
    });

    const dateRange = { startDate: '2026-11-29', endDate: '2026-11-29' };
    expect(await listAllBets(database, { dateRange })).toMatchObject([
      { race: { id: '2026-japan-cup' } },
    ]);
  });

  it('makes the new note searchable', async () => {
    const betId = await addTestBet(database, { note: 'paddock' });

    await updateBet(database, { ...details, id: betId, race: arimaKinen });

    expect(await listAllBets(database, { searchText: '7-12' })).toHaveLength(1);
  });

  it('advances updatedAt and not createdAt', async () => {
    const betId = await addTestBet(database);
    timeMs = 2000;

    await updateBet(database, { ...details, id: betId, race: arimaKinen });

    expect(await selectRows(database, 'SELECT created_at, updated_at FROM bets', [])).toEqual([
      { created_at: 1000, updated_at: 2000 },
    ]);
  });

  it('rejects an unknown betId', async () => {
    await expect(
      updateBet(database, { ...details, id: 'missing', race: arimaKinen }),
    ).rejects.toThrow('No bet has betId "missing"');
  });

  it('stores the race that the bet moves to', async () => {
    const betId = await addTestBet(database);

    await updateBet(database, { ...details, id: betId, race: unstoredRace });

    expect((await getBet(database, betId)).race).toEqual(unstoredRace);
  });
});

describe('a deleted bet', () => {
  let betId;

  beforeEach(async () => {
    betId = await addBet(database, arimaKinen, details);
    await deleteBet(database, betId);
  });

  it('is not listed', async () => {
    expect(await listAllBets(database)).toEqual([]);
  });

  it('is not in the totals', async () => {
    expect(await getTotals(database, {})).toMatchObject({ betCount: 0, stakeYen: 0 });
  });

  it('leaves the account with no bets', async () => {
    expect(await hasBets(database)).toBe(false);
  });

  it('returns to its position in the list after restoreBet', async () => {
    timeMs = 2000;
    const laterBetId = await addTestBet(database);
    timeMs = 3000;

    await restoreBet(database, betId);

    expect(await listAllBets(database)).toMatchObject([{ id: laterBetId }, { id: betId }]);
  });
});
