import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { formatRate } from '@/domain/numberFormat';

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

export function HeatmapTile({ label, rate, color, isSelected, onPress }: HeatmapTileProps) {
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
      <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.rate}>
        {rate !== null && rate > MAX_TILE_RATE ? `${MAX_TILE_RATE}%+` : formatRate(rate)}
      </AppText>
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
  rate: { fontSize: 13 },
});
