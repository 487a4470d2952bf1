import { z } from 'zod';

import { ledgerReasons, productIds } from '../enums';
import { idField, timestampField } from './fields';

const ledgerRowSchema = z.object({
  id: idField,
  accountId: idField,
  delta: z.int(),
  reason: z.enum(ledgerReasons),
  storyId: idField.nullable(),
  purchaseId: idField.nullable(),
  createdAt: timestampField,
});
export type LedgerRow = z.infer<typeof ledgerRowSchema>;

export const creditsQuerySchema = z.object({ cursor: idField.optional() });

export const creditsSchema = z.object({
  balance: z.int(),
  items: z.array(ledgerRowSchema),
  nextCursor: z.string().optional(),
});

export const purchaseClaimSchema = z.object({
  productId: z.enum(productIds),
  storeTransactionId: z.string().regex(/^[!-~]{1,1024}$/, 'bad_characters'),
});
export type PurchaseClaim = z.infer<typeof purchaseClaimSchema>;

export const purchaseResultSchema = z.object({
  credited: z.int().describe('Credits added by this request: 0 for a replay.'),
  balance: z.int(),
});
export type PurchaseResult = z.infer<typeof purchaseResultSchema>;
