import type { DateRange } from '@/domain/dates';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { BetScope } from '@/navigation/routes';

/** Returns the Bets list filter for dateRange. */
export function useDateScope(dateRange: DateRange): BetScope {
  return { label: useFormatters().formatDateRange(dateRange), filter: { dateRange } };
}
