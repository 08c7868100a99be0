import { toDayNumber } from '@/domain/charts/timeAxis';
import { type DateRange, type IsoDate, shiftDate } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { getMonthRange, getYearRange } from '@/domain/period';
import { type BetTotals, calculateProfit, sumTotals } from '@/domain/totals';

export interface DatedTotals extends BetTotals {
  date: IsoDate;
}

export interface RangeTotals extends BetTotals {
  dateRange: DateRange;
}

export interface ProfitDay extends DatedTotals {
  dayNumber: number;
  cumulativeProfitYen: number;
}

export interface ProfitSeries {
  /** The day before the line's dates, when the cumulative profit is 0. */
  originDate: IsoDate;
  endDate: IsoDate;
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

/**
 * Accumulates dailyTotals, which are in date order, or returns null when there are none. The line
 * covers dateRange, which defaults to the first and last of their dates.
 */
export function createProfitSeries(
  dailyTotals: readonly DatedTotals[],
  dateRange?: DateRange,
): ProfitSeries | null {
  const days: ProfitDay[] = [];
  let cumulativeProfitYen = 0;
  let minProfitYen = 0;
  let maxProfitYen = 0;
  for (const totals of dailyTotals) {
    cumulativeProfitYen += calculateProfit(totals);
    minProfitYen = Math.min(minProfitYen, cumulativeProfitYen);
    maxProfitYen = Math.max(maxProfitYen, cumulativeProfitYen);
    // A spread of totals would take most of this function's time.
    const { date, betCount, hitCount, stakeYen, payoutYen } = totals;
    const dayNumber = toDayNumber(date);
    days.push({ date, betCount, hitCount, stakeYen, payoutYen, dayNumber, cumulativeProfitYen });
  }

  const firstDay = days.at(0);
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) {
    return null;
  }
  const { startDate, endDate } = dateRange ?? { startDate: firstDay.date, endDate: lastDay.date };
  return {
    originDate: shiftDate(startDate, -1),
    endDate,
    days,
    lastDay,
    minProfitYen,
    maxProfitYen,
  };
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

const CALENDAR_UNITS = {
  month: { getStartDate: (date: IsoDate) => `${date.slice(0, 7)}-01`, getRange: getMonthRange },
  year: { getStartDate: (date: IsoDate) => `${date.slice(0, 4)}-01-01`, getRange: getYearRange },
};

/** Sums days, which are in date order, by unit: newest first, each limited to periodRange. */
export function sumByCalendarUnit(
  days: readonly DatedTotals[],
  unit: keyof typeof CALENDAR_UNITS,
  periodRange: DateRange | undefined,
): RangeTotals[] {
  const { getStartDate, getRange } = CALENDAR_UNITS[unit];
  const daysByStartDate = groupBy(days, ({ date }) => getStartDate(date));
  return [...daysByStartDate].reverse().map(([startDate, unitDays]) => {
    const unitRange = getRange(startDate);
    return {
      dateRange: intersectRanges(unitRange, periodRange ?? unitRange),
      ...sumTotals(unitDays),
    };
  });
}

function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}
