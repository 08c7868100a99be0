import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { Database } from '@/database/database';

import { useDatabase } from './useDatabase';

/** Writes to the database, then marks every query stale. Only the focused screen refetches. */
export function useDatabaseMutation<Result, Variables = void>(
  writeData: (database: Database, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => writeData(database, variables),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
