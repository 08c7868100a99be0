import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import type { HeatmapCell } from '@/domain/analysis/heatmap';
import { formatRate } from '@/domain/numberFormat';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

import { ChartLabel } from './ChartLabel';
import { getHeatmapColor, HEATMAP_METRICS, type HeatmapMetric } from './heatmapMetrics';
import { ProfitMark } from './ProfitMark';

interface HeatmapTileProps {
  cell: HeatmapCell;
  metric: HeatmapMetric;
  isSelected: boolean;
  onPress: () => void;
}

/** A longer number does not fit in a tile. The header shows it in full. */
const MAX_TILE_RATE = 999;
/** The largest sizes at which `999.0%` fits a tile. */
const RATE_FONT_SIZES = { narrow: 12, regular: 14 };
const BET_COUNT_FONT_SIZE = 10;
const CENTER_Y = sizes.touchTarget / 2;
const RATE_Y = CENTER_Y - 6;
const BET_COUNT_Y = CENTER_Y + 9;

/** One cell of the heatmap. A cell with no bets cannot be selected. */
export function HeatmapTile({ cell, metric, isSelected, onPress }: HeatmapTileProps) {
  const { t } = useTranslation();
  const { getCellLabel } = useAnalysisLabels();
  const rateFontSize = RATE_FONT_SIZES[useIsNarrowWindow() ? 'narrow' : 'regular'];
  const rate = HEATMAP_METRICS[metric].calculateRate(cell);
  const hasBets = rate !== null;
  const isProfitable = calculateProfit(cell) > 0;
  const color = getHeatmapColor(rate, metric);
  const rateText = hasBets && rate > MAX_TILE_RATE ? `${MAX_TILE_RATE}%+` : formatRate(rate);
  const betCountText = t('common.betCount', { count: cell.betCount });
  const valueText = hasBets ? `${formatRate(rate)}, ${betCountText}` : t('analysis.heatmap.noBets');
  const labelParts = [getCellLabel(cell), valueText];
  if (isProfitable) {
    labelParts.push(t('analysis.heatmap.profitable'));
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={labelParts.join(', ')}
      isDisabled={!hasBets}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: color, borderColor: isSelected ? colors.selected : color },
      ]}
    >
      <Svg width="100%" height={sizes.touchTarget}>
        <ChartLabel
          x="50%"
          y={hasBets ? RATE_Y : CENTER_Y}
          text={rateText}
          fontSize={rateFontSize}
          isEmphasized
        />
        {hasBets && (
          <ChartLabel
            x="50%"
            y={BET_COUNT_Y}
            text={betCountText}
            fontSize={BET_COUNT_FONT_SIZE}
            color={colors.text}
          />
        )}
      </Svg>
      {isProfitable && <ProfitMark isOnCorner />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderWidth: 2,
    borderRadius: 10,
    // Grey already marks a disabled tile, and must match the legend.
    opacity: 1,
  },
});
