import { type PropsWithChildren, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, colors, spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { type Toast, ToastContext } from '@/hooks/useToast';

import { Notice } from './Notice';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

function getDurationMs({ tone, action }: Toast): number {
  return action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

/** Shows one toast at a time, above the tab bar. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<(Toast & { sequenceNumber: number }) | null>(null);
  const bottom = useTabBarHeight() + spacing.card;

  const showToast = useCallback((nextToast: Toast) => {
    setToast((previous) => ({ ...nextToast, sequenceNumber: (previous?.sequenceNumber ?? 0) + 1 }));
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          key={toast.sequenceNumber}
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          style={[styles.container, { bottom }]}
        >
          <Notice
            message={toast.message}
            tone={toast.tone}
            action={toast.action && { label: toast.action.label, onPress: handleAction }}
            style={styles.toast}
          />
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    paddingVertical: spacing.xs,
    borderColor: colors.strongBorder,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
});
