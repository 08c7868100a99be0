import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';
import { LanguageProvider } from '@/hooks/app/useLanguage';
import { ServicesContext } from '@/hooks/app/useServices';
import { TodayProvider } from '@/hooks/app/useToday';
import { AuthBoundary } from '@/navigation/AuthBoundary';
import { ErrorBoundary } from '@/screens/error/ErrorBoundary';
import type { AppServices } from '@/services/appServices';

export function App({ services }: { services: AppServices }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LanguageProvider>
              <ErrorBoundary>
                <TodayProvider>
                  <AuthBoundary />
                </TodayProvider>
              </ErrorBoundary>
            </LanguageProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
