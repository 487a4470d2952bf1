import type { ErrorRequestHandler } from 'express';

import type { ErrorBody } from '@shared/contracts/errors';

import { brokenForeignKey, isDatabaseAway } from '../db/errors';
import type { Logger } from '../logger';
import { ApiError, signedOutError } from './api-error';

function classify(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body readers mark what they refuse with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('too_large', 'The request body is too large.');
  if (status < 500)
    return new ApiError('invalid_request', 'The path or the body is malformed. Send UTF-8 JSON.');

  // The account or the story was deleted while this request was adding to it.
  const foreignKey = brokenForeignKey(error);
  if (foreignKey?.includes('account_id')) return signedOutError();
  if (foreignKey) return new ApiError('not_found', 'That has just been deleted.');

  if (isDatabaseAway(error)) {
    return new ApiError('unavailable', 'The service is unavailable. Try again shortly.', {
      headers: { 'Retry-After': '5' },
    });
  }
  return new ApiError('internal', 'Something went wrong on the server.');
}

/** What to tell the client. The server's own faults are logged on the way. */
export function toRefusal(error: unknown, log: Logger): ApiError {
  const refusal = classify(error);
  if (refusal.status >= 500) log.error({ err: error }, 'a request failed');
  return refusal;
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { status, code, message, details } = toRefusal(error, log);
    // Express's own handler would print the error's message.
    if (response.headersSent) return void response.destroy();
    const body: ErrorBody = { error: { code, message, field: details.field, reason: details.reason } };
    response
      .status(status)
      .set(details.headers ?? {})
      .type('json')
      .json(body);
  };
