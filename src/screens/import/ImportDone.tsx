import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { playSaveHaptic } from '@/components/ui/haptics';
import { colors } from '@/constants/theme';
import type { ImportChanges } from '@/csv/preview/importChanges';
import { ALL_TIME } from '@/domain/period';
import { usePeriod } from '@/hooks/bets/usePeriod';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import { AddedFigures } from './AddedFigures';
import { ImportStatus } from './ImportStatus';
import { findMainChange } from './mainChange';

export function ImportDone({ changes }: { changes: ImportChanges }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { setPeriod } = usePeriod();
  const { kind, count } = findMainChange(changes) ?? { kind: 'addedBets', count: 0 };
  useEffect(() => playSaveHaptic(), []);

  function showBets() {
    // An imported history mostly lies outside any shorter period.
    setPeriod(ALL_TIME);
    navigation.popTo('Tabs', { screen: 'Bets' });
  }

  return (
    <ImportStatus
      icon={IconCheck}
      color={colors.profit}
      title={t(`csv.done.${kind}`, { count })}
      message={t('csv.done.message')}
      details={
        <Card>
          <AddedFigures amounts={changes.addedAmounts} />
        </Card>
      }
      buttons={
        <>
          <Button label={t('csv.done.viewBets')} onPress={showBets} />
          <Button
            label={t('common.actions.done')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    />
  );
}
