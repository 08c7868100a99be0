import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { areRangesEqual, type DateRange, type IsoDate, shiftDate, toLocalDate } from './dates';
import type { Language } from './language';
import { getMonthRange, getYearRange } from './period';

const DATE_LOCALES = { en: enUS, ja };

const DATE_PATTERNS = {
  full: { en: 'EEE, MMM d, yyyy', ja: 'yyyy年M月d日(E)' },
  yearMonthDay: { en: 'MMM d, yyyy', ja: 'yyyy年M月d日' },
  monthDay: { en: 'MMM d', ja: 'M月d日' },
  compactYearMonthDay: { en: 'MMM d, yyyy', ja: 'yyyy/M/d' },
  compactMonthDay: { en: 'MMM d', ja: 'M/d' },
  weekdayMonthDay: { en: 'EEE, MMM d', ja: 'M月d日(E)' },
  yearMonth: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  compactYearMonth: { en: 'MMM yyyy', ja: 'yyyy年M月' },
  year: { en: 'yyyy', ja: 'yyyy年' },
  month: { en: 'MMM', ja: 'M月' },
  weekday: { en: 'EEE', ja: 'E' },
  day: { en: 'd', ja: 'd' },
};

const RECENT_DAY_COUNT = 180;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: IsoDate, style: DateStyle, language: Language): string {
  return format(toLocalDate(date), DATE_PATTERNS[style][language], {
    locale: DATE_LOCALES[language],
  });
}

/** Returns the shortest style that identifies date: only a recent date omits its year. */
export function getShortDateStyle(date: IsoDate, today: IsoDate): DateStyle {
  return date >= shiftDate(today, -RECENT_DAY_COUNT) ? 'monthDay' : 'compactYearMonthDay';
}

/** Returns the style that names dateRange when it is exactly one day, month or year, or null. */
function findUnitStyle(dateRange: DateRange): DateStyle | null {
  if (dateRange.startDate === dateRange.endDate) {
    return 'yearMonthDay';
  }
  if (areRangesEqual(dateRange, getMonthRange(dateRange.startDate))) {
    return 'yearMonth';
  }
  return areRangesEqual(dateRange, getYearRange(dateRange.startDate)) ? 'year' : null;
}

/** Formats dateRange briefly: `2026`, `December 2026` or `Jan 4 – Dec 29, 2026`. */
export function formatDateRange(dateRange: DateRange, language: Language): string {
  const { startDate, endDate } = dateRange;
  const unitStyle = findUnitStyle(dateRange);
  if (unitStyle) {
    return formatDate(startDate, unitStyle, language);
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const longStyle = 'compactYearMonthDay';
  const shortStyle = isSameYear ? 'compactMonthDay' : longStyle;
  return language === 'ja'
    ? `${formatDate(startDate, longStyle, 'ja')}〜${formatDate(endDate, shortStyle, 'ja')}`
    : `${formatDate(startDate, shortStyle, 'en')} – ${formatDate(endDate, longStyle, 'en')}`;
}
