import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { ApiError } from './errors';

/** Sends any error as `{ error: { code, message } }`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ code, err: error }, message);
  } else {
    request.log.info({ code }, message);
  }
  reply.status(statusCode).send({ error: { code, message } });
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    const issues = error.issues.map(
      ({ path, message }) => `${['body', ...path].join('.')}: ${message}`,
    );
    return new ApiError('invalid_request', issues.join('; '));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('body_too_large', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    // Fastify's own message can quote the URL, which must stay out of the log.
    return new ApiError('invalid_request', `The request cannot be parsed: ${error.code}`);
  }
  return new ApiError('internal_error', 'The server failed to handle the request');
}
