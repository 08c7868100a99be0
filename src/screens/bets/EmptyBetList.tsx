import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useTranslation } from 'react-i18next';

import { EmptyPeriodState } from '@/components/EmptyPeriodState';
import { NoBetsState } from '@/components/NoBetsState';
import { QueryContent } from '@/components/QueryContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHasBets } from '@/hooks/bets/useBetQueries';

import { useBetListFilter } from './useBetListFilter';

/** States why the list is empty: the account, the period or the other filters. */
export function EmptyBetList() {
  const { t } = useTranslation();
  const hasBetsQuery = useHasBets();
  const { isNarrowed, updateParams } = useBetListFilter();

  function renderState(hasBets: boolean) {
    if (!hasBets) {
      return <NoBetsState />;
    }
    if (!isNarrowed) {
      return <EmptyPeriodState />;
    }
    return (
      <EmptyState
        icon={IconSearchOff}
        title={t('bets.noMatch.title')}
        message={t('bets.noMatch.message')}
      >
        <Button
          variant="secondary"
          label={t('bets.noMatch.clearFilters')}
          onPress={() =>
            updateParams({ scope: undefined, betType: undefined, searchText: undefined })
          }
        />
      </EmptyState>
    );
  }

  return (
    <QueryContent query={hasBetsQuery} skeletonCards={[{ shape: 'rows', height: 320 }]}>
      {renderState}
    </QueryContent>
  );
}
