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

import { Badge } from './Badge';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.6;
const ROW_HEIGHT = 60;

function SkeletonRow() {
  return (
    <View style={styles.row}>
      <Badge color={colors.text} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.titleLine]} />
        <View style={[styles.line, styles.captionLine]} />
      </View>
    </View>
  );
}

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
          {Array.from({ length: Math.max(1, Math.floor(height / ROW_HEIGHT)) }, (_, rowIndex) => (
            <SkeletonRow key={rowIndex} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap },
  card: { justifyContent: 'space-around', paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  lines: { flex: 1, gap: spacing.sm },
  line: { borderRadius: radii.pill, backgroundColor: colors.secondaryButton },
  titleLine: { width: '64%', height: 14 },
  captionLine: { width: '40%', height: 10 },
});
