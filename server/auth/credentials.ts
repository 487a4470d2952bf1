import { and, eq } from 'drizzle-orm';

import { accounts } from '@/drizzle/schema/accounts';
import { mailedCodes } from '@/drizzle/schema/sign-in';

import { findAccountByEmail, readAccount, type AccountRow } from '../account/accounts';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Auth } from './auth';

export const invalidCredentialsError = () =>
  new ApiError('invalid_credentials', 'The e-mail address or the password is wrong.');

export const wrongPasswordError = () =>
  new ApiError('wrong_password', 'The current password is wrong.', { field: 'currentPassword' });

/** An unknown address and a wrong password cost the same work, and get the same answer. */
export async function checkLogin({ db, limiter, passwords }: Auth, email: string, password: string) {
  await limiter.count('passwordTry', email);
  const account = await findAccountByEmail(db, email);
  const matches = await passwords.matches(password, account?.passwordHash);
  if (!account || !matches) throw invalidCredentialsError();
  return account;
}

export async function checkOwnPassword(
  { db, limiter, passwords }: Auth,
  accountId: string,
  password: string,
) {
  await limiter.count('passwordTry', accountId);
  const account = await readAccount(db, accountId);
  if (!(await passwords.matches(password, account.passwordHash))) throw wrongPasswordError();
  return account;
}

/** Checking a password is slow. This locks the account, unless the password has changed meanwhile. */
export async function lockIfPasswordUnchanged(tx: Transaction, checked: AccountRow): Promise<boolean> {
  const rows = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, checked.id), eq(accounts.passwordHash, checked.passwordHash)))
    .for('no key update');
  return rows.length > 0;
}

/** Codes that were asked for under the old password die with it. */
export async function storePassword(tx: Transaction, accountId: string, passwordHash: string) {
  await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
  await tx.delete(mailedCodes).where(eq(mailedCodes.accountId, accountId));
}
