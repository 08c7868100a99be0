import { loadBreakdown } from '@/database/breakdownReport';
import type { Dimension } from '@/domain/breakdown/breakdown';
import { useReport } from '@/hooks/analysis/useReport';

export function useBreakdown(dimension: Dimension, isVisible: boolean) {
  return useReport(
    ['breakdown', dimension],
    (database, filter) => loadBreakdown(database, dimension, filter),
    isVisible,
  );
}
