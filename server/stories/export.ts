import { desc, eq } from 'drizzle-orm';

import { playbackProgress, stories, storyReports } from '@/drizzle/schema/stories';

import { presentChild, selectChildren } from '../children/profiles';
import { type Database, ONE_SNAPSHOT } from '../db/database';
import { withIsoCreatedAt } from '../db/rows';
import { presentProgress } from '../progress/routes';
import { selectWholeStories } from './library';
import { presentStory } from './story-columns';

export function exportStoryData(db: Database, accountId: string) {
  return db.transaction(async (tx) => {
    const children = await selectChildren(tx, accountId);
    const told = await selectWholeStories(tx)
      .where(eq(stories.accountId, accountId))
      .orderBy(desc(stories.createdAt));
    const progress = await tx
      .select()
      .from(playbackProgress)
      .where(eq(playbackProgress.accountId, accountId));
    const reports = await tx.select().from(storyReports).where(eq(storyReports.accountId, accountId));
    return {
      children: children.map(presentChild),
      stories: told.map(presentStory),
      progress: progress.map(presentProgress),
      reports: reports.map(withIsoCreatedAt),
    };
  }, ONE_SNAPSHOT);
}
