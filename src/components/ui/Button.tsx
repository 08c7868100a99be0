import type { Icon } from '@tabler/icons-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ICON_SIZE = 20;

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.accent, textColor: colors.inverseText },
  secondary: { backgroundColor: colors.secondaryButton, textColor: colors.text },
  light: { backgroundColor: colors.selected, textColor: colors.inverseText },
  dark: { backgroundColor: colors.darkButton, textColor: colors.text },
  danger: { backgroundColor: colors.loss, textColor: colors.inverseText },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: Icon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: ButtonIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { backgroundColor, textColor } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor }, isBusy && styles.busy, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={textColor} />}
      {!isBusy && ButtonIcon && (
        <View>
          <ButtonIcon size={ICON_SIZE} color={textColor} />
        </View>
      )}
      <AppText
        variant={size === 'regular' ? 'heading' : 'label'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.card, columnGap: spacing.sm },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gap, columnGap: 6 },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
