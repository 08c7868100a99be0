import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';

import { LoadFailure } from './LoadFailure';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders children with the data of query, or its loading or error state. */
export function QueryContent<Data>({ query, skeletonHeights, children }: QueryContentProps<Data>) {
  if (query.isError) {
    return <LoadFailure onRetry={() => void query.refetch()} />;
  }
  return query.isPending ? <Skeleton cardHeights={skeletonHeights} /> : children(query.data);
}
