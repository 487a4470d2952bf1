import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../db/database';
import { publicRoute } from './route';

export const healthRoute = (db: Database) =>
  publicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that this process can reach its database',
    returns: z.object({ status: z.literal('ok') }),
    async handle() {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  });
