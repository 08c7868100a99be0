import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Switch } from '@/components/ui/Switch';
import { colors } from '@/constants/theme';

interface PendingSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PendingSwitch({ isOn, onChange }: PendingSwitchProps) {
  const { t } = useTranslation();
  const label = t('betForm.pending');

  return (
    <Switch label={label} isOn={isOn} onChange={onChange}>
      <AppText color={isOn ? colors.text : colors.secondaryText} align="right" style={styles.label}>
        {label}
      </AppText>
    </Switch>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
