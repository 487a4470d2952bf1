import { z } from 'zod';

import { rejectionReasons } from '../enums';
import { fieldProblems } from './fields';

export const errorStatuses = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  no_credits: 402,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  story_not_ready: 409,
  too_large: 413,
  bad_range: 416,
  content_rejected: 422,
  purchase_not_verified: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  purchases_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
    message: z.string(),
    field: z.string().optional(),
    reason: z.enum([...rejectionReasons, ...fieldProblems]).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
