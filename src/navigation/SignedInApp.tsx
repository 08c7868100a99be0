import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { colors } from '@/constants/theme';
import type { Database } from '@/database/database';
import { useServices } from '@/hooks/app/useServices';
import { BetListProvider } from '@/hooks/bets/useBetListState';
import { EntryDateProvider } from '@/hooks/bets/useEntryDate';
import { PeriodProvider } from '@/hooks/bets/usePeriod';
import { SharedFilterProvider } from '@/hooks/bets/useSharedFilter';
import { DatabaseProvider } from '@/hooks/database/useDatabase';

import { RootNavigator } from './RootNavigator';
import type { RootStackParams } from './routes';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** The providers and screens that hold one account's data. Ending the session unmounts them. */
export function SignedInApp({ database }: { database: Database }) {
  const { crashReporter } = useServices();
  const navigationRef = useNavigationContainerRef<RootStackParams>();

  function recordCurrentScreen() {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporter.recordScreen(route.name);
    }
  }

  return (
    <DatabaseProvider database={database}>
      <PeriodProvider>
        <SharedFilterProvider>
          <BetListProvider>
            <EntryDateProvider>
              <ToastProvider>
                <NavigationContainer
                  ref={navigationRef}
                  theme={NAVIGATION_THEME}
                  onReady={recordCurrentScreen}
                  onStateChange={recordCurrentScreen}
                >
                  <RootNavigator />
                </NavigationContainer>
              </ToastProvider>
            </EntryDateProvider>
          </BetListProvider>
        </SharedFilterProvider>
      </PeriodProvider>
    </DatabaseProvider>
  );
}
