import { interpolateColor } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { calculateHitRate, calculateReturnRate } from '@/domain/totals';

export const HEATMAP_METRICS = {
  returnRate: { calculateRate: calculateReturnRate, maxRate: 200 },
  hitRate: { calculateRate: calculateHitRate, maxRate: 100 },
};

export type HeatmapMetric = keyof typeof HEATMAP_METRICS;

export const HEATMAP_COLORS = [colors.heatmapMin, colors.heatmapMid, colors.heatmapMax] as const;

/** Returns the colour of rate on the linear scale of metric, or grey when there is no rate. */
export function getHeatmapColor(rate: number | null, metric: HeatmapMetric): string {
  const { maxRate } = HEATMAP_METRICS[metric];
  return rate === null
    ? colors.heatmapEmpty
    : interpolateColor(Math.min(rate, maxRate), [0, maxRate / 2, maxRate], HEATMAP_COLORS, 'RGB', {
        gamma: 1,
      });
}
