import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/ui/useTabBarHeight';

/** The body of a tab screen. It scrolls under the tab bar and ends clear of it. */
export function TabScrollView({ children }: PropsWithChildren) {
  const paddingBottom = useTabBarHeight() + spacing.screen;
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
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
