import { calculateProfit, sumTotals } from '@/domain/totals';
import { assertForAnyHistory } from '@test/database/anyHistory';
import { createTestDatabase } from '@test/database/testDatabase';

import {
  loadBetTypeReport,
  loadCourseReport,
  loadEfficiencyReport,
  loadHeatmapReport,
  loadProfitReport,
} from './analysisReports';
import { getTotals } from './totalsQueries';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});

it.each([
  ['days', loadProfitReport, (report) => report.series.days],
  ['years', loadProfitReport, (report) => report.years],
  ['months', loadProfitReport, (report) => report.months],
  ['bet types', loadBetTypeReport, (report) => report.betTypes],
  ['races', loadEfficiencyReport, (report) => report.races],
  ['stake bands', loadEfficiencyReport, (report) => report.stakeBands],
  ['courses', loadCourseReport, (report) => report.courses],
  [
    'heatmap cells',
    loadHeatmapReport,
    (report) => [...report.rows.flatMap((row) => row.cells), ...report.exclusions],
  ],
  ['distances', loadHeatmapReport, (report) => [...report.distances, ...report.exclusions]],
  ['surfaces', loadHeatmapReport, (report) => report.surfaces],
])("adds the %s up to Home's totals", (_, loadReport, getGroups) =>
  assertForAnyHistory(database, async (filter) => {
    const report = await loadReport(database, filter);

    expect(sumTotals(report ? getGroups(report) : [])).toEqual(await getTotals(database, filter));
  }),
);

it("ends the profit line at Home's profit", () =>
  assertForAnyHistory(database, async (filter) => {
    const report = await loadProfitReport(database, filter);

    expect(report?.series.lastDay.cumulativeProfitYen ?? 0).toBe(
      calculateProfit(await getTotals(database, filter)),
    );
  }));

// Except for a stake band, the fields that identify a group are also its filter.
it.each([
  ['year', loadProfitReport, (report) => report.years],
  ['month', loadProfitReport, (report) => report.months],
  ['bet type', loadBetTypeReport, (report) => report.betTypes],
  ['stake band', loadEfficiencyReport, (report) => report.stakeBands],
  ['course', loadCourseReport, (report) => report.courses],
  ['heatmap cell', loadHeatmapReport, (report) => report.cells],
  ['distance', loadHeatmapReport, (report) => report.distances],
  ['surface', loadHeatmapReport, (report) => report.surfaces],
])('gives each %s the totals of the bets that its filter selects', (_, loadReport, getGroups) =>
  assertForAnyHistory(database, async (filter) => {
    const report = await loadReport(database, filter);

    for (const group of report ? getGroups(report) : []) {
      const groupFilter = { ...filter, ...group, raceStakeRange: group.stakeRange };
      expect(group).toMatchObject(await getTotals(database, groupFilter));
    }
  }),
);
