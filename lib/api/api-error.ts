import { type ErrorBody, errorBodySchema, type ErrorCode } from '@shared/contracts/errors';

type Details = Pick<ErrorBody['error'], 'field' | 'reason'>;

export class ApiError extends Error {
  /** `unreachable` means that our server gave no answer, so the request may or may not have run. */
  readonly code: ErrorCode | 'unreachable';
  readonly field: Details['field'];
  readonly reason: Details['reason'];

  constructor(code: ApiError['code'], { field, reason }: Details = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.reason = reason;
  }
}

/** A body that is not ours comes from a proxy or a captive portal, whatever its status says. */
export function errorFromBody(body: unknown): ApiError {
  const refusal = errorBodySchema.safeParse(body).data?.error;
  return refusal ? new ApiError(refusal.code, refusal) : new ApiError('unreachable');
}

export function hasCode(error: unknown, ...codes: ApiError['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may well succeed a little later. */
export const isTransient = (error: unknown) => hasCode(error, 'unreachable', 'unavailable', 'internal');

/** Deleting what is already gone has worked. */
export function ignoreNotFound(error: unknown): void {
  if (!hasCode(error, 'not_found')) throw error;
}
