import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import { type DateRange, type IsoDate, isDateInRange, toIsoDate, toLocalDate } from './dates';

export const PERIOD_KINDS = ['month', 'year', 'allTime', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** A month or a year. With no startDate it is the current one, and advances with today. */
export interface CalendarPeriod {
  kind: 'month' | 'year';
  startDate?: IsoDate;
}

/** It is stored as a preference, so its shape is part of the schema. */
export type Period =
  CalendarPeriod | { kind: 'allTime' } | { kind: 'custom'; dateRange: DateRange };

export const ALL_TIME: Period = { kind: 'allTime' };

const MONTH_COUNTS = { month: 1, year: 12 };

export function isCalendarPeriod(period: Period): period is CalendarPeriod {
  return period.kind === 'month' || period.kind === 'year';
}

export function getMonthRange(date: IsoDate): DateRange {
  return { startDate: `${date.slice(0, 7)}-01`, endDate: toIsoDate(endOfMonth(toLocalDate(date))) };
}

export function getYearRange(date: IsoDate): DateRange {
  const year = date.slice(0, 4);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns the same day of another month, or that month's last day when it is shorter. */
export function shiftMonth(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalDate(date), monthCount));
}

function getCalendarRange({ kind, startDate }: CalendarPeriod, today: IsoDate): DateRange {
  return kind === 'month' ? getMonthRange(startDate ?? today) : getYearRange(startDate ?? today);
}

/** Returns the dates that period covers, or undefined when it is unbounded. */
export function getPeriodRange(period: Period, today: IsoDate): DateRange | undefined {
  if (isCalendarPeriod(period)) {
    return getCalendarRange(period, today);
  }
  return period.kind === 'custom' ? period.dateRange : undefined;
}

/** Returns the month or year before (-1) or after (1) period. It stops at the current one. */
export function stepPeriod(period: CalendarPeriod, step: -1 | 1, today: IsoDate): CalendarPeriod {
  const { kind } = period;
  const startDate = shiftMonth(
    getCalendarRange(period, today).startDate,
    step * MONTH_COUNTS[kind],
  );
  const isPast = startDate < getCalendarRange({ kind }, today).startDate;
  return isPast ? { kind, startDate } : { kind };
}

/**
 * Returns the month or year before period, or undefined for the other kinds. While period is still
 * in progress, the range ends on the day that corresponds to today.
 */
export function getPreviousRange(period: Period, today: IsoDate): DateRange | undefined {
  if (!isCalendarPeriod(period)) {
    return undefined;
  }
  const previousRange = getCalendarRange(stepPeriod(period, -1, today), today);
  return isDateInRange(today, getCalendarRange(period, today))
    ? { ...previousRange, endDate: shiftMonth(today, -MONTH_COUNTS[period.kind]) }
    : previousRange;
}
