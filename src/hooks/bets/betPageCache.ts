import { hashKey, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';

import type { BetPage } from '@/database/betQueries';
import type { Bet, BetFilter } from '@/domain/bet';

const KEY_PREFIX = ['betPages'] as const;

export function createBetPagesKey(filter: BetFilter) {
  return [...KEY_PREFIX, filter] as const;
}

/** Makes the list start again at its first page. */
export function resetBetPages(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: KEY_PREFIX });
}

/** Removes the pages of every filter other than currentFilter. */
export function removeOtherBetPages(queryClient: QueryClient, currentFilter: BetFilter): void {
  const currentHash = hashKey(createBetPagesKey(currentFilter));
  queryClient.removeQueries({
    queryKey: KEY_PREFIX,
    predicate: (query) => query.queryHash !== currentHash,
  });
}

/** Returns true when the pages of query are current, and only a bet's race decides if it matches. */
function isPatchable({ queryKey, state }: Query): boolean {
  const { betType, searchText, raceStakeRange } = queryKey[1] as BetFilter;
  const isCurrent = !state.isInvalidated && state.fetchStatus === 'idle';
  return isCurrent && !betType && !searchText && !raceStakeRange;
}

/**
 * Applies patchBets to each loaded page, because a refetch would read them all, one after another.
 * patchBets must keep the race and order of the bets. Returns the queries that are now current.
 */
export function patchBetPages(
  queryClient: QueryClient,
  patchBets: (bets: Bet[]) => Bet[],
): Query[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: KEY_PREFIX, predicate: isPatchable });
  for (const { queryKey } of queries) {
    queryClient.setQueryData<InfiniteData<BetPage>>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, bets: patchBets(page.bets) })),
        },
    );
  }
  return queries;
}
