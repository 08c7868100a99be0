import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { type BetCursor, type BetPage, hasBets, listBets } from '@/database/betQueries';
import { groupTotals } from '@/database/totalsQueries';
import type { Bet, BetFilter } from '@/domain/bet';
import { useDatabase } from '@/hooks/database/useDatabase';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

const PAGE_SIZE = 50;
const LATEST_BET_COUNT = 5;

export function useHasBets() {
  return useDatabaseQuery(['hasBets'], hasBets);
}

export function useDailyTotals(filter: BetFilter) {
  return useDatabaseQuery(['groupTotals', 'date', filter], (database) =>
    groupTotals(database, 'date', filter),
  );
}

export function useLatestBets(filter: BetFilter) {
  return useDatabaseQuery(['latestBets', filter], async (database) => {
    const { bets } = await listBets(database, filter, { limit: LATEST_BET_COUNT });
    return bets;
  });
}

function flattenPages({ pages }: InfiniteData<BetPage>): Bet[] {
  return pages.flatMap((page) => page.bets);
}

/** Returns the bets of the pages that are loaded so far, newest first. */
export function usePagedBets(filter: BetFilter) {
  const database = useDatabase();

  return useInfiniteQuery({
    queryKey: ['betPages', filter],
    queryFn: ({ pageParam }) => listBets(database, filter, { cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as BetCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    // Without its pages the list would lose its scroll position while another screen is open.
    gcTime: Infinity,
  });
}
