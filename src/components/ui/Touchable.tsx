import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled Pressable with pressed and disabled states. */
export function Touchable({
  label,
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
