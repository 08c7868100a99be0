import { createStackNavigator, type StackCardInterpolationProps } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useHideToast } from '@/hooks/ui/useToast';
import { AboutImportingScreen } from '@/screens/aboutImporting/AboutImportingScreen';
import { BetFormScreen } from '@/screens/betForm/BetFormScreen';
import { DrillDownScreen } from '@/screens/bets/DrillDownScreen';
import { BreakdownScreen } from '@/screens/breakdown/BreakdownScreen';
import { BudgetScreen } from '@/screens/budget/BudgetScreen';
import { ChooseRaceScreen } from '@/screens/chooseRace/ChooseRaceScreen';
import { CompleteRacesScreen } from '@/screens/completeRaces/CompleteRacesScreen';
import { DeleteAccountScreen } from '@/screens/deleteAccount/DeleteAccountScreen';
import { HorsesScreen } from '@/screens/horses/HorsesScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { RaceFormScreen } from '@/screens/raceForm/RaceFormScreen';
import { ResultsScreen } from '@/screens/results/ResultsScreen';

import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParams>();

/** Unlike `animation: 'none'`, a cross-fade keeps the swipe-back gesture of iOS. */
function getCrossFadeStyle({ current }: StackCardInterpolationProps) {
  return { cardStyle: { opacity: current.progress } };
}

export function RootNavigator() {
  const cardStyleInterpolator = useReducedMotion() ? getCrossFadeStyle : undefined;
  const hideToast = useHideToast();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: styles.card, cardStyleInterpolator }}
      // A toast must not cover the screen that opens above its own.
      screenListeners={{ blur: hideToast }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ChooseRace" component={ChooseRaceScreen} />
      <Stack.Screen name="RaceForm" component={RaceFormScreen} />
      <Stack.Screen name="BetForm" component={BetFormScreen} />
      <Stack.Screen name="DrillDown" component={DrillDownScreen} />
      <Stack.Screen name="Horses" component={HorsesScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="AboutImporting" component={AboutImportingScreen} />
      <Stack.Screen name="Breakdown" component={BreakdownScreen} />
      <Stack.Screen name="CompleteRaces" component={CompleteRacesScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Budget" component={BudgetScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
