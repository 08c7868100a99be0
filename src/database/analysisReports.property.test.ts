import fc from 'fast-check';

import { BET_TYPES } from '@/domain/bet';
import { shiftDate } from '@/domain/dates';
import { RACECOURSES } from '@/domain/masterData';
import { calculateProfit, sumTotals } from '@/domain/totals';
import { addTestBet, addTestRace, createTestDatabase } from '@test/database/testDatabase';

import {
  loadBetTypeReport,
  loadCourseReport,
  loadEfficiencyReport,
  loadHeatmapReport,
  loadProfitReport,
} from './analysisReports';
import { deleteBet } from './betWrites';
import { getTotals } from './totalsQueries';

const anyDate = fc.nat(120).map((dayOffset) => shiftDate('2026-09-01', dayOffset));
const anyDateRange = fc
  .tuple(anyDate, anyDate)
  .map((dates) => dates.toSorted())
  .map(([startDate, endDate]) => ({ startDate, endDate }));
const anyBet = fc.record({
  betType: fc.constantFrom(...BET_TYPES),
  stakeYen: fc
    .oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 100_000 }))
    .map((unitCount) => unitCount * 100),
  payoutYen: fc.oneof(fc.constant(0), fc.nat(100_000_000)).map((unitCount) => unitCount * 10),
  isDeleted: fc.constantFrom(false, false, false, true),
});
const anyRace = fc.record({
  date: anyDate,
  courseId: fc.constantFrom(...RACECOURSES.map((course) => course.id)),
  raceNumber: fc.integer({ min: 1, max: 12 }),
  surface: fc.constantFrom('turf', 'dirt'),
  distanceM: fc.option(fc.integer({ min: 1000, max: 3000 })),
  bets: fc.array(anyBet, { minLength: 1, maxLength: 4 }),
});

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});

afterAll(() => database.close());

async function replaceHistory(races) {
  await database.runTransaction((connection) =>
    connection.execAsync(`DELETE FROM bets; DELETE FROM races WHERE source = 'custom'`),
  );
  for (const race of races) {
    const { id: raceId } = await addTestRace(database, race);
    for (const bet of race.bets) {
      const betId = await addTestBet(database, { raceId, ...bet });
      if (bet.isDeleted) {
        await deleteBet(database, betId);
      }
    }
  }
}

function assertForAnyHistory(checkFilter) {
  const anyPeriod = fc.option(anyDateRange, { nil: undefined, freq: 2 });
  return fc.assert(
    fc.asyncProperty(
      fc.array(anyRace, { maxLength: 20, size: 'max' }),
      anyPeriod,
      async (races, dateRange) => {
        await replaceHistory(races);
        await checkFilter({ dateRange });
      },
    ),
    { seed: 1, numRuns: 25 },
  );
}

it.each([
  ['days', loadProfitReport, (report) => report.series.days],
  ['months', loadProfitReport, (report) => report.months],
  ['bet types', loadBetTypeReport, (report) => report.betTypes],
  ['races', loadEfficiencyReport, (report) => report.races],
  ['stake bands', loadEfficiencyReport, (report) => report.stakeBands],
  ['courses', loadCourseReport, (report) => report.courses],
  [
    'heatmap cells',
    loadHeatmapReport,
    (report) => [...report.rows.flatMap((row) => row.cells), report.withoutDistance],
  ],
  ['distances', loadHeatmapReport, (report) => [...report.distances, report.withoutDistance]],
  ['surfaces', loadHeatmapReport, (report) => report.surfaces],
])("adds the %s up to Home's totals", (_, loadReport, getGroups) =>
  assertForAnyHistory(async (filter) => {
    const report = await loadReport(database, filter);

    expect(sumTotals(report ? getGroups(report) : [])).toEqual(await getTotals(database, filter));
  }),
);

it("ends the profit line at Home's profit", () =>
  assertForAnyHistory(async (filter) => {
    const report = await loadProfitReport(database, filter);

    expect(report?.series.lastDay.cumulativeProfitYen ?? 0).toBe(
      calculateProfit(await getTotals(database, filter)),
    );
  }));

// Except for a stake band, the fields that identify a group are also its filter.
it.each([
  ['month', loadProfitReport, (report) => report.months],
  ['bet type', loadBetTypeReport, (report) => report.betTypes],
  ['stake band', loadEfficiencyReport, (report) => report.stakeBands],
  ['course', loadCourseReport, (report) => report.courses],
  ['heatmap cell', loadHeatmapReport, (report) => report.cells],
  ['distance', loadHeatmapReport, (report) => report.distances],
  ['surface', loadHeatmapReport, (report) => report.surfaces],
])('gives each %s the totals of the bets that its filter selects', (_, loadReport, getGroups) =>
  assertForAnyHistory(async (filter) => {
    const report = await loadReport(database, filter);

    for (const group of report ? getGroups(report) : []) {
      const groupFilter = { ...filter, ...group, raceStakeRange: group.stakeRange };
      expect(group).toMatchObject(await getTotals(database, groupFilter));
    }
  }),
);
