import { eq, sql } from 'drizzle-orm';

import { stories, storyParagraphs } from '@/drizzle/schema/stories';

import { withIsoCreatedAt } from '../db/rows';

export type StoryRow = typeof stories.$inferSelect;

const ownParagraphs = sql`select ${storyParagraphs.text} from ${storyParagraphs}
  where ${eq(storyParagraphs.storyId, stories.id)} order by ${storyParagraphs.index}`;

export const paragraphList = sql<string[]>`to_json(array(${ownParagraphs}))`;
export const storyText = sql<string>`array_to_string(array(${ownParagraphs}), e'\\n\\n')`;

export const summaryColumns = {
  id: stories.id,
  accountId: stories.accountId,
  title: stories.title,
  childIds: stories.childIds,
  childSnapshot: stories.childSnapshot,
  valueIds: stories.valueIds,
  challengeId: stories.challengeId,
  theme: stories.theme,
  language: stories.language,
  voice: stories.voice,
  durationSec: stories.durationSec,
  status: stories.status,
  failureReason: stories.failureReason,
  createdAt: stories.createdAt,
  paragraphCount: stories.paragraphCount,
  favourite: stories.favourite,
  sequelOf: stories.sequelOf,
};

export function presentStory<Row extends Pick<StoryRow, 'id' | 'status' | 'createdAt'>>(row: Row) {
  return { ...withIsoCreatedAt(row), audioUrl: row.status === 'ready' ? `/stories/${row.id}/audio` : null };
}
