import type { Icon } from '@tabler/icons-react-native';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Touchable } from './Touchable';

interface IconToggleProps {
  label: string;
  icon: Icon;
  isOn: boolean;
  onPress: () => void;
}

/** A round switch, which is white while it is on. */
export function IconToggle({ label, icon: ToggleIcon, isOn, onPress }: IconToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={onPress}
      style={[styles.toggle, { backgroundColor: isOn ? colors.selected : colors.chip }]}
    >
      <ToggleIcon size={22} color={isOn ? colors.inverseText : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
