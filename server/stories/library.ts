import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { playbackProgress, stories } from '@/drizzle/schema/stories';
import { idField } from '@shared/contracts/fields';
import type { Story, storyListQuerySchema, StoryPage } from '@shared/contracts/stories';

import type { Database, Queryable } from '../db/database';
import { ApiError } from '../http/api-error';
import { isOwnStory, noSuchStory } from './ownership';
import { searchPatterns } from './search-text';
import { presentStory, storyText, summaryColumns } from './story-columns';

const PAGE_SIZE = 30;

const positionSec = sql<number>`coalesce(${playbackProgress.positionSec}, 0)`;
const itsProgress = eq(playbackProgress.storyId, stories.id);

const part = alias(stories, 'part');
const partsWhere = (link: SQL) => sql`select json_build_object('id', ${part.id}, 'title', ${part.title})
  from ${stories} ${part} where ${link} and ${part.status} <> 'failed' order by ${part.createdAt}`;

/** With their text, and links to the parts before and after. */
export const selectWholeStories = (db: Queryable) =>
  db
    .select({
      ...summaryColumns,
      positionSec,
      text: storyText,
      paragraphStartsSec: stories.paragraphStartsSec,
      previousPart: sql<Story['previousPart']>`(${partsWhere(eq(part.id, stories.sequelOf))})`,
      nextParts: sql<Story['nextParts']>`to_json(array(${partsWhere(eq(part.sequelOf, stories.id))}))`,
    })
    .from(stories)
    .leftJoin(playbackProgress, itsProgress);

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
  const one = selectWholeStories(db)
    .where(isOwnStory(owner, sql.placeholder('id')))
    .prepare('story');

  const preparePage = (name: string, filter?: SQL) =>
    db
      .select({ ...summaryColumns, positionSec })
      .from(stories)
      .leftJoin(playbackProgress, itsProgress)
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
      const [story] = await one.execute({ accountId, id });
      if (!story) throw noSuchStory();
      return presentStory(story);
    },

    async list(
      accountId: string,
      { q = '', cursor, favourite }: z.infer<typeof storyListQuerySchema>,
    ): Promise<StoryPage> {
      const page = favourite ? favourites : everything;
      const rows = await page.execute({ accountId, patterns: searchPatterns(q), ...readCursor(cursor) });
      const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
      return {
        items: rows.slice(0, PAGE_SIZE).map(presentStory),
        nextCursor: last && `${last.createdAt.getTime()}_${last.id}`,
      };
    },
  };
}
