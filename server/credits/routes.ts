import { creditsQuerySchema, creditsSchema } from '@shared/contracts/credits';

import { readAccount } from '../account/accounts';
import { ONE_SNAPSHOT, type Database } from '../db/database';
import { withIsoCreatedAt } from '../db/rows';
import { route } from '../http/route';
import { ledgerHistory } from './history';

const PAGE_SIZE = 100;

export const creditRoutes = (db: Database) => [
  route({
    method: 'get',
    path: '/credits',
    summary: 'Read the balance and the ledger, newest first',
    query: creditsQuerySchema,
    returns: creditsSchema,
    handle: ({ accountId, query }) =>
      db.transaction(async (tx) => {
        const { creditBalance } = await readAccount(tx, accountId);
        const rows = await ledgerHistory(tx, accountId, query.cursor).limit(PAGE_SIZE + 1);
        const items = rows.slice(0, PAGE_SIZE).map(withIsoCreatedAt);
        return {
          balance: creditBalance,
          items,
          nextCursor: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined,
        };
      }, ONE_SNAPSHOT),
  }),
];
