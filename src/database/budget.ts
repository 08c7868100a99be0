import type { Budget } from '@/domain/budget';
import type { IsoDate } from '@/domain/dates';
import { getMonthRange } from '@/domain/period';

import type { Database } from './database';
import { readPreference, writePreference } from './preferences';
import { getTotals } from './totalsQueries';

const PREFERENCE_KEY = 'monthlyBudgetYen';

/** Returns the budget of the month of today, or null when the user has set none. */
export async function getBudget(database: Database, today: IsoDate): Promise<Budget | null> {
  const limitYen = await readPreference<number>(database, PREFERENCE_KEY);
  if (limitYen === null) {
    return null;
  }
  const dateRange = getMonthRange(today);
  const { stakeYen } = await getTotals(database, { dateRange });
  return { limitYen, dateRange, stakeYen };
}

/** A limitYen of null removes the budget. */
export function setBudgetLimit(database: Database, limitYen: number | null): Promise<void> {
  return writePreference(database, PREFERENCE_KEY, limitYen);
}
