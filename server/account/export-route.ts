import { desc, eq } from 'drizzle-orm';

import { purchases } from '@/drizzle/schema/credits';
import { dataExportSchema, type StoryData } from '@shared/contracts/data-export';

import { ledgerHistory } from '../credits/history';
import type { Database } from '../db/database';
import { withIsoCreatedAt } from '../db/rows';
import { route } from '../http/route';
import { readAccount, toAccount } from './accounts';

export const exportRoute = (db: Database, exportStoryData: (accountId: string) => Promise<StoryData>) =>
  route({
    method: 'get',
    path: '/account/export',
    summary: 'Read everything that is kept about the account',
    returns: dataExportSchema,
    rateLimit: 'dataExport',
    async handle({ accountId }) {
      const bought = await db
        .select()
        .from(purchases)
        .where(eq(purchases.accountId, accountId))
        .orderBy(desc(purchases.createdAt));
      return {
        exportedAt: new Date().toISOString(),
        account: toAccount(await readAccount(db, accountId)),
        ...(await exportStoryData(accountId)),
        credits: (await ledgerHistory(db, accountId)).map(withIsoCreatedAt),
        purchases: bought.map(withIsoCreatedAt),
      };
    },
  });
