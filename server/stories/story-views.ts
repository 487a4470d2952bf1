import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { playbackProgress, stories, storyParagraphs } from '@/drizzle/schema/stories';
import type { Story, StorySummary } from '@shared/contracts/stories';

export type StoryRow = typeof stories.$inferSelect;

/** PostgreSQL builds the object: decoding a page column by column costs more than the rest of its request. */
function jsonObject<Shape>(fields: Record<keyof Shape, SQLWrapper>) {
  const pairs = Object.entries(fields).map(([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`);
  return sql<Shape>`json_build_object(${sql.join(pairs, sql`, `)})`;
}

const ownParagraphs = sql`select ${storyParagraphs.text} from ${storyParagraphs}
  where ${eq(storyParagraphs.storyId, stories.id)} order by ${storyParagraphs.index}`;

export const paragraphList = sql<string[]>`to_json(array(${ownParagraphs}))`;
export const storyText = sql<string>`array_to_string(array(${ownParagraphs}), e'\\n\\n')`;

const part = alias(stories, 'part');
const partsWhere = (link: SQL) => sql`select ${jsonObject({ id: part.id, title: part.title })}
  from ${stories} ${part} where ${link} and ${part.status} <> 'failed' order by ${part.createdAt}`;

const summaryFields = {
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
  audioUrl: sql`case when ${stories.status} = 'ready' then '/stories/' || ${stories.id} || '/audio' end`,
  durationSec: stories.durationSec,
  status: stories.status,
  failureReason: stories.failureReason,
  createdAt: sql`to_char(${stories.createdAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  positionSec: sql`coalesce((select ${playbackProgress.positionSec} from ${playbackProgress}
    where ${eq(playbackProgress.storyId, stories.id)}), 0)`,
  paragraphCount: stories.paragraphCount,
  favourite: stories.favourite,
  sequelOf: stories.sequelOf,
};

export const storySummary = jsonObject<StorySummary>(summaryFields);

export const wholeStory = jsonObject<Story>({
  ...summaryFields,
  text: storyText,
  paragraphStartsSec: stories.paragraphStartsSec,
  previousPart: sql`(${partsWhere(eq(part.id, stories.sequelOf))})`,
  nextParts: sql`array(${partsWhere(eq(part.sequelOf, stories.id))})`,
});
