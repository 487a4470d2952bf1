import { freeGrants } from '@/drizzle/schema/credits';

import type { Transaction } from '../db/database';
import type { Keys } from '../keys';
import { mailboxOf } from '../mail/mailbox';

/** Remembers that this address has had an account, and says whether it is the first time. */
export async function claimAddress(tx: Transaction, keys: Keys, email: string): Promise<boolean> {
  const { rowCount } = await tx
    .insert(freeGrants)
    .values({ identityHash: keys.hashIdentity(mailboxOf(email)) })
    .onConflictDoNothing();
  return rowCount === 1;
}
