import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { rowStyles } from './rowStyles';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a ListCard that is one switch: all of it is the touch target. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  function toggleSwitch() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={`${title}, ${subtitle}`}
      onPress={toggleSwitch}
      style={rowStyles.row}
    >
      <View style={rowStyles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.strongBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.selected },
});
