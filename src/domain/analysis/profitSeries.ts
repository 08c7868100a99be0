import { toDayNumber } from '@/domain/charts/timeAxis';
import { type DateRange, type IsoDate, shiftDate } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { getMonthRange } from '@/domain/period';
import { type BetTotals, calculateProfit, sumTotals } from '@/domain/totals';

export interface DatedTotals extends BetTotals {
  date: IsoDate;
}

export interface MonthTotals extends BetTotals {
  dateRange: DateRange;
}

export interface ProfitDay extends DatedTotals {
  dayNumber: number;
  cumulativeProfitYen: number;
}

export interface ProfitSeries {
  /** The day before the first bet, when the cumulative profit is 0. */
  originDate: IsoDate;
  days: ProfitDay[];
  lastDay: ProfitDay;
  /** The bounds of the cumulative profit, including the initial 0. */
  minProfitYen: number;
  maxProfitYen: number;
}

export interface Drawdown {
  amountYen: number;
  betCount: number;
  /** From the first day after the peak to the day of the trough. */
  dateRange: DateRange;
}

/** Accumulates dailyTotals, which are in date order. Returns null when there are none. */
export function createProfitSeries(dailyTotals: readonly DatedTotals[]): ProfitSeries | null {
  const days: ProfitDay[] = [];
  let cumulativeProfitYen = 0;
  let minProfitYen = 0;
  let maxProfitYen = 0;
  for (const totals of dailyTotals) {
    cumulativeProfitYen += calculateProfit(totals);
    minProfitYen = Math.min(minProfitYen, cumulativeProfitYen);
    maxProfitYen = Math.max(maxProfitYen, cumulativeProfitYen);
    days.push({ ...totals, dayNumber: toDayNumber(totals.date), cumulativeProfitYen });
  }

  const firstDay = days.at(0);
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) {
    return null;
  }
  return { originDate: shiftDate(firstDay.date, -1), days, lastDay, minProfitYen, maxProfitYen };
}

/** Returns the largest fall from an earlier peak or the initial 0, or null when there is no fall. */
export function findMaxDrawdown(days: readonly ProfitDay[]): Drawdown | null {
  let maxDrawdown: Drawdown | null = null;
  let peakYen = 0;
  let startDate: IsoDate | null = null;
  let betCount = 0;
  for (const day of days) {
    if (day.cumulativeProfitYen >= peakYen) {
      peakYen = day.cumulativeProfitYen;
      startDate = null;
      betCount = 0;
      continue;
    }
    startDate ??= day.date;
    betCount += day.betCount;
    const amountYen = peakYen - day.cumulativeProfitYen;
    if (!maxDrawdown || amountYen > maxDrawdown.amountYen) {
      maxDrawdown = { amountYen, betCount, dateRange: { startDate, endDate: day.date } };
    }
  }
  return maxDrawdown;
}

/** Sums days, which are in date order, by month: newest first, each limited to periodRange. */
export function sumByMonth(
  days: readonly DatedTotals[],
  periodRange: DateRange | undefined,
): MonthTotals[] {
  return [...groupBy(days, ({ date }) => date.slice(0, 7))].reverse().map(([month, monthDays]) => {
    const monthRange = getMonthRange(`${month}-01`);
    return {
      dateRange: intersectRanges(monthRange, periodRange ?? monthRange),
      ...sumTotals(monthDays),
    };
  });
}

function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}
