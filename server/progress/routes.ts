import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import { playbackProgress, stories } from '@/drizzle/schema/stories';
import {
  latestProgressSchema,
  type Progress,
  progressSchema,
  progressUpdateSchema,
} from '@shared/contracts/progress';

import type { Database } from '../db/database';
import { idParams } from '../http/id-params';
import { type Route, route } from '../http/route';
import { noSuchStory, requireReadyStory } from '../stories/ownership';
import { storySummary } from '../stories/story-views';

export const presentProgress = (row: typeof playbackProgress.$inferSelect): Progress => ({
  ...row,
  updatedAt: row.updatedAt.toISOString(),
});

/** The latest listening wins, not the latest upload: a phone that was offline reports old news. */
const laterListening = {
  positionSec: sql`case when excluded.updated_at >= ${playbackProgress.updatedAt}
    then excluded.position_sec else ${playbackProgress.positionSec} end`,
  updatedAt: sql`greatest(excluded.updated_at, ${playbackProgress.updatedAt})`,
};

export function progressRoutes(db: Database): Route[] {
  const latest = db
    .select({ progress: getTableColumns(playbackProgress), story: storySummary })
    .from(playbackProgress)
    .innerJoin(stories, eq(stories.id, playbackProgress.storyId))
    .where(eq(playbackProgress.accountId, sql.placeholder('accountId')))
    .orderBy(desc(playbackProgress.updatedAt))
    .limit(1)
    .prepare('latest_progress');

  return [
    route({
      method: 'put',
      path: '/stories/:id/progress',
      summary: 'Save a listening position; the answer is the position that was heard last, on any device',
      params: idParams,
      body: progressUpdateSchema,
      returns: progressSchema,
      errors: ['story_not_ready'],
      async handle({ accountId, params: { id }, body: { positionSec, ageMs } }) {
        await requireReadyStory(db, accountId, id);
        const [progress] = await db
          .insert(playbackProgress)
          .values({
            accountId,
            storyId: id,
            positionSec,
            updatedAt: sql`now() - ${ageMs} * interval '1 millisecond'`,
          })
          .onConflictDoUpdate({ target: playbackProgress.storyId, set: laterListening })
          .returning();
        if (!progress) throw noSuchStory();
        return presentProgress(progress);
      },
    }),
    route({
      method: 'get',
      path: '/progress/latest',
      summary: 'Read the story that was played last, and its position',
      returns: latestProgressSchema.optional(),
      async handle({ accountId }) {
        const [row] = await latest.execute({ accountId });
        return row && { ...presentProgress(row.progress), story: row.story };
      },
    }),
  ];
}
