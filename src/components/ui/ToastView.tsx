import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, colors, spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/ui/useTabBarHeight';
import type { Toast } from '@/hooks/ui/useToast';

import { Notice } from './Notice';

const DURATIONS_MS = { success: 3000, info: 3000, error: 8000 };

/**
 * A toast with no action times out, and lets touches through to the screen. One with an action
 * stays until it is closed, because no timeout is long enough for every screen reader user.
 */
export function ToastView({ message, tone, action, onClose }: Toast & { onClose: () => void }) {
  const bottom = useTabBarHeight() + spacing.card;
  const closeToast = useEffectEvent(onClose);

  useEffect(() => {
    if (action) {
      return;
    }
    const timer = setTimeout(() => closeToast(), DURATIONS_MS[tone]);
    return () => clearTimeout(timer);
  }, [action, tone]);

  function runAction() {
    onClose();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      style={[styles.container, { bottom }, !action && styles.passThrough]}
    >
      <Notice
        message={message}
        tone={tone}
        action={action && { label: action.label, onPress: runAction }}
        onClose={action && onClose}
        style={styles.toast}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  passThrough: { pointerEvents: 'none' },
  toast: {
    paddingVertical: spacing.xs,
    borderColor: colors.strongBorder,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
});
