import { areRangesEqual, type DateRange, type IsoDate, shiftDate } from './dates';
import { getMonthRange, getYearRange } from './period';

export const RANGE_PRESETS = ['lastWeek', 'lastMonth', 'lastYear'] as const;
type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, today: IsoDate): DateRange {
  switch (preset) {
    case 'lastWeek':
      return { startDate: shiftDate(today, -6), endDate: today };
    case 'lastMonth':
      return getMonthRange(shiftDate(getMonthRange(today).startDate, -1));
    case 'lastYear':
      return getYearRange(shiftDate(getYearRange(today).startDate, -1));
  }
}

/** Returns the preset whose range equals dateRange, or null. */
export function findRangePreset(dateRange: DateRange, today: IsoDate): RangePreset | null {
  return (
    RANGE_PRESETS.find((preset) => areRangesEqual(dateRange, getPresetRange(preset, today))) ?? null
  );
}

/** Sets one bound of dateRange to date. When the bounds would cross, the other one moves too. */
export function setRangeBound(
  dateRange: DateRange,
  bound: keyof DateRange,
  date: IsoDate,
): DateRange {
  const updatedRange = { ...dateRange, [bound]: date };
  return updatedRange.startDate <= updatedRange.endDate
    ? updatedRange
    : { startDate: date, endDate: date };
}
