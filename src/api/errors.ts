import { DomainError, type ErrorResponse } from '@lintel/domain';

/** An error that our API answered with. */
export class ApiError extends DomainError {
  readonly status: number;

  constructor(status: number, { errorCode, message, ...details }: ErrorResponse) {
    super(errorCode, message, details);
    this.status = status;
  }
}

/** No answer from our API: no network, a timeout, or a response from a proxy or captive portal. */
export class ConnectionError extends Error {}
