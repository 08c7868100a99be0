import IconCalendarOff from '@tabler/icons-react-native/IconCalendarOff';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ALL_TIME } from '@/domain/period';
import { usePeriod } from '@/hooks/bets/usePeriod';

/** The state of an account whose bets are all outside the selected period. */
export function EmptyPeriodState() {
  const { t } = useTranslation();
  const { setPeriod } = usePeriod();

  return (
    <EmptyState
      icon={IconCalendarOff}
      title={t('bets.emptyPeriod.title')}
      message={t('bets.emptyPeriod.message')}
    >
      <Button
        variant="secondary"
        label={t('bets.emptyPeriod.showAllTime')}
        onPress={() => setPeriod(ALL_TIME)}
      />
    </EmptyState>
  );
}
