import { and, eq, type Placeholder } from 'drizzle-orm';

import { stories } from '@/drizzle/schema/stories';

import type { Queryable } from '../db/database';
import { ApiError } from '../http/api-error';

export const isOwnStory = (accountId: string | Placeholder, id: string | Placeholder) =>
  and(eq(stories.id, id), eq(stories.accountId, accountId));

/** Also the answer for another account's story. */
export const noSuchStory = (field?: string) =>
  new ApiError('not_found', 'There is no such story.', { field });

export const storyNotReady = (field?: string) =>
  new ApiError('story_not_ready', 'That story is not ready.', { field });

export async function requireOwnStory(db: Queryable, accountId: string, id: string, field?: string) {
  const [story] = await db.select({ status: stories.status }).from(stories).where(isOwnStory(accountId, id));
  if (!story) throw noSuchStory(field);
  return story;
}

export async function requireReadyStory(db: Queryable, accountId: string, id: string, field?: string) {
  const { status } = await requireOwnStory(db, accountId, id, field);
  if (status !== 'ready') throw storyNotReady(field);
}
