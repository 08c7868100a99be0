import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getPendingTotals } from '@/database/analysisQueries';
import type { ReportLoader } from '@/database/analysisReports';
import type { BetTotals } from '@/domain/totals';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

/** Its data is null when no bet counts. pendingTotals are part of the figures in report. */
export type ReportQuery<Report> = UseQueryResult<{
  report: Report;
  pendingTotals: BetTotals;
} | null>;

/**
 * Loads a report on the bets of the shared filter. A view that is not visible keeps its last
 * report: it neither queries nor follows the filter.
 */
export function useReport<Report>(
  reportKey: QueryKey,
  loadReport: ReportLoader<Report>,
  isVisible: boolean,
): ReportQuery<Report> {
  const { filter: sharedFilter } = useSharedFilter();
  const [filter, setFilter] = useState(sharedFilter);
  if (isVisible && filter !== sharedFilter) {
    setFilter(sharedFilter);
  }

  return useDatabaseQuery(
    ['analysis', ...reportKey, filter],
    async (database) => {
      const report = await loadReport(database, filter);
      return report === null
        ? null
        : { report, pendingTotals: await getPendingTotals(database, filter) };
    },
    isVisible,
  );
}
