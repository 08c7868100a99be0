import { memo, type Ref, useRef } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { NoBetsState } from '@/components/NoBetsState';
import { PeriodSelector } from '@/components/period/PeriodSelector';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { Wordmark } from '@/components/Wordmark';
import type { HomeSummary } from '@/database/homeSummary';
import { useHomeSummary } from '@/hooks/bets/useHomeSummary';

import { BackupReminder } from './BackupReminder';
import { HomeActions } from './HomeActions';
import { HomeScrollView } from './HomeScrollView';
import { LatestBets } from './LatestBets';
import { PendingBetsCard } from './PendingBetsCard';
import { PeriodSummary } from './PeriodSummary';

const SKELETON_CARDS = [
  { shape: 'chart', height: 136 },
  { shape: 'figures', height: 69 },
  { shape: 'rows', height: 320 },
] as const;

/** On a shorter screen, the zero totals of an empty account would push Add bet out of view. */
const MIN_TALL_SCREEN_HEIGHT = 740;

interface HomeContentProps {
  summary: HomeSummary;
  savedRowRef: Ref<View>;
}

/** Memoized, because HomeScreen renders whenever it gains or loses focus. */
const HomeContent = memo(function HomeContent({ summary, savedRowRef }: HomeContentProps) {
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const { dailyTotals, budget, pendingTotals, todayTotals, latestBets } = summary;
  const periodSummary = <PeriodSummary dailyTotals={dailyTotals} budget={budget} />;

  if (summary.isAccountEmpty) {
    return (
      <>
        {isTallScreen && periodSummary}
        <NoBetsState />
      </>
    );
  }

  return (
    <>
      {periodSummary}
      {pendingTotals.betCount > 0 && <PendingBetsCard totals={pendingTotals} />}
      <HomeActions />
      <BackupReminder />
      <LatestBets bets={latestBets} todayTotals={todayTotals} savedRowRef={savedRowRef} />
    </>
  );
});

export function HomeScreen() {
  const summaryQuery = useHomeSummary();
  const savedRowRef = useRef<View>(null);

  return (
    <Screen>
      <TabHeader title={<Wordmark fontSize={15} />} trailing={<PeriodSelector />} />
      <HomeScrollView savedRowRef={savedRowRef}>
        <QueryContent query={summaryQuery} skeletonCards={SKELETON_CARDS}>
          {(summary) => <HomeContent summary={summary} savedRowRef={savedRowRef} />}
        </QueryContent>
      </HomeScrollView>
    </Screen>
  );
}
