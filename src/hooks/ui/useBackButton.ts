import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the calling screen is focused, Android's back button calls onPress and does not navigate. */
export function useBackButton(onPress: () => void): void {
  const isEnabled = useIsFocused() && Platform.OS === 'android';
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
