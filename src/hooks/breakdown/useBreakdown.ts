import { loadBreakdown } from '@/database/breakdownReport';
import { groupWholeDays } from '@/database/wholeDayQueries';
import type { Dimension } from '@/domain/breakdown/breakdown';
import type { BreakdownReport } from '@/domain/breakdown/raceStake';
import { useReport } from '@/hooks/analysis/useReport';

export function useBreakdown(dimension: Dimension, isVisible: boolean) {
  return useReport<BreakdownReport>(
    ['breakdown', dimension],
    async (database, filter) => {
      const breakdown = await loadBreakdown(database, dimension, filter);
      return (
        breakdown && { ...breakdown, wholeDays: await groupWholeDays(database, dimension, filter) }
      );
    },
    isVisible,
  );
}
