import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const PLACEHOLDER_TIMEOUT_MS = 200;

const PENDING_STATE = {
  status: 'pending',
  data: undefined,
  isPending: true,
  isSuccess: false,
  isPlaceholderData: false,
};

/** Returns query, or its pending state once isOutdated has been true for PLACEHOLDER_TIMEOUT_MS. */
export function usePlaceholderTimeout<Data>(
  query: UseQueryResult<Data>,
  isOutdated: boolean,
): UseQueryResult<Data> {
  const [isTimedOut, setIsTimedOut] = useState(false);

  useEffect(() => {
    if (!isOutdated) {
      return;
    }
    const timer = setTimeout(() => setIsTimedOut(true), PLACEHOLDER_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsTimedOut(false);
    };
  }, [isOutdated]);

  return isOutdated && isTimedOut
    ? ({ ...query, ...PENDING_STATE } as UseQueryResult<Data>)
    : query;
}
