import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors, spacing } from '@/constants/theme';
import type { Ceremony } from '@/services/session/signIn';

interface ExistingRecordsSheetProps {
  isOpen: boolean;
  onSelect: (ceremony: Ceremony) => void;
  onClose: () => void;
}

/** Explains that a new account will not show the records that are already on this device. */
export function ExistingRecordsSheet({ isOpen, onSelect, onClose }: ExistingRecordsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('account.existingRecords.title')} onClose={onClose}>
      <AppText color={colors.secondaryText} style={styles.message}>
        {t('account.existingRecords.message')}
      </AppText>
      <Button
        icon={IconFingerprint}
        label={t('account.existingRecords.login')}
        onPress={() => onSelect('login')}
      />
      <Button
        variant="secondary"
        label={t('account.existingRecords.registration')}
        onPress={() => onSelect('registration')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
