import { GRADES, RACE_CLASSES, SURFACES } from '@/domain/race';
import { SELECTION_METHODS } from '@/domain/selection/selection';
import type { BetTotals } from '@/domain/totals';

/** The fields of a BetFilter by which Breakdown groups bets. */
export const DIMENSIONS = [
  'raceNumber',
  'raceClass',
  'surface',
  'method',
  'organiser',
  'weekday',
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export type GroupValue = string | number;

export interface BreakdownGroup<Value = GroupValue> extends BetTotals {
  value: Value;
  /** The number of races on which the group has a bet. A whole day counts as one. */
  raceCount: number;
}

export interface Breakdown {
  dimension: Dimension;
  /** In the order of the chart's bars. */
  groups: BreakdownGroup[];
  /** The bets that have no value in dimension. The chart and the comparison leave them out. */
  excludedGroup: BreakdownGroup<null> | null;
}

/** Race numbers are absent, because they keep their ascending order. */
const VALUE_ORDERS: Partial<Record<Dimension, readonly GroupValue[]>> = {
  raceClass: [...RACE_CLASSES, ...[...GRADES].reverse()],
  surface: SURFACES,
  method: SELECTION_METHODS,
  organiser: ['central', 'local'],
  // The week starts on Monday, so that Saturday and Sunday are adjacent.
  weekday: [1, 2, 3, 4, 5, 6, 0],
};

export function createBreakdown(
  dimension: Dimension,
  allGroups: readonly BreakdownGroup<GroupValue | null>[],
): Breakdown {
  const getRank = (value: GroupValue) => VALUE_ORDERS[dimension]?.indexOf(value) ?? Number(value);
  const excludedGroup = allGroups.find(({ value }) => value === null);
  return {
    dimension,
    groups: allGroups
      .flatMap(({ value, ...totals }) => (value === null ? [] : { value, ...totals }))
      .sort((first, second) => getRank(first.value) - getRank(second.value)),
    excludedGroup: excludedGroup ? { ...excludedGroup, value: null } : null,
  };
}
