import IconDeviceMobileShare from '@tabler/icons-react-native/IconDeviceMobileShare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InfoCard } from '@/components/InfoCard';
import { Button } from '@/components/ui/Button';
import { colors, spacing } from '@/constants/theme';
import { useBackupReminder } from '@/hooks/export/useBackupReminder';
import { useCsvExport } from '@/hooks/export/useCsvExport';

/** Offers an export when the changes since the last one are many or old. */
export function BackupReminder() {
  const { t } = useTranslation();
  const { isVisible, dismissReminder } = useBackupReminder();
  const { exportCsv, isExporting } = useCsvExport();

  if (!isVisible) {
    return null;
  }

  return (
    <InfoCard
      icon={IconDeviceMobileShare}
      color={colors.info}
      title={t('home.backup.title')}
      text={t('home.backup.message')}
    >
      <View style={styles.actions}>
        <Button
          size="compact"
          variant="secondary"
          label={t('home.backup.dismiss')}
          onPress={dismissReminder}
          style={styles.button}
        />
        <Button
          size="compact"
          variant="light"
          label={t('home.backup.export')}
          isBusy={isExporting}
          onPress={exportCsv}
          style={styles.button}
        />
      </View>
    </InfoCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1 },
});
