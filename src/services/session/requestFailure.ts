import type { NetworkStatus } from '@/services/appServices';
import { AuthApiError } from '@/services/authApi';

/** The retryable failures of a call to the sign-in server. */
export type RequestFailure = 'offline' | 'timeout' | 'unavailable';

/** networkStatus can be stale, so it only explains a call that has already failed. */
export async function getRequestFailure(
  error: unknown,
  networkStatus: NetworkStatus,
): Promise<RequestFailure> {
  if (await networkStatus.isOffline()) {
    return 'offline';
  }
  return hasErrorReason(error, 'timeout') ? 'timeout' : 'unavailable';
}

export function hasErrorReason(error: unknown, reason: AuthApiError['reason']): boolean {
  return error instanceof AuthApiError && error.reason === reason;
}
