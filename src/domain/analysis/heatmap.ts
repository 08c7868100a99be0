import { groupBy } from '@/domain/groupBy';
import { DISTANCE_CATEGORIES, type DistanceCategory } from '@/domain/race';
import { type BetTotals, sumTotals } from '@/domain/totals';

import { sortByStake } from './ranking';

export interface DistanceTotals extends BetTotals {
  distanceCategory: DistanceCategory;
}

export interface HeatmapCell extends DistanceTotals {
  courseId: string;
}

export interface HeatmapRow extends BetTotals {
  courseId: string;
  /** One for each distance category, including those with no bets. */
  cells: HeatmapCell[];
}

export interface HeatmapPage {
  pageIndex: number;
  rowsPerPage: number;
  startRowIndex: number;
  /** Exclusive. */
  endRowIndex: number;
}

/** With more rows, a tapped cell and the header that shows its values do not fit on one screen. */
const MAX_PAGE_ROW_COUNT = 7;

export function getCellKey({ courseId, distanceCategory }: HeatmapCell): string {
  return `${courseId}/${distanceCategory}`;
}

/** Returns the totals of all three categories, including those with no bets. */
export function sumByDistance(cells: readonly HeatmapCell[]): DistanceTotals[] {
  return DISTANCE_CATEGORIES.map((distanceCategory) => ({
    distanceCategory,
    ...sumTotals(cells.filter((cell) => cell.distanceCategory === distanceCategory)),
  }));
}

/** Returns one row for each course in cells, largest stake first. */
export function createHeatmapRows(cells: readonly HeatmapCell[]): HeatmapRow[] {
  const rows = [...groupBy(cells, ({ courseId }) => courseId)].map(([courseId, courseCells]) => ({
    courseId,
    cells: sumByDistance(courseCells).map((totals) => ({ courseId, ...totals })),
    ...sumTotals(courseCells),
  }));
  return sortByStake(rows);
}

/** Divides rowCount rows into the fewest pages of nearly equal length, and returns one of them. */
export function getHeatmapPage(rowCount: number, requestedPageIndex: number): HeatmapPage {
  const pageCount = Math.ceil(rowCount / MAX_PAGE_ROW_COUNT);
  const rowsPerPage = Math.ceil(rowCount / pageCount);
  // A shorter period can have fewer pages.
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const startRowIndex = pageIndex * rowsPerPage;
  const endRowIndex = Math.min(startRowIndex + rowsPerPage, rowCount);
  return { pageIndex, rowsPerPage, startRowIndex, endRowIndex };
}
