import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While isEnabled, Android's back button calls onPress in place of its default action. */
export function useBackHandler(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** useBackHandler for a screen of a navigator, enabled while that screen is focused. */
export function useBackButton(onPress: () => void): void {
  useBackHandler(onPress, useIsFocused());
}
