import { useNavigation } from '@react-navigation/native';

import type { BetScope, TabScreenProps } from '@/navigation/routes';

/** Returns a function that opens the Bets list, filtered to scope within the shared period. */
export function useShowBets(): (scope: BetScope) => void {
  const navigation = useNavigation<TabScreenProps<'Analysis'>['navigation']>();
  return (scope) => navigation.navigate('DrillDown', scope);
}
