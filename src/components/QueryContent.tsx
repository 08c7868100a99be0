import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import type { SkeletonCardProps } from '@/components/ui/SkeletonCard';

import { LoadFailure } from './LoadFailure';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonCards: readonly SkeletonCardProps[];
  children: (data: Data) => ReactNode;
}

/** Renders children with the data of query, or its loading or error state. */
export function QueryContent<Data>({ query, skeletonCards, children }: QueryContentProps<Data>) {
  if (query.isError) {
    return <LoadFailure onRetry={() => void query.refetch()} />;
  }
  return query.isPending ? <Skeleton cards={skeletonCards} /> : children(query.data);
}
