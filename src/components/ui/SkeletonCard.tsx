import { type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Badge } from './Badge';
import { Card } from './Card';

const ROW_HEIGHT = 60;
const FIGURE_COUNT = 3;

export interface SkeletonCardProps {
  shape: 'text' | 'figures' | 'rows' | 'chart';
  height: number;
}

function TextLines({ widths }: { widths: [DimensionValue, DimensionValue] }) {
  return (
    <View style={styles.lines}>
      <View style={[styles.line, { width: widths[0] }]} />
      <View style={[styles.line, { width: widths[1] }]} />
    </View>
  );
}

function CardContent({ shape, height }: SkeletonCardProps) {
  switch (shape) {
    case 'text':
      return (
        <View style={styles.row}>
          <TextLines widths={['80%', '50%']} />
        </View>
      );
    case 'figures':
      return (
        <View style={styles.row}>
          {Array.from({ length: FIGURE_COUNT }, (_, index) => (
            <TextLines key={index} widths={['50%', '85%']} />
          ))}
        </View>
      );
    case 'rows':
      return Array.from({ length: Math.floor(height / ROW_HEIGHT) }, (_, index) => (
        <View key={index} style={styles.row}>
          <Badge color={colors.text} />
          <TextLines widths={['64%', '40%']} />
        </View>
      ));
    case 'chart':
      return (
        <View style={styles.chart}>
          <View style={styles.row}>
            <TextLines widths={['30%', '50%']} />
          </View>
          <View style={styles.plot} />
        </View>
      );
  }
}

/** A card with the outline of the content that will replace it. */
export function SkeletonCard({ shape, height }: SkeletonCardProps) {
  return (
    <Card style={[styles.card, { height }]}>
      <CardContent shape={shape} height={height} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-around', paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.secondaryButton },
  chart: { flex: 1, gap: spacing.card, paddingVertical: spacing.card },
  plot: { flex: 1, borderRadius: radii.tile, backgroundColor: colors.chip },
});
