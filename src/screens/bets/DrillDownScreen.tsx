import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useTranslation } from 'react-i18next';

import { ActiveFilterChips } from '@/components/filter/ActiveFilterChips';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { usePeriodLabel } from '@/hooks/bets/usePeriodLabel';
import { useSharedFilter } from '@/hooks/bets/useSharedFilter';
import type { RootScreenProps } from '@/navigation/routes';

import { FilteredBetList } from './FilteredBetList';

/** The bets behind one point or row of a report, within the shared filter. */
export function DrillDownScreen({ navigation, route }: RootScreenProps<'DrillDown'>) {
  const { t } = useTranslation();
  const scope = route.params;
  const { filter } = useSharedFilter();
  const { period } = usePeriod();
  const getPeriodLabel = usePeriodLabel();
  const goBack = () => navigation.goBack();

  return (
    <Screen>
      <ScreenHeader
        title={scope.label}
        subtitle={scope.filter.dateRange ? undefined : getPeriodLabel(period)}
        onBack={goBack}
      />
      <ActiveFilterChips />
      <FilteredBetList
        filter={{ ...filter, ...scope.filter }}
        emptyState={
          <EmptyState
            icon={IconSearchOff}
            title={t('bets.noMatch.title')}
            message={t('bets.noMatch.drillDownMessage')}
          >
            <Button variant="secondary" label={t('bets.noMatch.goBack')} onPress={goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
