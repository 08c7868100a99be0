import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { BlurView } from 'expo-blur';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/ui/useTabBarHeight';

import type { TabParams } from './routes';
import { TabButton } from './TabButton';

// Android has no inexpensive blur.
const HAS_BLUR = Platform.OS !== 'android';
const ADD_BUTTON_SIZE = 48;

type TabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'>;

/** Four tabs around the round Add bet button. Screens scroll underneath it. */
export const TabBar = memo(function TabBar({ state, navigation }: TabBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const height = useTabBarHeight();

  function openRoute(routeName: string) {
    playSelectionHaptic();
    navigation.navigate(routeName);
  }

  function openTab(name: keyof TabParams) {
    // useScrollToTop listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    openRoute(name);
  }

  function renderTab(name: keyof TabParams) {
    const isSelected = state.routeNames[state.index] === name;
    return <TabButton name={name} isSelected={isSelected} onPress={() => openTab(name)} />;
  }

  return (
    <View role="tablist" style={[styles.bar, { height, paddingBottom: insets.bottom }]}>
      {HAS_BLUR && <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      {renderTab('Home')}
      {renderTab('Bets')}
      <Touchable
        label={t('common.tabs.newBet')}
        onPress={() => openRoute('ChooseRace')}
        style={styles.addButton}
      >
        <IconPlus size={26} color={colors.inverseText} />
      </Touchable>
      {renderTab('Analysis')}
      {renderTab('Settings')}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  tint: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: HAS_BLUR ? colors.tabBar : colors.tabBarOpaque,
  },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
