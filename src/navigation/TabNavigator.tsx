import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useHideToast } from '@/hooks/ui/useToast';
import { AnalysisScreen } from '@/screens/analysis/AnalysisScreen';
import { BetsScreen } from '@/screens/bets/BetsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const hideToast = useHideToast();

  return (
    <Tab.Navigator
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
      screenOptions={{ headerShown: false }}
      // A deletion's Undo closes with its tab: after an import it could restore a duplicate.
      screenListeners={{ blur: hideToast }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Bets" component={BetsScreen} />
      <Tab.Screen name="Analysis" component={AnalysisScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
