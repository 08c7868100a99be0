import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

export function QuestionHeader({ title, message }: { title: string; message: string }) {
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      <AppText color={colors.secondaryText}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, padding: spacing.xs },
});
