import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { type BetPage, listBetPages } from '@/database/betQueries';
import type { BetFilter } from '@/domain/bet';
import { useDatabase } from '@/hooks/database/useDatabase';
import { usePlaceholderTimeout } from '@/hooks/database/usePlaceholderTimeout';

export const PAGE_SIZE = 40;
/** The visible page, and one on each side of it. */
const WINDOW_PAGE_COUNT = 3;

/**
 * Returns the bets that match filter, from the newest to one page beyond the visible row. Scrolling
 * and writes read only the pages around that row. Earlier pages stay as they were read, which keeps
 * the scroll position, and are read again before they come into view.
 */
export function usePagedBets(filter: BetFilter) {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const listId = useId();
  const filterKey = hashKey([filter]);
  const [preceding, setPreceding] = useState({ filterKey, pages: [] as BetPage[] });
  if (preceding.filterKey !== filterKey) {
    setPreceding({ filterKey, pages: [] });
  }

  const query = useQuery({
    queryKey: ['betPages', listId, filterKey, preceding.pages.length],
    queryFn: async () => {
      const windowPages = await listBetPages(database, filter, {
        cursor: preceding.pages.at(-1)?.nextCursor,
        limit: PAGE_SIZE,
        pageCount: WINDOW_PAGE_COUNT,
      });
      const pages = [...preceding.pages, ...windowPages];
      return { filterKey, pages, bets: pages.flatMap((page) => page.bets) };
    },
    // Unlike `subscribed`, `enabled` keeps the pages while another screen is open.
    enabled: isFocused,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const currentPages = query.data?.filterKey === filterKey ? query.data.pages : undefined;

  function setVisibleIndex(rowIndex: number) {
    const pageCount = Math.max(0, Math.floor(rowIndex / PAGE_SIZE) - 1);
    if (currentPages && pageCount !== preceding.pages.length) {
      setPreceding({ filterKey, pages: currentPages.slice(0, pageCount) });
    }
  }

  return {
    query: usePlaceholderTimeout(query, isFocused && query.isPlaceholderData && !currentPages),
    setVisibleIndex,
  };
}

export type PagedBets = ReturnType<typeof usePagedBets>;
