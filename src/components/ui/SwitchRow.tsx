import { View } from 'react-native';

import { AppText } from './AppText';
import { rowStyles } from './rowStyles';
import { Switch } from './Switch';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A Switch that fills a row of a ListCard. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  return (
    <Switch label={`${title}, ${subtitle}`} isOn={isOn} onChange={onChange} style={rowStyles.row}>
      <View style={rowStyles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
    </Switch>
  );
}
