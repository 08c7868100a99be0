import { type DateRange, type IsoDate, shiftDate } from './dates';

export const STRIP_DAY_COUNT = 7;

/** Returns seven days centred on date, shifted back where they would extend beyond today. */
export function centerStripRange(date: IsoDate, today: IsoDate): DateRange {
  const centeredEndDate = shiftDate(date, Math.floor(STRIP_DAY_COUNT / 2));
  const endDate = centeredEndDate < today ? centeredEndDate : today;
  return { startDate: shiftDate(endDate, 1 - STRIP_DAY_COUNT), endDate };
}

/** Keeps stripRange while date is strictly inside it. Otherwise re-centres it to expose more days. */
export function updateStripRange(stripRange: DateRange, date: IsoDate, today: IsoDate): DateRange {
  const isInterior = date > stripRange.startDate && date < stripRange.endDate;
  return isInterior ? stripRange : centerStripRange(date, today);
}
