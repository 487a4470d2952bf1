import { desc, eq } from 'drizzle-orm';

import { playbackProgress, stories, storyReports } from '@/drizzle/schema/stories';

import { presentChild, selectChildren } from '../children/profiles';
import { type Database, ONE_SNAPSHOT } from '../db/database';
import { withIsoCreatedAt } from '../db/rows';
import { presentProgress } from '../progress/routes';
import { wholeStory } from './story-views';

export function exportStoryData(db: Database, accountId: string) {
  return db.transaction(async (tx) => {
    const children = await selectChildren(tx, accountId);
    const told = await tx
      .select({ story: wholeStory })
      .from(stories)
      .where(eq(stories.accountId, accountId))
      .orderBy(desc(stories.createdAt));
    const progress = await tx
      .select()
      .from(playbackProgress)
      .where(eq(playbackProgress.accountId, accountId));
    const reports = await tx.select().from(storyReports).where(eq(storyReports.accountId, accountId));
    return {
      children: children.map(presentChild),
      stories: told.map(({ story }) => story),
      progress: progress.map(presentProgress),
      reports: reports.map(withIsoCreatedAt),
    };
  }, ONE_SNAPSHOT);
}
