import { addTestBet, addTestRace, createTestDatabase } from '@test/database/testDatabase';

import { getRaceByKey } from './raceQueries';
import { selectRows } from './selectRows';
import { buildRacesWithBetsSql, getTotals, groupTotals, listRaceTotals } from './totalsQueries';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

describe('getTotals', () => {
  it('returns zeros when no bet matches', async () => {
    expect(await getTotals(database, {})).toEqual({
      betCount: 0,
      hitCount: 0,
      stakeYen: 0,
      payoutYen: 0,
    });
  });

  it('counts a bet as a hit when it pays anything', async () => {
    await addTestBet(database, { stakeYen: 1000, payoutYen: 10 });
    await addTestBet(database, { stakeYen: 500, payoutYen: 0 });

    expect(await getTotals(database, {})).toEqual({
      betCount: 2,
      hitCount: 1,
      stakeYen: 1500,
      payoutYen: 10,
    });
  });

  it('adds payouts beyond 32 bits exactly', async () => {
    for (let betIndex = 0; betIndex < 5; betIndex++) {
      await addTestBet(database, { payoutYen: 999_999_990 });
    }

    expect(await getTotals(database, {})).toMatchObject({ payoutYen: 4_999_999_950 });
  });
});

describe('groupTotals', () => {
  it.each([
    [
      'date',
      [
        { date: '2026-02-22', stakeYen: 400 },
        { date: '2026-12-27', stakeYen: 1100 },
      ],
    ],
    [
      'betType',
      [
        { betType: 'trio', stakeYen: 200 },
        { betType: 'win', stakeYen: 1300 },
      ],
    ],
    [
      'course',
      [
        { courseId: 'nakayama', stakeYen: 1100 },
        { courseId: 'tokyo', stakeYen: 400 },
      ],
    ],
    [
      'raceConditions',
      [
        { courseId: 'nakayama', distanceCategory: null, surface: null, stakeYen: 800 },
        { courseId: 'nakayama', distanceCategory: 'long', surface: 'turf', stakeYen: 300 },
        { courseId: 'tokyo', distanceCategory: 'short', surface: 'dirt', stakeYen: 400 },
      ],
    ],
  ])('groups by %s in ascending order', async (groupKey, expected) => {
    const race = await addTestRace(database, { surface: null, distanceM: null });
    await addTestBet(database, { stakeYen: 100 });
    await addTestBet(database, { stakeYen: 200, betType: 'trio' });
    await addTestBet(database, { stakeYen: 400, raceId: '2026-february-stakes' });
    await addTestBet(database, { stakeYen: 800, raceId: race.id });

    expect(await groupTotals(database, groupKey, {})).toMatchObject(expected);
  });

  it.each([
    [1600, 'short'],
    [1601, 'medium'],
    [2200, 'medium'],
    [2201, 'long'],
  ])('puts %i m in the %s category', async (distanceM, distanceCategory) => {
    const race = await addTestRace(database, { distanceM });
    await addTestBet(database, { raceId: race.id });

    expect(await groupTotals(database, 'raceConditions', {})).toMatchObject([{ distanceCategory }]);
  });
});

describe('groupTotals for a breakdown', () => {
  it.each([
    ['raceNumber', 3, 11],
    ['raceClass', 'maiden', 'G1'],
    ['surface', 'dirt', 'turf'],
    ['organiser', 'local', 'central'],
    ['weekday', 3, 0],
  ])('separates races by %s', async (groupKey, ordinaryValue, gradedValue) => {
    const race = await addTestRace(database, {
      date: '2026-12-23',
      courseId: 'urawa',
      raceNumber: 3,
      raceClass: 'maiden',
    });
    await addTestBet(database, { raceId: race.id, stakeYen: 100 });
    await addTestBet(database, { stakeYen: 200 });

    const groups = await groupTotals(database, groupKey, {});

    expect(groups.toSorted((first, second) => first.stakeYen - second.stakeYen)).toMatchObject([
      { [groupKey]: ordinaryValue, stakeYen: 100 },
      { [groupKey]: gradedValue, stakeYen: 200 },
    ]);
  });

  it.each(['surface', 'method', 'organiser'])('counts each race of a %s once', async (groupKey) => {
    await addTestBet(database);
    await addTestBet(database);
    await addTestBet(database, { raceId: '2026-japan-cup' });

    expect(await groupTotals(database, groupKey, {})).toMatchObject([
      { betCount: 3, raceCount: 2 },
    ]);
  });
});

it('seeks the bets of each race once under a filter on races', async () => {
  const { sql, params } = buildRacesWithBetsSql({ courseId: 'tokyo' });

  const plan = await selectRows(database, `EXPLAIN QUERY PLAN SELECT count(*) ${sql}`, params);

  expect(plan.map((step) => step.detail)).toEqual([
    expect.stringMatching(/^SEARCH races .*\(course_id=\?\)/),
    expect.stringMatching(/^SEARCH bets .*\(race_date=\? AND race_key=\?/),
  ]);
});

describe('listRaceTotals', () => {
  it('returns no race when there are no bets', async () => {
    expect(await listRaceTotals(database, {})).toEqual([]);
  });

  it('adds up the bets of each race on a date separately', async () => {
    const race = await addTestRace(database);
    await addTestBet(database, { stakeYen: 100, payoutYen: 250 });
    await addTestBet(database, { stakeYen: 200 });
    await addTestBet(database, { stakeYen: 400, raceId: race.id });

    expect(await listRaceTotals(database, {})).toMatchObject([
      { betCount: 2, hitCount: 1, stakeYen: 300, payoutYen: 250 },
      { betCount: 1, hitCount: 0, stakeYen: 400, payoutYen: 0 },
    ]);
  });

  it('returns a raceKey that leads to the race', async () => {
    await addTestBet(database, { raceId: '2026-japan-cup' });

    const [{ raceKey }] = await listRaceTotals(database, {});

    expect(await getRaceByKey(database, raceKey)).toMatchObject({ id: '2026-japan-cup' });
  });
});
