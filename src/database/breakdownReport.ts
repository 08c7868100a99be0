import type { BetFilter } from '@/domain/bet';
import {
  type Breakdown,
  type BreakdownGroup,
  createBreakdown,
  type Dimension,
  type GroupValue,
} from '@/domain/breakdown/breakdown';

import type { Database } from './database';
import { groupTotals } from './totalsQueries';

type GroupRow = Omit<BreakdownGroup, 'value'> & Partial<Record<Dimension, GroupValue | null>>;

/** Returns null when no bet matches filter. */
export async function loadBreakdown(
  database: Database,
  dimension: Dimension,
  filter: BetFilter,
): Promise<Breakdown | null> {
  const rows: GroupRow[] = await groupTotals(database, dimension, filter);
  const groups = rows.map((row) => ({ ...row, value: row[dimension] ?? null }));
  return groups.length === 0 ? null : createBreakdown(dimension, groups);
}
