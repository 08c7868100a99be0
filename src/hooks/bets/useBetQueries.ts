import { hasBets, listBetDates } from '@/database/betQueries';
import { groupTotals, type GroupTotals } from '@/database/totalsQueries';
import type { BetFilter } from '@/domain/bet';
import type { DateRange } from '@/domain/dates';
import type { FilterCriteria } from '@/domain/filterCriteria';
import { EMPTY_TOTALS } from '@/domain/totals';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

export type DailyTotals = GroupTotals<'date'>;

export function useHasBets() {
  return useDatabaseQuery(['hasBets'], hasBets);
}

export function useDailyTotals(filter: BetFilter) {
  return useDatabaseQuery(['groupTotals', 'date', filter], (database) =>
    groupTotals(database, 'date', filter),
  );
}

/** The days include those that have only fully refunded bets, whose totals are empty. */
export function useCalendarMonth(criteria: FilterCriteria, dateRange: DateRange) {
  const filter = { ...criteria, dateRange };

  return useDatabaseQuery(['calendarMonth', filter], async (database) => {
    const dates = await listBetDates(database, filter);
    const dailyTotals = await groupTotals(database, 'date', filter);
    const days = dates.map(
      (date) => dailyTotals.find((totals) => totals.date === date) ?? { ...EMPTY_TOTALS, date },
    );
    return { dateRange, days };
  });
}
