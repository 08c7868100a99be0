import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/theme';

/** Returns the height that the tab bar covers, including the bottom safe-area inset. */
export function useTabBarHeight(): number {
  return sizes.tabBar + useSafeAreaInsets().bottom;
}
