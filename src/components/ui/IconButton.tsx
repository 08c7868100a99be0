import type { Icon } from '@tabler/icons-react-native';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: Icon;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  variant = 'filled',
  ...touchableProps
}: IconButtonProps) {
  const isFilled = variant === 'filled';

  return (
    <Touchable style={[styles.button, isFilled && styles.filled]} {...touchableProps}>
      <ButtonIcon size={22} color={isFilled ? colors.text : colors.secondaryText} />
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
  filled: { backgroundColor: colors.chip },
});
