import IconCheck from '@tabler/icons-react-native/IconCheck';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

export interface OptionListProps<Value> {
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A vertical radio group, for use in a Sheet. */
export function OptionList<Value>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionListProps<Value>) {
  function selectValue(value: Value) {
    playSelectionHaptic();
    onSelect(value);
  }

  return (
    <View role="radiogroup" style={styles.list}>
      {values.map((value) => {
        const label = getLabel(value);
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => selectValue(value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AppText variant={isSelected ? 'heading' : 'largeBody'} style={styles.label}>
              {label}
            </AppText>
            {isSelected && <IconCheck size={20} color={colors.accent} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gap },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.chip },
  label: { flex: 1 },
});
