import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { Chip } from './Chip';

interface ChipGridProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  columnCount: number;
  /** A tile has its label on two lines. */
  shape?: 'pill' | 'tile';
}

const CELL_PADDING = 3;
/** Below 100, so that floating-point error cannot wrap a full row. */
const ROW_WIDTH_PERCENTAGE = 99.9;

/** A radio group of equal chips. A chip whose label needs more room widens, and its row wraps. */
export function ChipGrid<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  columnCount,
  shape = 'pill',
}: ChipGridProps<Value>) {
  const isTile = shape === 'tile';
  const minWidth: DimensionValue = `${ROW_WIDTH_PERCENTAGE / columnCount}%`;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <View key={value} style={[styles.cell, isTile && styles.tileCell, { minWidth }]}>
          <Chip
            label={isTile ? getLabel(value).replace(' ', '\n') : getLabel(value)}
            accessibilityLabel={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            maxLineCount={2}
            style={[styles.chip, shape === 'tile' && styles.tile]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tileCell: { flexGrow: 1 },
  chip: { flexGrow: 1, minWidth: 0, paddingHorizontal: spacing.xs },
  tile: { minHeight: 48, borderRadius: radii.tile },
});
