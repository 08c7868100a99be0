import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { Chip } from './Chip';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A radio group on one track. A segment whose label does not fit moves to a second row. */
export function SegmentedControl<Value>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => (
        <Chip
          key={getLabel(value)}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          maxLineCount={2}
          style={[styles.segment, value !== selectedValue && styles.unselectedSegment]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.chip,
  },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs },
  unselectedSegment: { backgroundColor: 'transparent' },
});
