/** One loader for each analysis view. Each returns null when no bet matches filter. */

import { assessWinImpact } from '@/domain/analysis/biggestWin';
import { createHeatmapRows, findDefaultCell, sumByDistance } from '@/domain/analysis/heatmap';
import { createProfitSeries, findMaxDrawdown, sumByMonth } from '@/domain/analysis/profitSeries';
import { compareGroups, getGroupReturnRate } from '@/domain/analysis/ranking';
import { compareStakes, sumByStakeBand } from '@/domain/analysis/stakeBands';
import { BET_TYPES, type BetFilter } from '@/domain/bet';
import { findMaxBy, findMinBy } from '@/domain/extremes';
import { SURFACES } from '@/domain/race';
import { type BetTotals, calculateProfit, sumTotals } from '@/domain/totals';

import { countRacesWithoutDistance, findBiggestWin } from './analysisQueries';
import type { Database } from './database';
import { getRaceByKey } from './raceQueries';
import { groupTotals, listRaceTotals } from './totalsQueries';

export type ReportLoader<Report> = (
  database: Database,
  filter: BetFilter,
) => Promise<Report | null>;

type ReportOf<Loader> = Loader extends ReportLoader<infer Report> ? Report : never;

export type ProfitReport = ReportOf<typeof loadProfitReport>;
export type BetTypeReport = ReportOf<typeof loadBetTypeReport>;
export type EfficiencyReport = ReportOf<typeof loadEfficiencyReport>;
export type CourseReport = ReportOf<typeof loadCourseReport>;
export type HeatmapReport = ReportOf<typeof loadHeatmapReport>;

export async function loadProfitReport(database: Database, filter: BetFilter) {
  const days = await groupTotals(database, 'date', filter);
  const series = createProfitSeries(days);
  const bestDay = findMaxBy(days, calculateProfit);
  const worstDay = findMinBy(days, calculateProfit);
  if (!series || !bestDay || !worstDay) {
    return null;
  }
  const months = sumByMonth(days, filter.dateRange);
  const totals = sumTotals(months);
  const maxDrawdown = findMaxDrawdown(series.days);
  const winImpact = assessWinImpact(totals, await findBiggestWin(database, filter));
  return { series, months, totals, bestDay, worstDay, maxDrawdown, winImpact };
}

export async function loadBetTypeReport(database: Database, filter: BetFilter) {
  const groups = await groupTotals(database, 'betType', filter);
  const betTypes = BET_TYPES.flatMap((betType) =>
    groups.filter((group) => group.betType === betType),
  );
  const largestResultType = findMaxBy(betTypes, (group) => Math.abs(calculateProfit(group)));
  return largestResultType ? { betTypes, largestResultType } : null;
}

export async function loadEfficiencyReport(database: Database, filter: BetFilter) {
  const races = await listRaceTotals(database, filter);
  const latestTotals = races.at(-1);
  const latestRace = latestTotals && (await getRaceByKey(database, latestTotals.raceKey));
  if (!latestTotals || !latestRace) {
    return null;
  }
  const stakeBands = sumByStakeBand(races);
  return { races, latestTotals, latestRace, stakeBands, comparison: compareStakes(stakeBands) };
}

export async function loadCourseReport(database: Database, filter: BetFilter) {
  const courses = await groupTotals(database, 'course', filter);
  const mostStakedCourse = findMaxBy(courses, ({ stakeYen }) => stakeYen);
  if (!mostStakedCourse) {
    return null;
  }
  const comparison = compareGroups(courses, calculateProfit);
  if (comparison.kind !== 'different') {
    return { courses, mostStakedCourse, comparison, bestWinImpact: null };
  }
  const { best } = comparison;
  const biggestWin = await findBiggestWin(database, { ...filter, courseId: best.courseId });
  return {
    courses,
    mostStakedCourse,
    comparison,
    bestWinImpact: assessWinImpact(best, biggestWin),
  };
}

function hasAnyBet({ betCount }: BetTotals): boolean {
  return betCount > 0;
}

export async function loadHeatmapReport(database: Database, filter: BetFilter) {
  const groups = await groupTotals(database, 'raceConditions', filter);
  if (groups.length === 0) {
    return null;
  }
  const rows = createHeatmapRows(
    groups.flatMap(({ distanceCategory, ...group }) =>
      distanceCategory ? { ...group, distanceCategory } : [],
    ),
  );
  const cells = rows.flatMap((row) => row.cells).filter(hasAnyBet);
  const surfaces = SURFACES.map((surface) => ({
    surface,
    ...sumTotals(groups.filter((group) => group.surface === surface)),
  }));
  return {
    cells,
    rows,
    defaultCell: findDefaultCell(rows),
    comparison: compareGroups(cells, getGroupReturnRate),
    distances: sumByDistance(cells).filter(hasAnyBet),
    surfaces: surfaces.filter(hasAnyBet),
    withoutDistance: {
      raceCount: await countRacesWithoutDistance(database, filter),
      ...sumTotals(groups.filter(({ distanceCategory }) => distanceCategory === null)),
    },
  };
}
