import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/database/database';

import { useDatabase } from './useDatabase';
import { usePlaceholderTimeout } from './usePlaceholderTimeout';

/**
 * Reads from the database while the calling screen is focused and isVisible is true, and refetches
 * stale data when both hold again. When queryKey changes, the previous data stays until the timeout
 * of usePlaceholderTimeout, so that a fast query causes no flicker.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  isVisible = true,
): UseQueryResult<Data> {
  const database = useDatabase();
  const isSubscribed = useIsFocused() && isVisible;
  const query = useQuery({
    queryKey,
    queryFn: () => readData(database),
    subscribed: isSubscribed,
    placeholderData: keepPreviousData,
  });

  return usePlaceholderTimeout(query, isSubscribed && query.isPlaceholderData);
}
