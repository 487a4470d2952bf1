import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { ledgerReasons, productIds } from '@shared/enums';

import { accountIdColumn } from './accounts';
import { idColumn, nowColumn } from './columns';

export const productEnum = pgEnum('product', productIds);
export const ledgerReasonEnum = pgEnum('ledger_reason', ledgerReasons);

export const purchases = pgTable(
  'purchases',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    productId: productEnum().notNull(),
    credits: integer().notNull(),
    storeTransactionId: text().notNull().unique('purchases_once_per_transaction'),
    createdAt: nowColumn(),
  },
  (table) => [index('purchases_by_account').on(table.accountId)],
);

export const creditLedger = pgTable(
  'credit_ledger',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    delta: integer().notNull(),
    reason: ledgerReasonEnum().notNull(),
    /** Not a foreign key: deleting a story must not change the sum. */
    storyId: uuid(),
    purchaseId: uuid().references(() => purchases.id, { onDelete: 'cascade' }),
    createdAt: nowColumn(),
  },
  (table) => [
    index('credit_ledger_by_account').on(table.accountId, table.createdAt, table.id),
    uniqueIndex('credit_ledger_once_per_story').on(table.storyId, table.reason),
    uniqueIndex('credit_ledger_once_per_purchase').on(table.purchaseId),
    uniqueIndex('credit_ledger_one_free_grant')
      .on(table.accountId)
      .where(sql`${table.reason} = 'free_grant'`),
  ],
);

// These two outlive an account. They hold a keyed hash and nothing else, not even a date.
export const freeGrants = pgTable('free_grants', { identityHash: text().primaryKey() });
export const redeemedTransactions = pgTable('redeemed_transactions', {
  transactionHash: text().primaryKey(),
});
