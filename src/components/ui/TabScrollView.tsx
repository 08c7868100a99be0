import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';

/** The body of a tab screen. It scrolls under the tab bar and ends clear of it. */
export function TabScrollView({ children }: PropsWithChildren) {
  const paddingBottom = useTabBarHeight() + spacing.screen;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
