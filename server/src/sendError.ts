import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

const BUSY_RETRY_AFTER_SEC = 10;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 415)
    return new ApiError('not_multipart', 'Content-Type must be multipart/form-data');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'The request failed on the server');
}

/** Answers any error as `{ error: { code, message } }`. An unexpected error's own message is only logged. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (code === 'busy') reply.header('retry-after', BUSY_RETRY_AFTER_SEC);
  reply.code(statusCode).send({ error: { code, message } });
}
