import { addTestBet, addTestRace, createTestDatabase } from '@test/database/testDatabase';

import { getPendingTotals } from './analysisQueries';
import {
  loadBetTypeReport,
  loadCourseReport,
  loadEfficiencyReport,
  loadHeatmapReport,
  loadProfitReport,
} from './analysisReports';
import { deleteBet } from './betWrites';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.close());

async function addBetOnRace(raceOptions, betOptions) {
  const race = await addTestRace(database, raceOptions);
  return addTestBet(database, { raceId: race.id, ...betOptions });
}

describe('loadProfitReport', () => {
  it('includes the first and last day of the period, and neither adjacent day', async () => {
    for (const date of ['2026-10-31', '2026-11-01', '2026-11-30', '2026-12-01']) {
      await addBetOnRace({ date });
    }

    const { series } = await loadProfitReport(database, {
      dateRange: { startDate: '2026-11-01', endDate: '2026-11-30' },
    });

    expect(series.days.map((day) => day.date)).toEqual(['2026-11-01', '2026-11-30']);
  });

  it('applies the filter to the period before', async () => {
    await addBetOnRace({ date: '2026-11-05' }, { betType: 'trio', stakeYen: 300 });
    await addBetOnRace({ date: '2026-11-05' }, { betType: 'win' });
    await addBetOnRace({ date: '2026-12-05' }, { betType: 'trio' });
    const current = { startDate: '2026-12-01', endDate: '2026-12-31' };

    const { previous } = await loadProfitReport(
      database,
      { dateRange: current, betType: 'trio' },
      { current, previous: { startDate: '2026-11-01', endDate: '2026-11-30' } },
    );

    expect(previous.totals).toMatchObject({ betCount: 1, stakeYen: 300 });
  });

  it('has no report when the only bet was fully refunded', async () => {
    await addTestBet(database, { stakeYen: 0, refundYen: 1000 });

    expect(await loadProfitReport(database, {})).toBeNull();
  });

  it('takes the largest profit as the biggest win, not the largest payout', async () => {
    await addTestBet(database, { stakeYen: 10_000, payoutYen: 11_000 });
    await addTestBet(database, { stakeYen: 100, payoutYen: 5000 });

    const { winImpact } = await loadProfitReport(database, {});

    expect(winImpact.remainingTotals).toMatchObject({ stakeYen: 10_000, payoutYen: 11_000 });
  });
});

describe('loadBetTypeReport', () => {
  beforeEach(async () => {
    await addTestBet(database, { betType: 'trifecta', stakeYen: 4000 });
    await addTestBet(database, { betType: 'win', payoutYen: 2500 });
  });

  it('lists only the bet types that have a bet, in ticket order', async () => {
    const { betTypes } = await loadBetTypeReport(database, {});

    expect(betTypes.map((group) => group.betType)).toEqual(['win', 'trifecta']);
  });

  it('takes a loss that exceeds every profit as the largest result', async () => {
    const { largestResultType } = await loadBetTypeReport(database, {});

    expect(largestResultType.betType).toBe('trifecta');
  });
});

describe('loadEfficiencyReport', () => {
  it('makes one point of all the bets on a race', async () => {
    await addTestBet(database, { stakeYen: 3600 });
    await addTestBet(database, { stakeYen: 5000, payoutYen: 12_500 });

    const { races } = await loadEfficiencyReport(database, {});

    expect(races).toMatchObject([{ betCount: 2, stakeYen: 8600, payoutYen: 12_500 }]);
  });
});

describe('loadCourseReport', () => {
  it('assesses the best course without its own biggest win, not one elsewhere', async () => {
    for (let index = 0; index < 9; index += 1) {
      await addBetOnRace({ courseId: 'tokyo' });
      await addBetOnRace({ courseId: 'kyoto' }, { stakeYen: 10_000 });
    }
    await addBetOnRace({ courseId: 'tokyo' }, { payoutYen: 20_000 });
    await addBetOnRace({ courseId: 'kyoto' }, { payoutYen: 50_000 });

    const { bestWinImpact } = await loadCourseReport(database, {});

    expect(bestWinImpact).toMatchObject({
      kind: 'allOfProfit',
      remainingTotals: { stakeYen: 9000, payoutYen: 0 },
    });
  });
});

describe('loadHeatmapReport', () => {
  it.each([
    [1600, 'short'],
    [1601, 'medium'],
    [2200, 'medium'],
    [2201, 'long'],
  ])('counts %i m as %s', async (distanceM, distanceCategory) => {
    await addBetOnRace({ distanceM });

    expect((await loadHeatmapReport(database, {})).cells).toMatchObject([{ distanceCategory }]);
  });

  it('counts the races with no distance and their bets', async () => {
    await addBetOnRace({ raceNumber: 1, distanceM: null });
    await addBetOnRace({ raceNumber: 1, distanceM: null });
    await addBetOnRace({ raceNumber: 2, distanceM: null });

    expect((await loadHeatmapReport(database, {})).exclusions).toMatchObject([
      { reason: 'missingDistance', raceCount: 2, betCount: 3 },
    ]);
  });

  it.each([
    ['a jump race', { surface: 'jump', distanceM: 3000 }, 'jump'],
    ['a jump race with no distance', { surface: 'jump', distanceM: null }, 'jump'],
    ['a whole day', { raceNumber: null, distanceM: null }, 'noSingleRace'],
    ['the course "other"', { courseId: 'other', distanceM: null }, 'noSingleRace'],
  ])('excludes %s', async (_, race, reason) => {
    await addBetOnRace(race);

    expect(await loadHeatmapReport(database, {})).toMatchObject({
      cells: [],
      exclusions: [{ reason, betCount: 1 }],
    });
  });

  it('does not count a race with no distance whose only bet is deleted', async () => {
    await addTestBet(database);
    await deleteBet(database, await addBetOnRace({ distanceM: null }));

    expect((await loadHeatmapReport(database, {})).exclusions).toEqual([]);
  });
});

describe('getPendingTotals', () => {
  it.each([
    [{}, 300],
    [{ betType: 'trio' }, 200],
    [{ result: 'pending' }, 300],
    [{ result: 'lost' }, 0],
  ])('under the filter %j has a stake of %i', async (filter, stakeYen) => {
    await addTestBet(database, { stakeYen: 100, isPending: true });
    await addTestBet(database, { stakeYen: 200, isPending: true, betType: 'trio' });
    await addTestBet(database, { stakeYen: 400 });

    expect(await getPendingTotals(database, filter)).toMatchObject({ stakeYen });
  });
});
