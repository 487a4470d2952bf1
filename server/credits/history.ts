import { and, desc, eq, sql } from 'drizzle-orm';

import { creditLedger } from '@/drizzle/schema/credits';

import type { Queryable } from '../db/database';

/** An account's ledger, newest first, from just after one of its rows. */
export function ledgerHistory(db: Queryable, accountId: string, afterId?: string) {
  const { id, createdAt } = creditLedger;
  const own = eq(creditLedger.accountId, accountId);
  const placeOf = (rowId: string) =>
    db
      .select({ createdAt, id })
      .from(creditLedger)
      .where(and(own, eq(id, rowId)));
  return db
    .select()
    .from(creditLedger)
    .where(and(own, afterId ? sql`(${createdAt}, ${id}) < ${placeOf(afterId)}` : undefined))
    .orderBy(desc(createdAt), desc(id));
}
