import {
  type Query,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { Database } from '@/database/database';

import { useDatabase } from './useDatabase';

/**
 * Writes to the database, then marks every query stale, except those that patchCache has updated
 * and returned. Only the focused screen refetches.
 */
export function useDatabaseMutation<Result, Variables = void>(
  writeData: (database: Database, variables: Variables) => Promise<Result>,
  patchCache?: (queryClient: QueryClient, variables: Variables) => Query[],
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => writeData(database, variables),
    onSuccess: (_result, variables) => {
      const patchedQueries = patchCache?.(queryClient, variables) ?? [];
      void queryClient.invalidateQueries({ predicate: (query) => !patchedQueries.includes(query) });
    },
  });
}
