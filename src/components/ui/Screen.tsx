import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients } from '@/constants/theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

interface ScreenProps extends PropsWithChildren {
  gradient?: keyof typeof gradients;
}

/** The gradient behind a screen, padded for the status bar. Content handles the bottom inset. */
export function Screen({ gradient = 'screen', children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <LinearGradient
      {...gradients[gradient]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
