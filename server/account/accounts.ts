import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { accounts } from '@/drizzle/schema/accounts';
import type { Account, AccountChange } from '@shared/contracts/account';
import type { Language } from '@shared/enums';

import { claimAddress } from '../credits/free-grant';
import { creditFreeGrant, lockOwnAccount, type LockedAccount } from '../credits/ledger';
import type { Queryable, Transaction } from '../db/database';
import { isUniqueViolation } from '../db/errors';
import { ApiError, signedOutError } from '../http/api-error';
import type { Keys } from '../keys';

export type AccountRow = typeof accounts.$inferSelect;

export const emailTakenError = () =>
  new ApiError('email_taken', 'This e-mail address already has an account.', { field: 'email' });

function refuseTakenEmail(error: unknown): never {
  throw isUniqueViolation(error) ? emailTakenError() : error;
}

/** An account can be deleted between the check of a token and the work of its request. */
export function ownAccount([row]: AccountRow[]): AccountRow {
  if (!row) throw signedOutError();
  return row;
}

export const toAccount = (row: AccountRow): Account => ({
  id: row.id,
  authSubject: row.authSubject,
  createdAt: row.createdAt.toISOString(),
  uiLanguage: row.uiLanguage,
  defaultVoice: row.defaultVoice,
  defaultStoryLanguage: row.defaultStoryLanguage,
  creditBalance: row.creditBalance,
  freeCreditsGranted: row.freeCreditsGranted,
});

export async function readAccount(db: Queryable, id: string): Promise<AccountRow> {
  return ownAccount(await db.select().from(accounts).where(eq(accounts.id, id)));
}

export async function findAccountByEmail(db: Queryable, email: string): Promise<AccountRow | undefined> {
  const [row] = await db.select().from(accounts).where(eq(accounts.authSubject, email));
  return row;
}

export async function createAccount(
  tx: Transaction,
  keys: Keys,
  { email, passwordHash, uiLanguage }: { email: string; passwordHash: string; uiLanguage?: Language },
): Promise<string> {
  const id = randomUUID();
  await tx
    .insert(accounts)
    .values({ id, authSubject: email, passwordHash, uiLanguage, defaultStoryLanguage: uiLanguage })
    .catch(refuseTakenEmail);
  if (await claimAddress(tx, keys, email)) await creditFreeGrant(await lockOwnAccount(tx, id));
  return id;
}

export async function changeAccount(
  db: Queryable,
  id: string,
  change: AccountChange | Pick<AccountRow, 'authSubject'>,
): Promise<AccountRow> {
  if (Object.keys(change).length === 0) return readAccount(db, id);
  return ownAccount(await db.update(accounts).set(change).where(eq(accounts.id, id)).returning());
}

export async function changeEmail({ tx, id }: LockedAccount, keys: Keys, email: string): Promise<AccountRow> {
  const account = await changeAccount(tx, id, { authSubject: email }).catch(refuseTakenEmail);
  await claimAddress(tx, keys, email);
  return account;
}

/** Foreign keys take everything else with it, in this one statement. */
export async function deleteAccount(db: Queryable, id: string): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, id));
}
