import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/Wordmark';
import { colors, spacing } from '@/constants/theme';

/** Shown under the native splash screen, and after a sign-in while the database opens. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.content}>
        <Wordmark fontSize={32} />
        <ActivityIndicator aria-label={t('account.opening')} color={colors.secondaryText} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
