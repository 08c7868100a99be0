import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ALL_TIME } from '@/domain/period';
import { usePeriod } from '@/hooks/bets/usePeriod';

/** Sets the shared period to all time. It renders nothing when that is the period already. */
export function ShowAllTimeButton() {
  const { t } = useTranslation();
  const { period, setPeriod } = usePeriod();

  if (period.kind === 'allTime') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      label={t('bets.emptyPeriod.showAllTime')}
      onPress={() => setPeriod(ALL_TIME)}
    />
  );
}
