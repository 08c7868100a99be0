import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** The actions at the bottom of a stack screen, clear of the home indicator. */
export function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gap;

  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
});
