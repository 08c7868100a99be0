import {
  type ComparedRanges,
  type EfficiencyReport,
  loadBetTypeReport,
  loadCourseReport,
  loadEfficiencyReport,
  loadHeatmapReport,
  loadProfitReport,
} from '@/database/analysisReports';
import { getRaceByKey } from '@/database/raceQueries';
import { countWholeDays } from '@/database/wholeDayQueries';
import type { IsoDate } from '@/domain/dates';
import { getPeriodRange, getPreviousRange, type Period } from '@/domain/period';
import { useToday } from '@/hooks/app/useToday';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

import { useReport } from './useReport';

export interface EfficiencyViewReport extends EfficiencyReport {
  /** The number of races that are whole days. */
  wholeDayCount: number;
}

/** Returns undefined unless period is a month or a year. */
function getComparedRanges(period: Period, today: IsoDate): ComparedRanges | undefined {
  const current = getPeriodRange(period, today);
  const previous = getPreviousRange(period, today);
  if (!current || !previous) {
    return undefined;
  }
  const endDate = current.endDate < today ? current.endDate : today;
  return { current: { ...current, endDate }, previous };
}

export function useProfitReport(isVisible: boolean) {
  const { period } = usePeriod();
  const today = useToday();
  const comparedRanges = getComparedRanges(period, today);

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
  return useReport<EfficiencyViewReport>(
    ['efficiency'],
    async (database, filter) => {
      const report = await loadEfficiencyReport(database, filter);
      return report && { ...report, wholeDayCount: await countWholeDays(database, filter) };
    },
    isVisible,
  );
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
