import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type RefObject, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { TabScrollView } from '@/components/ui/TabScrollView';
import { spacing, TOAST_AREA_HEIGHT } from '@/constants/theme';
import { useBetListState } from '@/hooks/bets/useBetListState';
import { useTabBarHeight } from '@/hooks/ui/useTabBarHeight';

interface HomeScrollViewProps extends PropsWithChildren {
  /** The row of the bet that was just saved, when it is among children. */
  savedRowRef: RefObject<View | null>;
}

/** The body of Home. After an edit, it scrolls the saved row clear of the toast. */
export function HomeScrollView({ savedRowRef, children }: HomeScrollViewProps) {
  const { savedBetId } = useBetListState();
  const isFocused = useIsFocused();
  const coveredHeight = useTabBarHeight() + TOAST_AREA_HEIGHT;
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    if (isFocused && savedBetId !== undefined && contentRef.current) {
      savedRowRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
        const minOffset = y + height + coveredHeight - viewportHeight;
        if (minOffset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
        }
      });
    }
  }, [coveredHeight, isFocused, savedBetId, savedRowRef, viewportHeight]);

  return (
    <TabScrollView
      ref={scrollViewRef}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingBottom: TOAST_AREA_HEIGHT - spacing.screen },
});
