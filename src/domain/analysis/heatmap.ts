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
