/** Released apps depend on these codes: add to them, but never rename one. */
const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_challenge: 400,
  verification_failed: 400,
  invalid_session: 401,
  unknown_credential: 404,
  not_found: 404,
  credential_exists: 409,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** An error whose code and message are sent to the client. Its cause is not. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}

/** Returns the message of error, or its code: a refused dual-stack connection has no message. */
export function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
