import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { colors } from '@/constants/theme';
import type { Database } from '@/database/database';
import { DatabaseProvider } from '@/hooks/useDatabase';
import { EntryDateProvider } from '@/hooks/useEntryDate';
import { PeriodProvider } from '@/hooks/usePeriod';
import { useServices } from '@/hooks/useServices';

import { RootNavigator } from './RootNavigator';
import type { RootStackParams } from './routes';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** Everything that can hold one account's data, toasts included, so that locking unmounts it all. */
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
      </PeriodProvider>
    </DatabaseProvider>
  );
}
