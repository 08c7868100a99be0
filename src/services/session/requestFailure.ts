import { AuthApiError } from '@/services/authApi';

/** The retryable failures of a call to the sign-in server. */
export type RequestFailure = 'offline' | 'timeout' | 'unavailable';

export function getRequestFailure(error: AuthApiError): RequestFailure {
  return error.reason === 'timeout' ? 'timeout' : 'unavailable';
}

/** Returns true only for the server's own 401. */
export function isInvalidSessionError(error: unknown): boolean {
  return error instanceof AuthApiError && error.reason === 'invalidSession';
}
