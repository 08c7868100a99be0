import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { AppText } from './AppText';

export function FieldError({ fieldLabel, message }: { fieldLabel: string; message: string }) {
  useAnnouncement(`${fieldLabel}: ${message}`);

  return (
    <View style={styles.row}>
      <IconAlertCircle size={16} color={colors.errorText} />
      <AppText role="alert" variant="label" color={colors.errorText} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
