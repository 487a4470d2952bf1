import { z } from 'zod';

import { idField, timestampField } from './fields';
import { storySummarySchema } from './stories';

const DAY_SEC = 86_400;
const TEN_YEARS_MS = 3650 * DAY_SEC * 1000;

export const progressUpdateSchema = z.object({
  positionSec: z.number().min(0).max(DAY_SEC).overwrite(Math.floor),
  ageMs: z
    .number()
    .min(0)
    .max(TEN_YEARS_MS)
    .default(0)
    .describe('How long ago it was heard, so that no device clock is trusted.'),
});
export type ProgressUpdate = z.infer<typeof progressUpdateSchema>;

export const progressSchema = z.object({
  accountId: idField,
  storyId: idField,
  positionSec: z.int(),
  updatedAt: timestampField,
});
export type Progress = z.infer<typeof progressSchema>;

export const latestProgressSchema = progressSchema.extend({ story: storySummarySchema });
