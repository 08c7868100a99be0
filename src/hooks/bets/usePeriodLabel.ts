import { useTranslation } from 'react-i18next';

import { isCalendarPeriod, type Period } from '@/domain/period';
import { useFormatters } from '@/hooks/ui/useFormatters';

const KIND_KEYS = { month: 'thisMonth', year: 'thisYear', allTime: 'allTime' } as const;

/** Returns a function that names a period: `This month`, `Dec 2026`, `2025` or its dates. */
export function usePeriodLabel(): (period: Period) => string {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();

  return (period) => {
    if (period.kind === 'custom') {
      return formatDateRange(period.dateRange);
    }
    if (isCalendarPeriod(period) && period.startDate) {
      return formatDate(period.startDate, period.kind === 'month' ? 'compactYearMonth' : 'year');
    }
    return t(`common.period.${KIND_KEYS[period.kind]}`);
  };
}
