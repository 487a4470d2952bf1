import { z } from 'zod';

import { accountSchema } from './account';
import { creditsSchema, purchaseClaimSchema } from './credits';
import { idField, timestampField } from './fields';

export const dataExportSchema = z.object({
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
