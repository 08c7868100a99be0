import type { DateRange, IsoDate } from '@/domain/dates';

import { hasBets, listBets } from './betQueries';
import { getBudget } from './budget';
import type { Database } from './database';
import { getTotals, groupTotals } from './totalsQueries';

const LATEST_BET_COUNT = 5;

/** Reads all of Home's data in one query function, so that no card renders late and shifts the layout. */
export async function loadHomeSummary(
  database: Database,
  dateRange: DateRange | undefined,
  today: IsoDate,
) {
  const { bets: latestBets } = await listBets(database, { dateRange }, { limit: LATEST_BET_COUNT });
  return {
    latestBets,
    isAccountEmpty: !(await hasBets(database)),
    dailyTotals: await groupTotals(database, 'date', { dateRange }),
    todayTotals: await getTotals(database, { dateRange: { startDate: today, endDate: today } }),
    pendingTotals: await getTotals(database, { result: 'pending' }),
    budget: await getBudget(database, today),
  };
}

export type HomeSummary = Awaited<ReturnType<typeof loadHomeSummary>>;
