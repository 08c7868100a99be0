import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '@/constants/theme';

import { SkeletonCard, type SkeletonCardProps } from './SkeletonCard';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.6;

/** A pulsing placeholder for content that is loading. */
export function Skeleton({ cards }: { cards: readonly SkeletonCardProps[] }) {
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
      {cards.map((card, index) => (
        <SkeletonCard key={index} {...card} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap },
});
