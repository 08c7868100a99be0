import IconCalendarOff from '@tabler/icons-react-native/IconCalendarOff';
import { useTranslation } from 'react-i18next';

import { ShowAllTimeButton } from '@/components/period/ShowAllTimeButton';
import { EmptyState } from '@/components/ui/EmptyState';

/** The state of an account whose bets are all outside the selected period. */
export function EmptyPeriodState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={IconCalendarOff}
      title={t('bets.emptyPeriod.title')}
      message={t('bets.emptyPeriod.message')}
    >
      <ShowAllTimeButton />
    </EmptyState>
  );
}
