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
 * Reads from the database while the calling screen is focused. An unfocused screen catches up when
 * it regains focus. When queryKey changes, the previous data stays until the new data arrives.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();

  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
