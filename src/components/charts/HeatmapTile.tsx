import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { formatRate } from '@/domain/numberFormat';

import { ChartLabel } from './ChartLabel';

interface HeatmapTileProps {
  label: string;
  /** Null for a cell with no bets, which cannot be selected. */
  rate: number | null;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A longer number does not fit in a tile. The header shows it in full. */
const MAX_TILE_RATE = 999;
/** The largest size at which `999.0%` fits a tile on a 320 pt screen. */
const RATE_FONT_SIZE = 12.5;

export function HeatmapTile({ label, rate, color, isSelected, onPress }: HeatmapTileProps) {
  const text = rate !== null && rate > MAX_TILE_RATE ? `${MAX_TILE_RATE}%+` : formatRate(rate);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      isDisabled={rate === null}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: color, borderColor: isSelected ? colors.selected : color },
      ]}
    >
      <Svg width="100%" height={sizes.touchTarget}>
        <ChartLabel
          x="50%"
          y={sizes.touchTarget / 2}
          text={text}
          fontSize={RATE_FONT_SIZE}
          isEmphasized
        />
      </Svg>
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
