import { z } from 'zod';

import { accountSchema } from './account';
import { childSchema } from './children';
import { creditsSchema, purchaseClaimSchema } from './credits';
import { idField, timestampField } from './fields';
import { progressSchema } from './progress';
import { newReportSchema, storySchema } from './stories';

const storyDataSchema = z.object({
  children: z.array(childSchema),
  stories: z.array(storySchema),
  progress: z.array(progressSchema),
  reports: z.array(
    newReportSchema.extend({ id: idField, accountId: idField, storyId: idField, createdAt: timestampField }),
  ),
});
export type StoryData = z.infer<typeof storyDataSchema>;

export const dataExportSchema = storyDataSchema.extend({
  exportedAt: timestampField,
  account: accountSchema,
  credits: creditsSchema.shape.items,
  purchases: z.array(
    purchaseClaimSchema.extend({
      id: idField,
      accountId: idField,
      credits: z.int(),
      createdAt: timestampField,
    }),
  ),
});
