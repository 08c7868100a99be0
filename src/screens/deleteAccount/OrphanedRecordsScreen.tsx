import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { useTranslation } from 'react-i18next';

import { StatusScreen } from '@/components/StatusScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/theme';
import { useOrphanedRecords } from '@/hooks/session/useOrphanedRecords';

/** Offers an export of the records that a deleted account left on this device. */
export function OrphanedRecordsScreen({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { status, exportRecords, lockRecords } = useOrphanedRecords(userId);

  return (
    <StatusScreen
      icon={IconShare2}
      color={colors.warning}
      title={t('account.orphanedRecords.title')}
      message={t('account.orphanedRecords.message')}
    >
      {status === 'empty' && <Notice tone="info" message={t('account.orphanedRecords.empty')} />}
      {status === 'failed' && <Notice tone="error" message={t('csv.export.failed')} />}
      <Button
        label={t('account.settings.exportCsv')}
        isBusy={status === 'exporting'}
        onPress={exportRecords}
      />
      <Button
        variant="secondary"
        label={t('common.actions.done')}
        isDisabled={status === 'exporting'}
        onPress={lockRecords}
      />
    </StatusScreen>
  );
}
