import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useTranslation } from 'react-i18next';

import { EmptyPeriodState } from '@/components/EmptyPeriodState';
import { NoBetsState } from '@/components/NoBetsState';
import { ShowAllTimeButton } from '@/components/period/ShowAllTimeButton';
import { QueryContent } from '@/components/QueryContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBetListNavigation } from '@/hooks/bets/useBetListNavigation';
import { useBetListState } from '@/hooks/bets/useBetListState';
import { useHasBets } from '@/hooks/bets/useBetQueries';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';

/** States why the Bets tab is empty: the account, the period or the other filters. */
export function EmptyBetList() {
  const { t } = useTranslation();
  const hasBetsQuery = useHasBets();
  const { hasCriteria } = useSharedFilter();
  const { searchText } = useBetListState();
  const { showAllBets } = useBetListNavigation();

  function renderState(hasBets: boolean) {
    if (!hasBets) {
      return <NoBetsState />;
    }
    if (!hasCriteria && !searchText) {
      return <EmptyPeriodState />;
    }
    return (
      <EmptyState
        icon={IconSearchOff}
        title={t('bets.noMatch.title')}
        message={t(searchText ? 'bets.noMatch.searchMessage' : 'bets.noMatch.filterMessage')}
      >
        <Button variant="secondary" label={t('filter.clear')} onPress={showAllBets} />
        <ShowAllTimeButton />
      </EmptyState>
    );
  }

  return (
    <QueryContent query={hasBetsQuery} skeletonCards={[{ shape: 'rows', height: 320 }]}>
      {renderState}
    </QueryContent>
  );
}
