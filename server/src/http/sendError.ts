import { createValidationError, DomainError, ERROR_STATUSES, type ErrorResponse } from '@lintel/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export function toErrorResponse({ errorCode, message, details }: DomainError): ErrorResponse {
  return { errorCode, message, ...details };
}

/** Leaves out the `detail` of a PostgreSQL error, which can quote a whole row. */
export function describeError(error: unknown): { message: string; stack?: string } {
  return error instanceof Error ? { message: error.message, stack: error.stack } : { message: String(error) };
}

function toDomainError(error: FastifyError | DomainError, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  if (error.validation) {
    return createValidationError(
      error.validation.map(({ instancePath, message = '' }) => ({
        path: instancePath.slice(1).replaceAll('/', '.'),
        message,
      })),
    );
  }
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new DomainError('payload_too_large', `the request body exceeds ${limit} bytes`, { limit });
  }
  if (error.statusCode && error.statusCode < 500) return new DomainError('invalid_request', error.message);
  request.log.error({ error: describeError(error) }, 'request failed');
  return new DomainError('internal_error', `request ${request.id} failed; the server log has the cause`);
}

export function sendError(error: FastifyError | DomainError, request: FastifyRequest, reply: FastifyReply) {
  const domainError = toDomainError(error, request);
  if (domainError.errorCode === 'rate_limited') reply.header('retry-after', domainError.details.retryAfterSeconds);
  return reply.status(ERROR_STATUSES[domainError.errorCode]).send(toErrorResponse(domainError));
}
