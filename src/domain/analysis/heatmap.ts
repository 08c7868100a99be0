import { findMaxBy } from '@/domain/extremes';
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
  startRowIndex: number;
  /** Exclusive. */
  endRowIndex: number;
}

/** With more rows, a tapped cell and the header that shows its values do not fit on one screen. */
const PAGE_ROW_COUNT = 6;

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

/** Returns the cell that is selected when rows appear: the most staked one of the first row. */
export function findDefaultCell(rows: readonly HeatmapRow[]): HeatmapCell | undefined {
  return findMaxBy(rows[0]?.cells ?? [], ({ stakeYen }) => stakeYen);
}

/** Returns one page of rowCount rows. The last page overlaps the one before, so that it is full. */
export function getHeatmapPage(rowCount: number, requestedPageIndex: number): HeatmapPage {
  // A shorter period can have fewer pages.
  const pageIndex = Math.min(requestedPageIndex, Math.ceil(rowCount / PAGE_ROW_COUNT) - 1);
  const endRowIndex = Math.min((pageIndex + 1) * PAGE_ROW_COUNT, rowCount);
  return { pageIndex, startRowIndex: Math.max(endRowIndex - PAGE_ROW_COUNT, 0), endRowIndex };
}
