import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { formatTickRate } from '@/domain/charts/rateAxis';

import { HEATMAP_COLORS, HEATMAP_METRICS, type HeatmapMetric } from './heatmapMetrics';
import { ColorSample, LegendItem } from './LegendItem';
import { ProfitMark } from './ProfitMark';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };

/** The middle of the return-rate scale is break-even. */
export function HeatmapLegend({ metric }: { metric: HeatmapMetric }) {
  const { t } = useTranslation();
  const { maxRate } = HEATMAP_METRICS[metric];

  return (
    <View aria-hidden style={styles.legend}>
      <LinearGradient
        colors={HEATMAP_COLORS}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={styles.scale}
      >
        <View style={styles.middleTick} />
      </LinearGradient>
      <View style={styles.rates}>
        <AppText variant="caption" style={styles.endRate}>
          {formatTickRate(0)}
        </AppText>
        <AppText variant="caption">
          {metric === 'returnRate' ? t('analysis.heatmap.breakEven') : formatTickRate(maxRate / 2)}
        </AppText>
        <AppText variant="caption" align="right" style={styles.endRate}>
          {formatTickRate(maxRate)}
        </AppText>
      </View>
      <View style={styles.marks}>
        <LegendItem label={t('analysis.heatmap.profitable')}>
          <ProfitMark />
        </LegendItem>
        <LegendItem label={t('analysis.heatmap.noBets')}>
          <ColorSample color={colors.heatmapEmpty} />
        </LegendItem>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 2 },
  scale: { height: spacing.sm, alignItems: 'center', borderRadius: radii.pill },
  middleTick: { flex: 1, width: 2, backgroundColor: colors.text },
  rates: { flexDirection: 'row' },
  endRate: { flex: 1 },
  marks: { flexDirection: 'row', justifyContent: 'center', gap: spacing.card },
});
