import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

// This must run before the first render, which would otherwise hide the splash screen.
void SplashScreen.preventAutoHideAsync();

/** Hides the native splash screen once isScreenReady is true. */
export function useSplashScreen({ isScreenReady }: { isScreenReady: boolean }): void {
  useEffect(() => {
    if (isScreenReady) {
      SplashScreen.hide();
    }
  }, [isScreenReady]);
}
