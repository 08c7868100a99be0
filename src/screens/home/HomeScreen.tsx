import { NoBetsState } from '@/components/NoBetsState';
import { PeriodSelector } from '@/components/period/PeriodSelector';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { Wordmark } from '@/components/Wordmark';
import { useDailyTotals, useHasBets, useLatestBets } from '@/hooks/bets/useBetQueries';
import { usePeriod } from '@/hooks/bets/usePeriod';

import { HomeActions } from './HomeActions';
import { LatestBets } from './LatestBets';
import { PeriodSummary } from './PeriodSummary';

const LATEST_BETS_SKELETON_CARD = { shape: 'rows', height: 320 } as const;
const SKELETON_CARDS = [
  { shape: 'chart', height: 136 },
  { shape: 'figures', height: 69 },
  LATEST_BETS_SKELETON_CARD,
] as const;

export function HomeScreen() {
  const { dateRange } = usePeriod();
  const isAccountEmpty = useHasBets().data === false;
  const latestBetsQuery = useLatestBets({ dateRange });
  const dailyTotalsQuery = useDailyTotals({ dateRange });

  return (
    <Screen>
      <TabHeader title={<Wordmark fontSize={15} />} trailing={<PeriodSelector />} />
      <TabScrollView>
        <QueryContent query={dailyTotalsQuery} skeletonCards={SKELETON_CARDS}>
          {(dailyTotals) => (
            <>
              <PeriodSummary dailyTotals={dailyTotals} />
              {isAccountEmpty ? (
                <NoBetsState />
              ) : (
                <>
                  <HomeActions />
                  <QueryContent query={latestBetsQuery} skeletonCards={[LATEST_BETS_SKELETON_CARD]}>
                    {(bets) => <LatestBets bets={bets} />}
                  </QueryContent>
                </>
              )}
            </>
          )}
        </QueryContent>
      </TabScrollView>
    </Screen>
  );
}
