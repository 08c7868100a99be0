import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import { BetFormScreen } from '@/screens/betForm/BetFormScreen';
import { ChooseRaceScreen } from '@/screens/chooseRace/ChooseRaceScreen';
import { CompleteRacesScreen } from '@/screens/completeRaces/CompleteRacesScreen';
import { DeleteAccountScreen } from '@/screens/deleteAccount/DeleteAccountScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { RaceFormScreen } from '@/screens/raceForm/RaceFormScreen';

import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParams>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ChooseRace" component={ChooseRaceScreen} />
      <Stack.Screen name="RaceForm" component={RaceFormScreen} />
      <Stack.Screen name="BetForm" component={BetFormScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="CompleteRaces" component={CompleteRacesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
