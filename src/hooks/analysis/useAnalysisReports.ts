import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  loadBetTypeReport,
  loadCourseReport,
  loadEfficiencyReport,
  loadHeatmapReport,
  loadProfitReport,
  type ReportLoader,
} from '@/database/analysisReports';
import { getRaceByKey } from '@/database/raceQueries';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

/** A view that is not visible keeps its last report: it neither queries nor follows the period. */
function useReport<Report>(
  reportName: string,
  loadReport: ReportLoader<Report>,
  isVisible: boolean,
): UseQueryResult<Report | null> {
  const { dateRange } = usePeriod();
  const [reportRange, setReportRange] = useState(dateRange);
  if (isVisible && reportRange !== dateRange) {
    setReportRange(dateRange);
  }

  return useDatabaseQuery(
    ['analysis', reportName, reportRange],
    (database) => loadReport(database, { dateRange: reportRange }),
    isVisible,
  );
}

export function useProfitReport(isVisible: boolean) {
  return useReport('profit', loadProfitReport, isVisible);
}

export function useBetTypeReport(isVisible: boolean) {
  return useReport('betTypes', loadBetTypeReport, isVisible);
}

export function useEfficiencyReport(isVisible: boolean) {
  return useReport('efficiency', loadEfficiencyReport, isVisible);
}

export function useCourseReport(isVisible: boolean) {
  return useReport('courses', loadCourseReport, isVisible);
}

export function useHeatmapReport(isVisible: boolean) {
  return useReport('heatmap', loadHeatmapReport, isVisible);
}

/** Reads one race of the efficiency report, which holds only keys and totals. */
export function useRaceByKey(raceKey: number) {
  return useDatabaseQuery(['raceByKey', raceKey], (database) => getRaceByKey(database, raceKey));
}
