import { getTotals } from '@/database/totalsQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the number of bets in the account, or 0 while it loads. */
export function useBetCount(): number {
  const { data } = useDatabaseQuery(['betCount'], (database) => getTotals(database, {}));
  return data?.betCount ?? 0;
}
