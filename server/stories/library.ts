import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { stories } from '@/drizzle/schema/stories';
import { idField } from '@shared/contracts/fields';
import type { Story, storyListQuerySchema, StoryPage } from '@shared/contracts/stories';

import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { isOwnStory, noSuchStory } from './ownership';
import { searchPatterns } from './search-text';
import { storySummary, wholeStory } from './story-views';

const PAGE_SIZE = 30;

/** The time and id of a page's last story, so that deleting or adding stories never shifts the next page. */
const cursorSchema = z.tuple([z.string().regex(/^\d{1,14}$/), idField]);

function readCursor(cursor?: string) {
  if (!cursor) return { beforeTime: 'infinity', beforeId: null };
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (!data)
    throw new ApiError('invalid_request', 'cursor: not a cursor from this list', { field: 'cursor' });
  return { beforeTime: new Date(Number(data[0])).toISOString(), beforeId: data[1] };
}

/** The reads behind every launch, so their queries are built and planned once. */
export function createLibrary(db: Database) {
  const owner = sql.placeholder('accountId');
  const one = db
    .select({ story: wholeStory })
    .from(stories)
    .where(isOwnStory(owner, sql.placeholder('id')))
    .prepare('story');

  const preparePage = (name: string, filter?: SQL) =>
    db
      .select({ story: storySummary })
      .from(stories)
      .where(
        and(
          eq(stories.accountId, owner),
          sql`(${stories.createdAt}, ${stories.id}) < (${sql.placeholder('beforeTime')}, ${sql.placeholder('beforeId')})`,
          sql`${stories.searchText} like all(${sql.placeholder('patterns')})`,
          filter,
        ),
      )
      .orderBy(desc(stories.createdAt), desc(stories.id))
      .limit(PAGE_SIZE + 1)
      .prepare(name);
  const everything = preparePage('story_page');
  const favourites = preparePage('favourite_story_page', sql`${stories.favourite}`);

  return {
    async read(accountId: string, id: string): Promise<Story> {
      const [row] = await one.execute({ accountId, id });
      if (!row) throw noSuchStory();
      return row.story;
    },

    async list(
      accountId: string,
      { q = '', cursor, favourite }: z.infer<typeof storyListQuerySchema>,
    ): Promise<StoryPage> {
      const page = favourite ? favourites : everything;
      const rows = await page.execute({ accountId, patterns: searchPatterns(q), ...readCursor(cursor) });
      const items = rows.slice(0, PAGE_SIZE).map(({ story }) => story);
      const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
      return { items, nextCursor: last && `${Date.parse(last.createdAt)}_${last.id}` };
    },
  };
}
