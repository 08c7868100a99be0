import type { Icon } from '@tabler/icons-react-native';
import { type StyleProp, StyleSheet, type TextProps, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a radio button. Otherwise it is a plain button. */
  isSelected?: boolean;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  leadingIcon?: Icon;
  trailingIcon?: Icon;
  maxLineCount?: number;
  onLabelLayout?: TextProps['onLayout'];
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  accessibilityLabel = label,
  leadingIcon: LeadingIcon,
  trailingIcon: TrailingIcon,
  maxLineCount = 1,
  onLabelLayout,
  style,
}: ChipProps) {
  const color = isSelected ? colors.inverseText : colors.text;

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={accessibilityLabel}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {LeadingIcon && (
        <View>
          <LeadingIcon size={16} color={color} />
        </View>
      )}
      <AppText
        variant="control"
        color={color}
        align="center"
        numberOfLines={maxLineCount}
        onLayout={onLabelLayout}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && (
        <View>
          <TrailingIcon size={16} color={color} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
});
