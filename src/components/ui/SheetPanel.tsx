import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, colors, radii, spacing } from '@/constants/theme';
import { useIsVeryNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import { AppText } from './AppText';

const SLIDE_DISTANCE = 240;
const DISMISS_DISTANCE = 80;
const TIMING_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer: ReactNode;
}

/** The surface of a Sheet. It slides in on mount, and closes when its header is dragged down. */
export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.card;
  const isVeryNarrow = useIsVeryNarrowWindow();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, TIMING_CONFIG));
  }, [offsetY]);

  // The keyboard would cover the sheet. After a swipe-back that a sheet interrupts, the stack
  // navigator focuses the previous input again.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardWillShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      } else {
        offsetY.set(withTiming(0, TIMING_CONFIG));
      }
    });

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.handle} />
          <AppText role="heading" variant={isVeryNarrow ? 'heading' : 'subtitle'}>
            {title}
          </AppText>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    gap: spacing.card,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
});
