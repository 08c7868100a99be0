import { useEffect, useRef, useState } from 'react';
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
  /** The least distance between two tabs. */
  gap?: number;
}

/** Five titles at the regular size need a window of this width. */
const MIN_REGULAR_WINDOW_WIDTH = 375;

/** Underlined tabs spread over the width. Tabs that do not fit scroll to centre the selected one. */
export function ViewTabBar({
  tabs,
  selectedIndex,
  position,
  onSelect,
  gap = spacing.xs,
}: ViewTabBarProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // With large text, a small gap looks like the space inside a title.
  const columnGap = fontScale > 1 ? Math.max(gap, spacing.sm) : gap;
  const isCompact = windowWidth < MIN_REGULAR_WINDOW_WIDTH;
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedCenterX = (contentWidth * (selectedIndex + 0.5)) / tabs.length;
  const scrollX = Math.max(
    0,
    Math.min(selectedCenterX - windowWidth / 2, contentWidth - windowWidth),
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollX, animated: false });
  }, [scrollX]);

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
      onContentSizeChange={setContentWidth}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={[styles.bar, { columnGap }, isCompact && styles.compactBar]}>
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
