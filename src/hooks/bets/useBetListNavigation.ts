import { findBet, listBets } from '@/database/betQueries';
import { isDateInRange } from '@/domain/dates';
import { keepMatchingCriteria } from '@/domain/filterCriteria';
import { ALL_TIME } from '@/domain/period';
import { useDatabase } from '@/hooks/database/useDatabase';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import { type CalendarPosition, useBetListState } from './useBetListState';
import { PAGE_SIZE } from './usePagedBets';
import { usePeriod } from './usePeriod';
import { useSharedFilter } from './useSharedFilter';

/** The number of rows within which a new bet is shown in the list, and not in the calendar. */
const MAX_SCROLL_ROW_COUNT = 2 * PAGE_SIZE;

/** Returns the functions that navigate from another screen to a list of bets. */
export function useBetListNavigation() {
  const database = useDatabase();
  const navigation = useRootNavigation();
  const { dateRange, setPeriod } = usePeriod();
  const { criteria, setCriteria } = useSharedFilter();
  const { calendar, resetCount, updateState } = useBetListState();

  function openBetsTab(state: { calendar: CalendarPosition | undefined; savedBetId?: string }) {
    updateState({ ...state, searchText: undefined, resetCount: resetCount + 1 });
    navigation.popTo('Tabs', { screen: 'Bets' });
  }

  /** Opens the Bets tab at the top of all the bets of the shared period. */
  function showAllBets() {
    setCriteria({});
    openBetsTab({ calendar: undefined });
  }

  /** Returns the view that shows the bet, or null when the bet no longer exists. */
  async function findViewOfBet(betId: string) {
    const bet = await findBet(database, betId);
    if (!bet) {
      return null;
    }
    const { date } = bet.race;
    const isInPeriod = !dateRange || isDateInRange(date, dateRange);
    const matchingCriteria = keepMatchingCriteria(criteria, bet);
    const filter = { ...matchingCriteria, dateRange: isInPeriod ? dateRange : undefined };
    const { bets } = await listBets(database, filter, { limit: MAX_SCROLL_ROW_COUNT });
    const needsCalendar = calendar !== undefined || !bets.some(({ id }) => id === betId);
    return {
      isInPeriod,
      matchingCriteria,
      calendar: needsCalendar ? { monthDate: date, selectedDate: date } : undefined,
    };
  }

  /**
   * Opens the Bets tab at a new bet, without the filters that would hide it. A bet far down the
   * list shows on its day of the calendar. Never rejects: the list reports a failed read itself.
   */
  async function showNewBet(betId: string): Promise<void> {
    const view = await findViewOfBet(betId).catch(() => null);
    if (view && !view.isInPeriod) {
      setPeriod(ALL_TIME);
    }
    setCriteria(view?.matchingCriteria ?? {});
    openBetsTab({ calendar: view?.calendar, savedBetId: betId });
  }

  /** Returns to the screen that opened the bet form, with its filters. */
  function showEditedBet(betId: string) {
    updateState({ savedBetId: betId });
    navigation.goBack();
  }

  return { showAllBets, showNewBet, showEditedBet };
}
