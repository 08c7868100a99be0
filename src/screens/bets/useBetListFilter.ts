import { useNavigation, useRoute } from '@react-navigation/native';

import type { Bet, BetFilter } from '@/domain/bet';
import { isDateInRange } from '@/domain/dates';
import { ALL_TIME } from '@/domain/period';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { BetListParams, TabScreenProps } from '@/navigation/routes';

type BetsScreenProps = TabScreenProps<'Bets'>;

/** Combines the shared period and the Bets route's params into the filter of the list. */
export function useBetListFilter() {
  const navigation = useNavigation<BetsScreenProps['navigation']>();
  const { params = {} } = useRoute<BetsScreenProps['route']>();
  const { formatDate } = useFormatters();
  const { dateRange, setPeriod } = usePeriod();
  const { scope, betType } = params;
  const searchText = params.searchText?.trim() || undefined;
  const filter: BetFilter = { dateRange, betType, searchText, ...scope?.filter };

  function updateParams(changedParams: BetListParams) {
    navigation.setParams(changedParams);
  }

  /**
   * Makes one change that brings bet closer to the top of the list: it clears a filter that can
   * hide bet or, with none left, limits the list to the date of bet. Returns false when the list is
   * already limited to that date.
   */
  function adjustFilterToShow(bet: Bet): boolean {
    const { date } = bet.race;
    const dateLabel = formatDate(date, 'full');
    if (dateRange && !isDateInRange(date, dateRange)) {
      setPeriod(ALL_TIME);
    } else if (betType && betType !== bet.betType) {
      updateParams({ betType: undefined });
    } else if (searchText) {
      updateParams({ searchText: undefined });
    } else if (!scope) {
      updateParams({
        scope: { label: dateLabel, filter: { dateRange: { startDate: date, endDate: date } } },
      });
    } else if (scope.label !== dateLabel) {
      updateParams({ scope: undefined });
    } else {
      return false;
    }
    return true;
  }

  return {
    params,
    filter,
    /** Changes whenever the period or filter does. For use as an effect dependency. */
    filterKey: JSON.stringify([dateRange, filter]),
    /** True when a filter other than the period is set. */
    isNarrowed: Boolean(scope ?? betType ?? searchText),
    updateParams,
    adjustFilterToShow,
  };
}
