import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/database/database';

import { useDatabase } from './useDatabase';

/**
 * Reads from the database while the calling screen is focused and isVisible is true, and catches up
 * when both hold again. When queryKey changes, the previous data stays until the new data arrives.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  isVisible = true,
): UseQueryResult<Data> {
  const database = useDatabase();

  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    subscribed: useIsFocused() && isVisible,
    placeholderData: keepPreviousData,
  });
}
