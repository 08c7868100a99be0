import type { Icon } from '@tabler/icons-react-native';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  filled: { backgroundColor: colors.chip, iconColor: colors.text },
  plain: { backgroundColor: 'transparent', iconColor: colors.secondaryText },
  selected: { backgroundColor: colors.selected, iconColor: colors.inverseText },
};

interface IconButtonProps {
  label: string;
  icon: Icon;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  /** When defined, the button is a switch, which is white while it is on. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  variant = 'filled',
  isOn,
  ...touchableProps
}: IconButtonProps) {
  const { backgroundColor, iconColor } = VARIANT_COLORS[isOn ? 'selected' : variant];

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      style={[styles.button, { backgroundColor }]}
      {...touchableProps}
    >
      <ButtonIcon size={22} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
