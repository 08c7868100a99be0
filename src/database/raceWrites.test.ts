import { createCustomRace } from '@/domain/race';
import {
  addTestBet,
  addTestRace,
  createTestDatabase,
  createTestRaceDetails,
  getBet,
  getRace,
  listAllBets,
} from '@test/database/testDatabase';

import { deleteBet, restoreBet } from './betWrites';
import { setRaceConditions, storeRace, updateCustomRace } from './raceWrites';
import { groupTotals } from './totalsQueries';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

describe('addCustomRace', () => {
  it('stores a new race', async () => {
    const { id } = await addTestRace(database, { raceNumber: 9, surface: 'dirt', distanceM: 1200 });

    expect(await getRace(database, id)).toEqual({
      id,
      source: 'custom',
      date: '2026-12-27',
      courseId: 'nakayama',
      raceNumber: 9,
      name: { en: 'Nakayama 9R', ja: '中山9R' },
      nameSource: 'generated',
      grade: null,
      raceClass: null,
      scheduledDate: null,
      isNumberConfirmed: false,
      surface: 'dirt',
      distanceM: 1200,
    });
  });

  it('returns the master race that has the same number', async () => {
    expect(await addTestRace(database, { raceNumber: 11 })).toMatchObject({
      id: '2026-arima-kinen',
    });
  });

  it('never changes a master race', async () => {
    const masterRace = await getRace(database, '2006-nakayama-kimpai');

    await addTestRace(database, { date: '2006-01-05', raceNumber: 11, name: '中山金杯' });

    expect(await getRace(database, '2006-nakayama-kimpai')).toEqual(masterRace);
  });

  it('returns the same custom race with its known details unchanged', async () => {
    const race = await addTestRace(database, { distanceM: 1800 });

    expect(await addTestRace(database, { distanceM: 1200 })).toEqual(race);
  });

  it('completes the details that the same custom race lacks', async () => {
    const { id } = await addTestRace(database, { surface: null, distanceM: null });

    await addTestRace(database, { surface: 'turf', distanceM: 1600 });

    expect(await getRace(database, id)).toMatchObject({ surface: 'turf', distanceM: 1600 });
  });

  it('merges a race known by number and one known by name when given both', async () => {
    const numberedRace = await addTestRace(database, { raceNumber: 9 });
    const namedRace = await addTestRace(database, { raceNumber: null, name: '冬至特別' });
    await addTestBet(database, { raceId: numberedRace.id });
    await addTestBet(database, { raceId: namedRace.id });

    const race = await addTestRace(database, { raceNumber: 9, name: '冬至特別' });

    expect(await listAllBets(database, { raceId: race.id })).toHaveLength(2);
  });

  it.each([
    { distanceM: 199 },
    { distanceM: 5001 },
    { raceNumber: 13 },
    { date: '2025-02-30' },
    { date: '2026/12/27' },
    { surface: 'sand' },
    { grade: 'G4' },
  ])('rejects %j', async (fields) => {
    await expect(addTestRace(database, fields)).rejects.toThrow('CHECK constraint failed');
  });
});

describe('updateCustomRace', () => {
  let raceId;
  let betId;

  beforeEach(async () => {
    raceId = (await addTestRace(database, { raceNumber: 9, distanceM: 1800 })).id;
    betId = await addTestBet(database, { raceId });
  });

  function updateRace(fields) {
    return updateCustomRace(database, raceId, createTestRaceDetails(fields));
  }

  it('replaces the details', async () => {
    await updateRace({ raceNumber: 8, distanceM: 1200 });

    expect(await getRace(database, raceId)).toMatchObject({ raceNumber: 8, distanceM: 1200 });
  });

  it('makes the new name searchable', async () => {
    await updateRace({ name: 'Farewell Stakes' });

    expect(await listAllBets(database, { searchText: 'farewell' })).toHaveLength(1);
  });

  it('moves the bets to the new date', async () => {
    await updateRace({ date: '2026-12-20' });

    expect(await groupTotals(database, 'date', {})).toMatchObject([{ date: '2026-12-20' }]);
  });

  it('moves the bets to the master race that the details now describe', async () => {
    await updateRace({ date: '2026-11-29', courseId: 'tokyo', raceNumber: 12 });

    expect(await getBet(database, betId)).toMatchObject({ race: { id: '2026-japan-cup' } });
  });

  it('moves the bets to another custom race without overwriting its details', async () => {
    const otherRace = await addTestRace(database, { raceNumber: 10, distanceM: 1200 });

    await updateRace({ raceNumber: 10, distanceM: 1800 });

    expect(await getBet(database, betId)).toMatchObject({
      race: { id: otherRace.id, distanceM: 1200 },
    });
  });

  it('returns the race that it was merged into', async () => {
    expect(await updateRace({ raceNumber: 11 })).toMatchObject({ id: '2026-arima-kinen' });
  });

  it('removes a race that was merged', async () => {
    await updateRace({ raceNumber: 11 });

    expect(await getRace(database, raceId)).toBeNull();
  });

  it('keeps a deleted bet restorable after a merge', async () => {
    await deleteBet(database, betId);
    await updateRace({ raceNumber: 11 });

    await restoreBet(database, betId);

    expect(await getBet(database, betId)).toMatchObject({ race: { id: '2026-arima-kinen' } });
  });

  it('rejects a master race', async () => {
    await expect(
      updateCustomRace(database, '2026-arima-kinen', createTestRaceDetails()),
    ).rejects.toThrow('raceId "2026-arima-kinen" is a master race');
  });
});

describe('storeRace', () => {
  const newRace = createCustomRace('new', createTestRaceDetails());

  function storeNewRace() {
    return database.runTransaction((connection) => storeRace(connection, newRace));
  }

  it('stores a race under its own id', async () => {
    await storeNewRace();

    expect(await getRace(database, 'new')).toEqual(newRace);
  });

  it('returns the same race that is stored under another id', async () => {
    const storedRace = await addTestRace(database);

    expect(await storeNewRace()).toEqual(storedRace);
  });

  it('does not revert a race that was edited since', async () => {
    await updateCustomRace(database, 'new', createTestRaceDetails({ raceNumber: 8 }));

    expect(await storeNewRace()).toMatchObject({ id: 'new', raceNumber: 8 });
  });
});

describe('setRaceConditions', () => {
  it('stores the surface and distance of a custom race', async () => {
    const race = await addTestRace(database, { surface: null, distanceM: null });

    await setRaceConditions(database, { ...race, surface: 'turf', distanceM: 1600 });

    expect(await getRace(database, race.id)).toMatchObject({ surface: 'turf', distanceM: 1600 });
  });

  it('never changes the master race that an unstored race describes', async () => {
    const race = createCustomRace('new', createTestRaceDetails({ raceNumber: 11 }));

    await setRaceConditions(database, race);

    expect(await getRace(database, '2026-arima-kinen')).toMatchObject({
      surface: 'turf',
      distanceM: 2500,
    });
  });
});
