import { NoBetsState } from '@/components/NoBetsState';
import { PeriodSelector } from '@/components/period/PeriodSelector';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { Wordmark } from '@/components/Wordmark';
import { useDailyTotals, useHasBets, useLatestBets } from '@/hooks/useBetQueries';
import { usePeriod } from '@/hooks/usePeriod';

import { HomeActions } from './HomeActions';
import { LatestBets } from './LatestBets';
import { PeriodSummary } from './PeriodSummary';

export function HomeScreen() {
  const { dateRange } = usePeriod();
  const isAccountEmpty = useHasBets().data === false;
  const latestBetsQuery = useLatestBets({ dateRange });
  const dailyTotalsQuery = useDailyTotals({ dateRange });

  return (
    <Screen>
      <TabHeader title={<Wordmark fontSize={15} />} trailing={<PeriodSelector />} />
      <TabScrollView>
        <QueryContent query={dailyTotalsQuery} skeletonHeights={[136, 70, 320]}>
          {(dailyTotals) => (
            <>
              <PeriodSummary dailyTotals={dailyTotals} />
              {isAccountEmpty ? (
                <NoBetsState />
              ) : (
                <>
                  <HomeActions />
                  <QueryContent query={latestBetsQuery} skeletonHeights={[320]}>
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
