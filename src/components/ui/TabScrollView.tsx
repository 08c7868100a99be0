import { useScrollToTop } from '@react-navigation/native';
import { type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/ui/useTabBarHeight';

interface TabScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/** The body of a tab screen. It scrolls under the tab bar and ends clear of it. */
export function TabScrollView({ ref, ...scrollViewProps }: TabScrollViewProps) {
  const paddingBottom = useTabBarHeight() + spacing.screen;
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? ownRef;
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
