import { loadHomeSummary } from '@/database/homeSummary';
import { useToday } from '@/hooks/app/useToday';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

import { usePeriod } from './usePeriod';

export function useHomeSummary() {
  const { dateRange } = usePeriod();
  const today = useToday();

  return useDatabaseQuery(['homeSummary', dateRange, today], (database) =>
    loadHomeSummary(database, dateRange, today),
  );
}
