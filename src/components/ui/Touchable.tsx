import { useId } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/constants/theme';

import { acceptPress, recordTouchStart } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a labelled Pressable with pressed and disabled states. It ignores the
 * second tap of a double tap that began on another control.
 */
export function Touchable({
  label,
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const instanceId = useId();

  function handlePress() {
    // React can reuse this instance for the next step's button, which then has another label.
    if (acceptPress(`${instanceId} ${label}`)) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onStartShouldSetResponderCapture={recordTouchStart}
      onPress={handlePress}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
