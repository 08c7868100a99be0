import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '@/constants/theme';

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
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={colors.selected}
          trackColor={{ false: colors.strongBorder, true: colors.accent }}
          ios_backgroundColor={colors.strongBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
