import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HeatmapMetric } from '@/components/charts/heatmapMetrics';
import { Chip } from '@/components/ui/Chip';
import { colors, radii, spacing } from '@/constants/theme';

interface MetricToggleProps {
  selectedMetric: HeatmapMetric;
  onSelect: (metric: HeatmapMetric) => void;
}

const METRICS: HeatmapMetric[] = ['returnRate', 'hitRate'];

export function MetricToggle({ selectedMetric, onSelect }: MetricToggleProps) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('analysis.heatmap.metric')} style={styles.track}>
      {METRICS.map((metric) => (
        <Chip
          key={metric}
          label={t(`common.figures.${metric}`)}
          isSelected={metric === selectedMetric}
          onPress={() => onSelect(metric)}
          style={[styles.segment, metric !== selectedMetric && styles.unselectedSegment]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.chip },
  segment: { flex: 1, paddingHorizontal: spacing.xs },
  unselectedSegment: { backgroundColor: 'transparent' },
});
