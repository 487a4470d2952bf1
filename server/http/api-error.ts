import { errorStatuses, type ErrorBody, type ErrorCode } from '@shared/contracts/errors';

interface Details extends Pick<ErrorBody['error'], 'field' | 'reason'> {
  headers?: Record<string, string>;
  /** For the log alone. */
  cause?: unknown;
}

/** A refusal that the client is told about. The code decides the HTTP status. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, { cause: details.cause });
    this.status = errorStatuses[code];
  }
}

export const signedOutError = () =>
  new ApiError('unauthorized', 'Send a valid access token as a bearer header.', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
