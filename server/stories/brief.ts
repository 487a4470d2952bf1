import { and, desc, eq, ne } from 'drizzle-orm';

import { stories } from '@/drizzle/schema/stories';
import { type Challenge, findChallenge, findValue } from '@shared/catalogue';
import type { StoryBrief } from '@shared/storyteller';

import type { Database } from '../db/database';
import { type StoryRow, storyText } from './story-views';

const RECENT_TITLES = 10;

export async function loadBrief(db: Database, story: StoryRow): Promise<StoryBrief> {
  const [recent, [previousStory]] = await Promise.all([
    db
      .select({ title: stories.title })
      .from(stories)
      .where(and(eq(stories.accountId, story.accountId), ne(stories.title, '')))
      .orderBy(desc(stories.createdAt))
      .limit(RECENT_TITLES),
    story.sequelOf
      ? db
          .select({ title: stories.title, text: storyText })
          .from(stories)
          .where(eq(stories.id, story.sequelOf))
      : [],
  ]);
  const topic = (entry?: Challenge) => entry && { id: entry.id, label: entry.labels[story.language] };

  return {
    language: story.language,
    children: story.childSnapshot.map((child, index) => ({
      ...child,
      description: story.childDetails?.[index]?.description ?? '',
    })),
    values: story.valueIds.flatMap((id) => topic(findValue(id)) ?? []),
    challenge: story.challengeId ? topic(findChallenge(story.challengeId)) : undefined,
    theme: story.theme ?? undefined,
    recentTitles: recent.map(({ title }) => title),
    previousStory,
  };
}
