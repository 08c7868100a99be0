import IconShare2 from '@tabler/icons-react-native/IconShare2';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/components/InfoCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import { useOrphanedRecords } from '@/hooks/session/useOrphanedRecords';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBackHandler } from '@/hooks/ui/useBackButton';

import { DeletionForm } from './DeletionForm';

/** Exports or erases the records that a deleted account left on this device. */
export function OrphanedRecordsScreen({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { exportStatus, deletionState, exportRecords, eraseRecords, lockRecords } =
    useOrphanedRecords(userId);
  const isExporting = exportStatus === 'exporting';
  useAnnouncement(t('account.orphanedRecords.heading'));
  useBackHandler(lockRecords);

  return (
    <DeletionForm
      header={
        <ScreenHeader
          title={t('account.orphanedRecords.title')}
          backKind="close"
          onBack={lockRecords}
        />
      }
      textKey="orphanedRecords"
      state={deletionState}
      isExporting={isExporting}
      onSubmit={eraseRecords}
    >
      <InfoCard
        icon={IconUserOff}
        color={colors.warning}
        title={t('account.orphanedRecords.heading')}
        text={t('account.orphanedRecords.message')}
      />
      <Button
        icon={IconShare2}
        label={t('account.settings.exportCsv')}
        isBusy={isExporting}
        isDisabled={deletionState.status === 'deleting'}
        onPress={exportRecords}
      />
      {exportStatus === 'empty' && (
        <Notice tone="info" message={t('account.orphanedRecords.empty')} />
      )}
      {exportStatus === 'failed' && <Notice tone="error" message={t('csv.export.failed')} />}
    </DeletionForm>
  );
}
