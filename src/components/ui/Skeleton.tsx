import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants/theme';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.6;

/** A pulsing placeholder with one card for each of cardHeights. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={[styles.line, styles.captionLine]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap },
  card: { gap: spacing.sm },
  line: { borderRadius: radii.pill, backgroundColor: colors.secondaryButton },
  titleLine: { width: '52%', height: 14 },
  captionLine: { width: '32%', height: 10 },
});
