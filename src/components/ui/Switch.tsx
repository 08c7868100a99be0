import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

interface SwitchProps extends PropsWithChildren {
  /** The name that a screen reader speaks in place of children. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A switch that forms one touch target with children, its visible label. */
export function Switch({ label, isOn, onChange, style, children }: SwitchProps) {
  function handlePress() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={handlePress}
      style={[styles.row, style]}
    >
      {children}
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.strongBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.selected },
});
