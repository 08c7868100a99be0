import { useEffect, useRef } from 'react';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SceneRendererProps } from 'react-native-tab-view';

import { AppText } from '@/components/ui/AppText';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing, typography } from '@/constants/theme';

interface ViewTabBarProps {
  tabs: readonly { key: string; title: string }[];
  selectedIndex: number;
  position: SceneRendererProps['position'];
  onSelect: (key: string) => void;
}

/** Five titles at the regular size need a window of this width. */
const MIN_REGULAR_WINDOW_WIDTH = 375;

/** Underlined tabs spread over the width. They scroll only when large text makes them wider. */
export function ViewTabBar({ tabs, selectedIndex, position, onSelect }: ViewTabBarProps) {
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const scrollViewRef = useRef<ScrollView>(null);
  const isSelectionNearEnd = selectedIndex > tabs.length / 2;

  useEffect(() => {
    if (isSelectionNearEnd) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    } else {
      scrollViewRef.current?.scrollTo({ x: 0, animated: false });
    }
  }, [isSelectionNearEnd]);

  function selectTab(key: string) {
    playSelectionHaptic();
    onSelect(key);
  }

  function getUnderlineOpacity(index: number) {
    return position.interpolate({
      inputRange: [index - 1, index, index + 1],
      outputRange: [0, 1, 0],
      extrapolate: 'clamp',
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={[styles.bar, isCompact && styles.compactBar]}>
        {tabs.map(({ key, title }, index) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={index === selectedIndex}
            label={title}
            onPress={() => selectTab(key)}
            style={styles.tab}
          >
            <AppText
              variant="label"
              color={index === selectedIndex ? colors.text : colors.secondaryText}
              align="center"
              style={isCompact && styles.compactTitle}
            >
              {title}
            </AppText>
            <Animated.View style={[styles.underline, { opacity: getUnderlineOpacity(index) }]} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { flexGrow: 1 },
  bar: {
    flexGrow: 1,
    gap: spacing.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: spacing.screen,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  compactBar: { marginHorizontal: spacing.gap },
  tab: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
  },
  compactTitle: { fontSize: typography.caption.fontSize },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    backgroundColor: colors.accent,
  },
});
