import { and, eq, sql } from 'drizzle-orm';

import { accounts } from '@/drizzle/schema/accounts';
import { creditLedger } from '@/drizzle/schema/credits';
import { FREE_CREDITS, STORY_COST } from '@shared/limits';

import type { Transaction } from '../db/database';
import { ApiError, signedOutError } from '../http/api-error';

/** Proof that a transaction holds an account's lock. No credit moves without it. */
export interface LockedAccount {
  readonly tx: Transaction;
  readonly id: string;
  balance: number;
}

type Entry = Pick<typeof creditLedger.$inferInsert, 'delta' | 'reason' | 'storyId' | 'purchaseId'>;

/**
 * The first statement of every transaction that moves credit or ends a story: one lock order,
 * so no deadlock. Gives nothing once the account is deleted.
 */
export async function lockAccount(tx: Transaction, id: string): Promise<LockedAccount | undefined> {
  const [row] = await tx
    .select({ balance: accounts.creditBalance })
    .from(accounts)
    .where(eq(accounts.id, id))
    .for('no key update');
  return row && { tx, id, balance: row.balance };
}

/** As `lockAccount`, within a request: an account deleted meanwhile is a 401. */
export async function lockOwnAccount(tx: Transaction, id: string): Promise<LockedAccount> {
  const account = await lockAccount(tx, id);
  if (!account) throw signedOutError();
  return account;
}

/** The ledger's unique indexes turn a repeated entry into nothing. */
async function record(account: LockedAccount, entry: Entry): Promise<boolean> {
  const { rowCount } = await account.tx
    .insert(creditLedger)
    .values({ ...entry, accountId: account.id })
    .onConflictDoNothing();
  if (!rowCount) return false;
  await account.tx
    .update(accounts)
    .set({
      creditBalance: sql`${accounts.creditBalance} + ${entry.delta}`,
      ...(entry.reason === 'free_grant' && { freeCreditsGranted: true }),
    })
    .where(eq(accounts.id, account.id));
  account.balance += entry.delta;
  return true;
}

export async function spendOnStory(account: LockedAccount, storyId: string): Promise<void> {
  if (account.balance < STORY_COST) throw new ApiError('no_credits', 'There is no credit left for a story.');
  await record(account, { delta: -STORY_COST, reason: 'story_spend', storyId });
}

/** Gives back what the story cost, once. Says whether this call did. */
export async function refundStory(account: LockedAccount, storyId: string): Promise<boolean> {
  const [spend] = await account.tx
    .select({ delta: creditLedger.delta })
    .from(creditLedger)
    .where(
      and(
        eq(creditLedger.storyId, storyId),
        eq(creditLedger.reason, 'story_spend'),
        eq(creditLedger.accountId, account.id),
      ),
    );
  return spend !== undefined && record(account, { delta: -spend.delta, reason: 'refund', storyId });
}

export async function creditPurchase(account: LockedAccount, purchaseId: string, credits: number) {
  await record(account, { delta: credits, reason: 'purchase', purchaseId });
}

export async function creditFreeGrant(account: LockedAccount) {
  await record(account, { delta: FREE_CREDITS, reason: 'free_grant' });
}
