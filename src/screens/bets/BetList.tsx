import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';

import { BetRow } from '@/components/BetRow';
import { LoadFailure } from '@/components/LoadFailure';
import { CardSegment } from '@/components/ui/CardSegment';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { spacing } from '@/constants/theme';
import type { Bet } from '@/domain/bet';
import { useDailyTotals, usePagedBets } from '@/hooks/bets/useBetQueries';
import { useTabBarHeight } from '@/hooks/ui/useTabBarHeight';

import { BetListSummary } from './BetListSummary';
import { DayHeader } from './DayHeader';
import { EmptyBetList } from './EmptyBetList';
import { useBetListFilter } from './useBetListFilter';
import { useSavedBetReveal } from './useSavedBetReveal';

const SKELETON_CARDS = [
  { shape: 'figures', height: 69 },
  { shape: 'rows', height: 126 },
  { shape: 'rows', height: 190 },
  { shape: 'rows', height: 126 },
] as const;

export function BetList() {
  const { filter, filterKey } = useBetListFilter();
  const betsQuery = usePagedBets(filter);
  const dailyTotalsQuery = useDailyTotals(filter);
  const listRef = useRef<FlashListRef<Bet>>(null);
  const paddingBottom = useTabBarHeight() + spacing.screen;
  const totalsByDate = useMemo(
    () => new Map(dailyTotalsQuery.data?.map((totals) => [totals.date, totals])),
    [dailyTotalsQuery.data],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);
  useScrollToTop(listRef);
  const highlightedBetId = useSavedBetReveal(betsQuery, listRef);

  function refetchQueries() {
    void betsQuery.refetch();
    void dailyTotalsQuery.refetch();
  }

  if (betsQuery.isError || dailyTotalsQuery.isError) {
    return (
      <TabScrollView>
        <LoadFailure onRetry={refetchQueries} />
      </TabScrollView>
    );
  }

  const bets = betsQuery.data;
  if (!bets?.length) {
    return (
      <TabScrollView>{bets ? <EmptyBetList /> : <Skeleton cards={SKELETON_CARDS} />}</TabScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={bets}
      keyExtractor={(bet) => bet.id}
      renderItem={({ item: bet, index }) => {
        const { date } = bet.race;
        const isFirstOfDate = bets[index - 1]?.race.date !== date;
        return (
          <>
            {isFirstOfDate && <DayHeader date={date} totals={totalsByDate.get(date)} />}
            <CardSegment isFirst={isFirstOfDate} isLast={bets[index + 1]?.race.date !== date}>
              <BetRow bet={bet} isHighlighted={bet.id === highlightedBetId} />
            </CardSegment>
          </>
        );
      }}
      ListHeaderComponent={<BetListSummary dailyTotals={dailyTotalsQuery.data} />}
      onEndReached={() => void betsQuery.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      // Otherwise a bet that is added at the top would stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
    />
  );
}
