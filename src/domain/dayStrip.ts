import { type IsoDate, shiftDate } from './dates';

/** JRA sells advance tickets from two days before a race, so users look for these days. */
const FUTURE_DAY_COUNT = 2;

/** Returns dayCount dates around centerDate, of which at most FUTURE_DAY_COUNT follow today. */
export function listStripDates(centerDate: IsoDate, today: IsoDate, dayCount: number): IsoDate[] {
  const centeredEndDate = shiftDate(centerDate, Math.floor(dayCount / 2));
  const maxEndDate = shiftDate(today, FUTURE_DAY_COUNT);
  const endDate = centeredEndDate < maxEndDate ? centeredEndDate : maxEndDate;
  return Array.from({ length: dayCount }, (_, index) => shiftDate(endDate, index + 1 - dayCount));
}
