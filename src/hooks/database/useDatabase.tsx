import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import type { Database } from '@/database/database';
import { useRequiredContext } from '@/hooks/app/useRequiredContext';

const DatabaseContext = createContext<Database | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    // SQLite needs no network, and its rows change only through this app's mutations.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Provides one account's database, with a query cache that is cleared on unmount. */
export function DatabaseProvider({
  database,
  children,
}: PropsWithChildren<{ database: Database }>) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseProvider');
}
