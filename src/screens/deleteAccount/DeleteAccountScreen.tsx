import { usePreventRemove } from '@react-navigation/native';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/ExportRow';
import { InfoCard } from '@/components/InfoCard';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import { sumTotals } from '@/domain/totals';
import { useDailyTotals, useHasBets } from '@/hooks/bets/useBetQueries';
import { useCsvExport } from '@/hooks/export/useCsvExport';
import { useAccountDeletion } from '@/hooks/session/useAccountDeletion';
import type { RootScreenProps } from '@/navigation/routes';

import { DeletionForm } from './DeletionForm';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const isAccountEmpty = useHasBets().data === false;
  const { betCount } = sumTotals(useDailyTotals({}).data ?? []);
  const csvExport = useCsvExport();
  const { state, startDeletion } = useAccountDeletion();
  const exportTitle =
    betCount > 0
      ? t('account.deletion.exportFirst', { count: betCount })
      : t('account.deletion.exportFirstWithoutCount');

  // Leaving during the request would hide its failure, or allow a save just before the wipe.
  usePreventRemove(state.status === 'deleting', () => undefined);

  return (
    <DeletionForm
      header={
        <ScreenHeader title={t('account.deletion.title')} onBack={() => navigation.goBack()} />
      }
      textKey="deletion"
      state={state}
      isExporting={csvExport.isExporting}
      onSubmit={startDeletion}
    >
      <InfoCard
        icon={IconAlertTriangle}
        color={colors.loss}
        title={t('account.deletion.warningTitle')}
        text={t('account.deletion.warning')}
      />
      {!isAccountEmpty && (
        <ListCard>
          <ExportRow title={exportTitle} csvExport={csvExport} />
        </ListCard>
      )}
    </DeletionForm>
  );
}
