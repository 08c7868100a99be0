import { getTotals } from '@/database/totalsQueries';
import type { BetFilter } from '@/domain/bet';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

export function useTotals(filter: BetFilter) {
  return useDatabaseQuery(['totals', filter], (database) => getTotals(database, filter));
}
