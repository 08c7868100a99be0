import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

import { BetRow } from '@/components/BetRow';
import { QueryContent } from '@/components/QueryContent';
import { CardSegment } from '@/components/ui/CardSegment';
import type { SkeletonCardProps } from '@/components/ui/SkeletonCard';
import { spacing, TOAST_AREA_HEIGHT } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import { useBetListState } from '@/hooks/bets/useBetListState';
import type { DailyTotals } from '@/hooks/bets/useBetQueries';
import type { PagedBets } from '@/hooks/bets/usePagedBets';
import { useTabBarHeight } from '@/hooks/ui/useTabBarHeight';

import { DayHeader } from './DayHeader';
import { useSavedBetScroll } from './useSavedBetScroll';

interface BetListProps {
  pagedBets: PagedBets;
  /** Undefined while they load. */
  dailyTotals: DailyTotals[] | undefined;
  skeletonCards: readonly SkeletonCardProps[];
  emptyState: ReactElement;
  header: ReactElement | null;
  footer?: ReactElement | null;
}

/** The scrolling list of bets, in one card for each day. */
export function BetList({
  pagedBets: { query, setVisibleIndex },
  dailyTotals,
  skeletonCards,
  emptyState,
  header,
  footer,
}: BetListProps) {
  const { savedBetId } = useBetListState();
  const listRef = useRef<FlashListRef<Bet>>(null);
  const coveredHeight = useTabBarHeight() + TOAST_AREA_HEIGHT;
  const bets = query.isSuccess ? query.data.bets : [];
  const filterKey = query.data?.filterKey;
  const totalsByDate = useMemo(
    () => new Map(dailyTotals?.map((totals) => [totals.date, totals])),
    [dailyTotals],
  );

  // A new filter scrolls to the top, unless the header is visible: the calendar must not move.
  useEffect(() => {
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > list.getFirstItemOffset()) {
      list.scrollToTop({ animated: false });
    }
  }, [filterKey]);
  useScrollToTop(listRef);
  useSavedBetScroll(
    listRef,
    bets.findIndex((bet) => bet.id === savedBetId),
    coveredHeight,
  );

  return (
    <FlashList
      ref={listRef}
      data={bets}
      // A bet whose race moved to an earlier day can still be in an earlier page under its old date.
      keyExtractor={(bet) => `${bet.race.date} ${bet.id}`}
      renderItem={({ item: bet, index }) => {
        const { date } = bet.race;
        const isFirstOfDate = bets[index - 1]?.race.date !== date;
        return (
          <>
            {isFirstOfDate && <DayHeader date={date} totals={totalsByDate.get(date)} />}
            <CardSegment isFirst={isFirstOfDate} isLast={bets[index + 1]?.race.date !== date}>
              <BetRow bet={bet} isHighlighted={bet.id === savedBetId} />
            </CardSegment>
          </>
        );
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query} skeletonCards={skeletonCards}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={footer}
      onScroll={() => setVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0)}
      // Otherwise a bet that is added at the top would stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: coveredHeight }}
    />
  );
}
