import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. String order equals chronological order. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const DAY_MS = 86_400_000;
// Japan has no daylight saving time, so the offset is constant.
const JAPAN_OFFSET_MS = 9 * 3_600_000;

/** Returns the calendar date in Japan at timestampMs, in any device time zone. */
export function getDateInJapan(timestampMs: number): IsoDate {
  return new Date(timestampMs + JAPAN_OFFSET_MS).toISOString().slice(0, 10);
}

export function getMsUntilNextDateInJapan(timestampMs: number): number {
  return DAY_MS - ((timestampMs + JAPAN_OFFSET_MS) % DAY_MS);
}

/** Returns local midnight of date, for date-fns and the native date picker. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

/** Reads the local date parts of localDate. `toISOString` would shift the day outside UTC. */
export function toIsoDate(localDate: Date): IsoDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

export function isDateInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function areRangesEqual(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}
