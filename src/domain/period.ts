import { endOfMonth } from 'date-fns/endOfMonth';

import { type DateRange, type IsoDate, toIsoDate, toLocalDate } from './dates';

export const PERIOD_KINDS = ['thisMonth', 'thisYear', 'allTime', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export type Period =
  { kind: Exclude<PeriodKind, 'custom'> } | { kind: 'custom'; dateRange: DateRange };

export const ALL_TIME: Period = { kind: 'allTime' };

export function getMonthRange(date: IsoDate): DateRange {
  return { startDate: `${date.slice(0, 7)}-01`, endDate: toIsoDate(endOfMonth(toLocalDate(date))) };
}

export function getYearRange(date: IsoDate): DateRange {
  const year = date.slice(0, 4);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns the dates that period covers, or undefined when it is unbounded. */
export function getPeriodRange(period: Period, today: IsoDate): DateRange | undefined {
  switch (period.kind) {
    case 'thisMonth':
      return getMonthRange(today);
    case 'thisYear':
      return getYearRange(today);
    case 'allTime':
      return undefined;
    case 'custom':
      return period.dateRange;
  }
}
