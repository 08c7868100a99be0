import { type IsoDate, shiftDate } from './dates';

/** Returns dayCount dates around centerDate, shifted back where they would extend beyond today. */
export function listStripDates(centerDate: IsoDate, today: IsoDate, dayCount: number): IsoDate[] {
  const centeredEndDate = shiftDate(centerDate, Math.floor(dayCount / 2));
  const endDate = centeredEndDate < today ? centeredEndDate : today;
  return Array.from({ length: dayCount }, (_, index) => shiftDate(endDate, index + 1 - dayCount));
}
