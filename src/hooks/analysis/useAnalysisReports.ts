import {
  loadBetTypeReport,
  loadCourseReport,
  loadEfficiencyReport,
  loadHeatmapReport,
  loadProfitReport,
} from '@/database/analysisReports';
import { getRaceByKey } from '@/database/raceQueries';
import { getPreviousRange } from '@/domain/period';
import { useToday } from '@/hooks/app/useToday';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

import { useReport } from './useReport';

export function useProfitReport(isVisible: boolean) {
  const { period, dateRange } = usePeriod();
  const today = useToday();
  const previous = getPreviousRange(period, today);
  const comparedRanges = dateRange &&
    previous && {
      current: { ...dateRange, endDate: dateRange.endDate < today ? dateRange.endDate : today },
      previous,
    };

  return useReport(
    ['profit', comparedRanges],
    (database, filter) => loadProfitReport(database, filter, comparedRanges),
    isVisible,
  );
}

export function useBetTypeReport(isVisible: boolean) {
  return useReport(['betTypes'], loadBetTypeReport, isVisible);
}

export function useEfficiencyReport(isVisible: boolean) {
  return useReport(['efficiency'], loadEfficiencyReport, isVisible);
}

export function useCourseReport(isVisible: boolean) {
  return useReport(['courses'], loadCourseReport, isVisible);
}

export function useHeatmapReport(isVisible: boolean) {
  return useReport(['heatmap'], loadHeatmapReport, isVisible);
}

/** Reads one race of the efficiency report, which holds only keys and totals. */
export function useRaceByKey(raceKey: number) {
  return useDatabaseQuery(['raceByKey', raceKey], (database) => getRaceByKey(database, raceKey));
}
