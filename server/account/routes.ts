import { eq, sql } from 'drizzle-orm';

import { accounts } from '@/drizzle/schema/accounts';
import { accountChangeSchema, accountSchema } from '@shared/contracts/account';

import type { Database } from '../db/database';
import { route } from '../http/route';
import { changeAccount, deleteAccount, ownAccount, toAccount } from './accounts';

export function accountRoutes(db: Database) {
  const findAccount = db
    .select()
    .from(accounts)
    .where(eq(accounts.id, sql.placeholder('accountId')))
    .prepare('find_account');

  return [
    route({
      method: 'get',
      path: '/account',
      summary: 'Read the account',
      returns: accountSchema,
      handle: async ({ accountId }) => toAccount(ownAccount(await findAccount.execute({ accountId }))),
    }),

    route({
      method: 'patch',
      path: '/account',
      summary: 'Change the account’s languages or voice',
      body: accountChangeSchema,
      returns: accountSchema,
      handle: async ({ accountId, body }) => toAccount(await changeAccount(db, accountId, body)),
    }),

    route({
      method: 'delete',
      path: '/account',
      summary: 'Delete the account and everything in it',
      handle: ({ accountId }) => deleteAccount(db, accountId),
    }),
  ];
}
