import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';

import { AMOUNT_UNITS } from './amountUnits';
import { type IsoDate, shiftDate, toIsoDate, toLocalDate } from './dates';
import type { Language } from './language';
import { formatProfit, MINUS_SIGN } from './numberFormat';
import { getMonthRange } from './period';

const WEEK_DAY_COUNT = 7;

/**
 * Returns the whole weeks that cover the month of monthDate. They start on Monday, which keeps the
 * two days of a race weekend together.
 */
export function listMonthWeeks(monthDate: IsoDate): IsoDate[][] {
  const { startDate, endDate } = getMonthRange(monthDate);
  const interval = { start: toLocalDate(startDate), end: toLocalDate(endDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: WEEK_DAY_COUNT }, (_, index) => shiftDate(toIsoDate(monday), index)),
  );
}

function getFractionDigitCount(unitCount: number): number {
  if (unitCount < 1) {
    return 2;
  }
  return unitCount < 100 ? 1 : 0;
}

/** Formats profitYen to fit a day of the calendar: `−900`, `+12.3k`, `+123k`, `+1.2万`, `+0.89億`. */
export function formatCompactProfit(profitYen: number, language: Language): string {
  // Rounding comes first, so that 999,990 becomes 1M and not 1000k.
  const amountYen = Number(Math.abs(profitYen).toPrecision(3));
  const unit = AMOUNT_UNITS[language].find(
    ({ size, minCalendarYen = size }) => amountYen >= minCalendarYen,
  );
  if (!unit) {
    return formatProfit(profitYen);
  }
  const unitCount = Math.abs(profitYen) / unit.size;
  const digits = Number(unitCount.toFixed(getFractionDigitCount(unitCount)));
  return `${profitYen > 0 ? '+' : MINUS_SIGN}${digits}${unit.suffix}`;
}
