import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';

import { HEATMAP_COLORS, HEATMAP_METRICS, type HeatmapMetric } from './heatmapMetrics';
import { LegendItem } from './LegendItem';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };

export function HeatmapLegend({ metric }: { metric: HeatmapMetric }) {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption">0%</AppText>
      <LinearGradient
        colors={HEATMAP_COLORS}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={styles.scale}
      />
      <AppText
        variant="caption"
        style={styles.maxRate}
      >{`${HEATMAP_METRICS[metric].maxRate}%`}</AppText>
      <LegendItem color={colors.heatmapEmpty} label={t('analysis.heatmap.noBets')} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scale: { flex: 1, height: spacing.sm, borderRadius: radii.pill },
  maxRate: { marginRight: spacing.sm },
});
