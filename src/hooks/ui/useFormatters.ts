import { type DateStyle, formatDate, formatDateRange } from '@/domain/dateFormat';
import type { DateRange, IsoDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { formatDistance, formatYen } from '@/domain/numberFormat';
import { useLanguage } from '@/hooks/app/useLanguage';

function createFormatters(language: Language) {
  return {
    language,
    formatYen: (amountYen: number) => formatYen(amountYen, language),
    formatDistance: (distanceM: number) => formatDistance(distanceM, language),
    formatDate: (date: IsoDate, style: DateStyle) => formatDate(date, style, language),
    formatDateRange: (dateRange: DateRange) => formatDateRange(dateRange, language),
  };
}

const FORMATTERS = { en: createFormatters('en'), ja: createFormatters('ja') };

/** Returns the UI language and the formatters that depend on it. */
export function useFormatters() {
  return FORMATTERS[useLanguage()];
}
