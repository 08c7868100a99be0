import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

interface LabelledSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch that forms one touch target with its label. */
export function LabelledSwitch({ label, isOn, onChange }: LabelledSwitchProps) {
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
      style={styles.row}
    >
      <AppText color={isOn ? colors.text : colors.secondaryText} align="right" style={styles.label}>
        {label}
      </AppText>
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
  label: { flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.strongBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.selected },
});
