import { storyReports } from '@/drizzle/schema/stories';
import { newReportSchema } from '@shared/contracts/stories';

import type { Database } from '../db/database';
import { idParams } from '../http/id-params';
import { route } from '../http/route';
import { requireOwnStory } from '../stories/ownership';

export const reportRoute = (db: Database) =>
  route({
    method: 'post',
    path: '/stories/:id/reports',
    summary: 'Report a story to the operator',
    params: idParams,
    body: newReportSchema,
    rateLimit: 'report',
    async handle({ accountId, params, body }) {
      await requireOwnStory(db, accountId, params.id);
      await db.insert(storyReports).values({ ...body, accountId, storyId: params.id });
    },
  });
