/** One loader for each analysis view. Each returns null when no bet matches filter. */

import { assessWinImpact } from '@/domain/analysis/biggestWin';
import { createHeatmapRows, findDefaultCell, sumByDistance } from '@/domain/analysis/heatmap';
import {
  createProfitSeries,
  findMaxDrawdown,
  sumByCalendarUnit,
} from '@/domain/analysis/profitSeries';
import { compareGroups, getGroupReturnRate, sortByStake } from '@/domain/analysis/ranking';
import { compareStakes, sumByStakeBand } from '@/domain/analysis/stakeBands';
import { BET_TYPES, type BetFilter } from '@/domain/bet';
import type { DateRange } from '@/domain/dates';
import { findMaxBy, findMinBy } from '@/domain/extremes';
import { SURFACES } from '@/domain/race';
import { type BetTotals, calculateProfit, sumTotals } from '@/domain/totals';

import { findBiggestWin, listHeatmapExclusions } from './analysisQueries';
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

/** The elapsed dates of a month or a year, and the same dates of the one before. */
export interface ComparedRanges {
  current: DateRange;
  previous: DateRange;
}

async function loadPreviousPeriod(database: Database, filter: BetFilter, dateRange: DateRange) {
  const days = await groupTotals(database, 'date', { ...filter, dateRange });
  const series = createProfitSeries(days, dateRange);
  return series && { dateRange, series, totals: sumTotals(days) };
}

export async function loadProfitReport(
  database: Database,
  filter: BetFilter,
  comparedRanges?: ComparedRanges,
) {
  const days = await groupTotals(database, 'date', filter);
  const series = createProfitSeries(days, comparedRanges?.current);
  const bestDay = findMaxBy(days, calculateProfit);
  const worstDay = findMinBy(days, calculateProfit);
  if (!series || !bestDay || !worstDay) {
    return null;
  }
  const totals = sumTotals(days);
  return {
    dateRange: filter.dateRange,
    series,
    totals,
    years: sumByCalendarUnit(days, 'year', filter.dateRange),
    months: sumByCalendarUnit(days, 'month', filter.dateRange),
    bestDay,
    worstDay,
    maxDrawdown: findMaxDrawdown(series.days),
    winImpact: assessWinImpact(totals, await findBiggestWin(database, filter)),
    previous: comparedRanges
      ? await loadPreviousPeriod(database, filter, comparedRanges.previous)
      : null,
  };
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
  const courses = sortByStake(await groupTotals(database, 'course', filter));
  const [mostStakedCourse] = courses;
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
  const surfaces = [...SURFACES, null].map((surface) => ({
    surface,
    ...sumTotals(groups.filter((group) => group.surface === surface)),
  }));
  const hasExclusions = groups.some(({ distanceCategory }) => distanceCategory === null);
  return {
    cells,
    rows,
    defaultCell: findDefaultCell(rows),
    comparison: compareGroups(cells, getGroupReturnRate),
    distances: sumByDistance(cells).filter(hasAnyBet),
    surfaces: surfaces.filter(hasAnyBet),
    exclusions: hasExclusions ? await listHeatmapExclusions(database, filter) : [],
  };
}
