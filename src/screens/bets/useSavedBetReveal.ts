import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type RefObject, useEffect, useEffectEvent } from 'react';

import type { Bet } from '@/domain/bet';

import { useBetListFilter } from './useBetListFilter';

const HIGHLIGHT_DURATION_MS = 2000;
/** The number of rows at the bottom of the viewport that the tab bar and a toast cover. */
const COVERED_ROW_COUNT = 3;

function scrollIntoView(list: FlashListRef<Bet>, index: number, rowCount: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index > startIndex && index <= endIndex - COVERED_ROW_COUNT) {
    return;
  }
  if (index >= rowCount - COVERED_ROW_COUNT) {
    // scrollToIndex stops before the bottom padding, which leaves the last rows covered.
    list.scrollToEnd({ animated: false });
  } else {
    void list.scrollToIndex({ index, viewPosition: 0.4 });
  }
}

/** Brings the savedBet param into view. Returns the id of the bet to highlight, if any. */
export function useSavedBetReveal(
  betsQuery: UseInfiniteQueryResult<Bet[]>,
  listRef: RefObject<FlashListRef<Bet> | null>,
): string | undefined {
  const { params, filterKey, updateParams, adjustFilterToShow } = useBetListFilter();
  const { savedBet, highlightedBetId } = params;
  const isCurrent = !betsQuery.isStale && !betsQuery.isFetching && !betsQuery.isPlaceholderData;
  const currentBets = isCurrent ? betsQuery.data : undefined;

  const revealBet = useEffectEvent((bet: Bet, bets: Bet[]) => {
    const index = bets.findIndex(({ id }) => id === bet.id);
    if (index >= 0 && listRef.current) {
      scrollIntoView(listRef.current, index, bets.length);
      updateParams({ savedBet: undefined, highlightedBetId: bet.id });
    } else if (!adjustFilterToShow(bet) && betsQuery.hasNextPage) {
      void betsQuery.fetchNextPage();
    }
  });
  const clearHighlight = useEffectEvent(() => updateParams({ highlightedBetId: undefined }));

  // Each adjustment loads other bets and runs this effect again, until they include savedBet.
  useEffect(() => {
    if (savedBet && currentBets) {
      revealBet(savedBet, currentBets);
    }
  }, [savedBet, currentBets, filterKey]);

  useEffect(() => {
    if (highlightedBetId === undefined) {
      return;
    }
    const timer = setTimeout(() => clearHighlight(), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedBetId]);

  return highlightedBetId;
}
