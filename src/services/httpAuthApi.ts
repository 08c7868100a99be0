import type { z } from 'zod';

import { type AuthApi, AuthApiError, type AuthApiErrorReason } from './authApi';
import {
  errorResponseSchema,
  loginOptionsSchema,
  registrationOptionsSchema,
  sessionSchema,
} from './authApiSchemas';

const REQUEST_TIMEOUT_MS = 15_000;

/** The server sets this header on every response. A 204 has no body by which to recognise it. */
export const API_VERSION_HEADER = 'Hanasa-Api-Version';

interface ApiRequest {
  method: 'POST' | 'DELETE';
  path: string;
  token?: string;
  body?: object;
}

type ResponseReader<Result> = (response: Response) => Result | Promise<Result>;

export function createHttpAuthApi(baseUrl: string): AuthApi {
  async function callApi<Result>(request: ApiRequest, readResponse: ResponseReader<Result>) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await readResponse(await sendRequest(baseUrl, request, controller.signal));
    } catch (error) {
      if (error instanceof AuthApiError) {
        throw error;
      }
      // The error of a cancelled request differs between platforms, so the signal decides.
      const reason = controller.signal.aborted ? 'timeout' : 'unavailable';
      throw new AuthApiError(reason, `${request.path} failed: ${reason}`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  const readSession = createJsonReader(sessionSchema);

  return {
    getRegistrationOptions: () =>
      callApi(
        { method: 'POST', path: '/auth/register/options' },
        createJsonReader(registrationOptionsSchema),
      ),
    verifyRegistration: (credential) =>
      callApi({ method: 'POST', path: '/auth/register/verify', body: credential }, readSession),
    getLoginOptions: () =>
      callApi(
        { method: 'POST', path: '/auth/login/options' },
        createJsonReader(loginOptionsSchema),
      ),
    verifyLogin: (credential) =>
      callApi({ method: 'POST', path: '/auth/login/verify', body: credential }, readSession),
    refreshSession: (token) =>
      callApi({ method: 'POST', path: '/auth/refresh', token }, readSession),
    revokeSession: (token) =>
      callApi({ method: 'POST', path: '/auth/logout', token }, assertNoContent),
    deleteAccount: (token) =>
      callApi({ method: 'DELETE', path: '/account', token }, assertNoContent),
  };
}

/** Returns the response if it is a 2xx from the server itself, and throws otherwise. */
async function sendRequest(
  baseUrl: string,
  { method, path, token, body = {} }: ApiRequest,
  signal: AbortSignal,
): Promise<Response> {
  // Every POST declares JSON, so that no native HTTP stack supplies a content type of its own.
  const hasBody = method === 'POST';
  const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
    method,
    headers: {
      ...(hasBody && { 'Content-Type': 'application/json' }),
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
    },
    body: hasBody ? JSON.stringify(body) : undefined,
    signal,
  });

  const description = `${path} returned status ${response.status}`;
  if (!response.headers.has(API_VERSION_HEADER)) {
    throw new AuthApiError('unavailable', `${description} without header ${API_VERSION_HEADER}`);
  }
  if (!response.ok) {
    const { code } = errorResponseSchema.parse(await response.json()).error;
    throw new AuthApiError(getErrorReason(code), `${description} with code "${code}"`);
  }
  return response;
}

function getErrorReason(errorCode: string): AuthApiErrorReason {
  switch (errorCode) {
    case 'invalid_session':
      return 'invalidSession';
    case 'unknown_credential':
      return 'unknownCredential';
    default:
      return 'unavailable';
  }
}

function createJsonReader<Result>(schema: z.ZodType<Result>): ResponseReader<Result> {
  return async (response) => schema.parse(await response.json());
}

function assertNoContent({ status }: Response): void {
  if (status !== 204) {
    throw new Error(`Unexpected status ${status}: expected 204`);
  }
}
