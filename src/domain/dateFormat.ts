import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { type DateRange, type IsoDate, toLocalDate } from './dates';
import type { Language } from './language';

const DATE_LOCALES = { en: enUS, ja };

const DATE_PATTERNS = {
  full: { en: 'EEE, MMM d, yyyy', ja: 'yyyy年M月d日(E)' },
  yearMonthDay: { en: 'MMM d, yyyy', ja: 'yyyy年M月d日' },
  monthDay: { en: 'MMM d', ja: 'M月d日' },
  weekdayMonthDay: { en: 'EEE, MMM d', ja: 'M月d日(E)' },
  yearMonth: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  year: { en: 'yyyy', ja: 'yyyy年' },
  month: { en: 'MMM', ja: 'M月' },
  weekday: { en: 'EEE', ja: 'E' },
  day: { en: 'd', ja: 'd' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: IsoDate, style: DateStyle, language: Language): string {
  return format(toLocalDate(date), DATE_PATTERNS[style][language], {
    locale: DATE_LOCALES[language],
  });
}

/** Formats a range, with the year once when both dates share it: `Jan 4 – Dec 29, 2026`. */
export function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  if (startDate === endDate) {
    return formatDate(startDate, 'yearMonthDay', language);
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const shortStyle = isSameYear ? 'monthDay' : 'yearMonthDay';
  return language === 'ja'
    ? `${formatDate(startDate, 'yearMonthDay', 'ja')}〜${formatDate(endDate, shortStyle, 'ja')}`
    : `${formatDate(startDate, shortStyle, 'en')} – ${formatDate(endDate, 'yearMonthDay', 'en')}`;
}
