import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';

import { Chip } from './Chip';

interface ChipGridProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  columnCount: number;
  shape?: 'pill' | 'tile';
}

const CELL_PADDING = 3;

/** A radio group whose chips have equal widths. */
export function ChipGrid<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  columnCount,
  shape = 'pill',
}: ChipGridProps<Value>) {
  // The basis is rounded down so that pixel rounding cannot wrap a row early; growth fills the rest.
  const cellWidthStyle: ViewStyle = {
    flexBasis: `${Math.floor(99 / columnCount)}%`,
    maxWidth: `${100 / columnCount}%`,
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <View key={value} style={[styles.cell, cellWidthStyle]}>
          <Chip
            label={getLabel(value)}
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
  cell: { flexGrow: 1, padding: CELL_PADDING },
  chip: { flexGrow: 1, minWidth: 0, paddingHorizontal: 2 },
  tile: { minHeight: 48, borderRadius: radii.tile },
});
