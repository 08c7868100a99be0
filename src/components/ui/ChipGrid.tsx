import { useState } from 'react';
import { type DimensionValue, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/constants/theme';

import { Chip } from './Chip';

interface ChipGridProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  maxColumnCount: number;
  /** A tile has its label on two lines. */
  shape?: 'pill' | 'tile';
}

const CELL_PADDING = 3;
const CHIP_PADDING = 2;
/** Below 100, so that floating-point error cannot wrap a full row. */
const ROW_WIDTH_PERCENTAGE = 99.9;

/**
 * A radio group of equal chips, spread evenly over as few rows as its widest label allows. It
 * measures the labels, because flexbox cannot give the chips of different rows one width.
 */
export function ChipGrid<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  maxColumnCount,
  shape = 'pill',
}: ChipGridProps<Value>) {
  const isTile = shape === 'tile';
  const [gridWidth, setGridWidth] = useState(Infinity);
  const [maxLabelWidth, setMaxLabelWidth] = useState(0);
  const minChipWidth = Math.max(sizes.touchTarget, maxLabelWidth + 2 * CHIP_PADDING);
  const fittingChipCount = Math.max(1, Math.floor(gridWidth / (minChipWidth + 2 * CELL_PADDING)));
  const rowCount = Math.ceil(values.length / Math.min(maxColumnCount, fittingChipCount));
  const columnCount = Math.ceil(values.length / rowCount);
  // With no upper bound on a cell, each label reports its unwrapped width.
  const minWidth: DimensionValue = `${ROW_WIDTH_PERCENTAGE / columnCount}%`;

  function handleLabelLayout(event: LayoutChangeEvent) {
    const { width } = event.nativeEvent.layout;
    setMaxLabelWidth((previousWidth) => Math.max(previousWidth, width));
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
      style={styles.grid}
    >
      {values.map((value) => (
        <View key={value} style={[styles.cell, { minWidth }]}>
          <Chip
            label={isTile ? getLabel(value).replace(' ', '\n') : getLabel(value)}
            accessibilityLabel={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            maxLineCount={2}
            onLabelLayout={handleLabelLayout}
            style={[styles.chip, isTile && styles.tile]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  chip: { flexGrow: 1, minWidth: 0, paddingHorizontal: CHIP_PADDING },
  tile: { borderRadius: radii.tile },
});
