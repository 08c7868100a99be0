import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconLayoutList from '@tabler/icons-react-native/IconLayoutList';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconWallet from '@tabler/icons-react-native/IconWallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

import type { TabParams } from './routes';

const TAB_ICONS = {
  Home: IconWallet,
  Bets: IconLayoutList,
  Analysis: IconChartLine,
  Settings: IconSettings,
};
// The bar's height is fixed, so its labels grow less than other text.
const MAX_LABEL_SCALE = 1.2;

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const TabIcon = TAB_ICONS[name];

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={label}
      onPress={onPress}
      style={styles.tab}
    >
      <TabIcon
        size={24}
        strokeWidth={1.75}
        color={isSelected ? colors.accent : colors.secondaryText}
      />
      <AppText
        variant="tabLabel"
        color={isSelected ? colors.text : colors.secondaryText}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 3 },
});
