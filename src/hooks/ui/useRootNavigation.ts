import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '@/navigation/routes';

/** Returns the navigation object, typed for the routes of the root stack. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
