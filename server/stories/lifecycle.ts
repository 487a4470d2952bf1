import { and, eq, gt, isNotNull, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { stories, storyParagraphs } from '@/drizzle/schema/stories';
import type { FailureReason, StoryStatus } from '@shared/enums';

import { lockAccount, type LockedAccount, refundStory } from '../credits/ledger';
import type { Database, Queryable } from '../db/database';
import { mp3Seconds } from '../narration/mp3-format';
import type { Platform } from '../platform';
import { saveAudio } from './audio-store';
import { deadlineIn, type Deadlines } from './deadlines';
import { announce } from './notices';
import { searchTextOf } from './search-text';
import type { StoryRow } from './story-views';

type StoryKey = Pick<StoryRow, 'id' | 'accountId'>;
type Changes = PgUpdateSetSource<typeof stories>;

export interface Recording {
  mp3: Buffer;
  paragraphStartsSec: number[];
}

/** The story was deleted, has ended or is out of time, so its worker has nothing left to do. */
export class StoryClosedError extends Error {}

export const isUnfinished = isNotNull(stories.deadlineAt);

/** A result that comes after the deadline is refused, even before the sweeper has been by. */
const isStill = (status: StoryStatus) =>
  and(eq(stories.status, status), gt(stories.deadlineAt, sql`clock_timestamp()`));

const change = (db: Queryable, id: string | Placeholder, condition: SQL | undefined, changes: Changes) =>
  db
    .update(stories)
    .set(changes)
    .where(and(eq(stories.id, id), condition));

/** One statement, because every open stream waits on this step. */
function prepareAppendParagraph(db: Database) {
  const counted = db.$with('counted').as(
    change(db, sql.placeholder('id'), isStill('writing'), {
      paragraphCount: sql`${stories.paragraphCount} + 1`,
    }).returning({ id: stories.id, count: stories.paragraphCount }),
  );
  const paragraph = {
    storyId: counted.id,
    index: sql`${counted.count} - 1`.as('index'),
    text: sql`${sql.placeholder('text')}`.as('text'),
  };
  return db
    .with(counted)
    .insert(storyParagraphs)
    .select(db.select(paragraph).from(counted))
    .prepare('append_paragraph');
}

/** Every step names the state that it expects, so of two processes that race, one does nothing. */
export function createLifecycle(platform: Platform, deadlines: Deadlines) {
  const { db, log } = platform;
  const appendParagraph = prepareAppendParagraph(db);

  async function whileWriting(
    { id }: StoryKey,
    changes: Changes,
    alongside?: (tx: Queryable) => Promise<unknown>,
  ) {
    const step = async (tx: Queryable) => {
      const { rowCount } = await change(tx, id, isStill('writing'), changes);
      if (!rowCount) throw new StoryClosedError();
      await alongside?.(tx);
    };
    await (alongside ? db.transaction(step) : step(db));
    await announce(platform, id);
  }

  async function end(
    story: StoryKey,
    condition: SQL | undefined,
    changes: Changes,
    settle: (account: LockedAccount) => Promise<unknown>,
  ) {
    const ended = await db.transaction(async (tx) => {
      const account = await lockAccount(tx, story.accountId);
      if (!account) return false;
      const { rowCount } = await change(tx, story.id, condition, {
        ...changes,
        deadlineAt: null,
        childDetails: null,
      });
      if (rowCount) await settle(account);
      return Boolean(rowCount);
    });
    if (!ended) return;
    log.info({ storyId: story.id, status: changes.status, reason: changes.failureReason }, 'a story ended');
    await announce(platform, story.id);
  }

  return {
    /** Gives nothing if the story is no longer waiting. */
    async beginWriting(id: string): Promise<StoryRow | undefined> {
      const writing = { status: 'writing', deadlineAt: deadlineIn(deadlines.writingMs) } as const;
      const [story] = await change(db, id, isStill('queued'), writing).returning();
      if (story) await announce(platform, id);
      return story;
    },

    setTitle: (story: StoryRow, title: string) =>
      whileWriting(story, { title, searchText: searchTextOf(title, story.childSnapshot) }),

    async addParagraph({ id }: StoryKey, text: string) {
      const { rowCount } = await appendParagraph.execute({ id, text });
      if (!rowCount) throw new StoryClosedError();
      await announce(platform, id);
    },

    beginNextDraft: (story: StoryRow) =>
      whileWriting(
        story,
        {
          ...withoutText(story),
          draft: sql`${stories.draft} + 1`,
          deadlineAt: deadlineIn(deadlines.writingMs),
        },
        (tx) => deleteParagraphs(tx, story),
      ),

    beginNarrating: (story: StoryKey) =>
      whileWriting(story, { status: 'narrating', deadlineAt: deadlineIn(deadlines.narrationMs) }),

    finish: (story: StoryKey, { mp3, paragraphStartsSec }: Recording) =>
      end(
        story,
        isStill('narrating'),
        { status: 'ready', paragraphStartsSec, durationSec: Math.round(mp3Seconds(mp3.length)) },
        ({ tx }) => saveAudio(tx, story.id, mp3),
      ),

    fail: (story: StoryRow, failureReason: FailureReason, condition = isUnfinished) =>
      end(story, condition, { ...withoutText(story), status: 'failed', failureReason }, async (account) => {
        await deleteParagraphs(account.tx, story);
        await refundStory(account, story.id);
      }),
  };
}

export type Lifecycle = ReturnType<typeof createLifecycle>;

function withoutText({ childSnapshot }: StoryRow): Changes {
  return { title: '', paragraphCount: 0, searchText: searchTextOf('', childSnapshot) };
}

function deleteParagraphs(tx: Queryable, { id }: StoryKey) {
  return tx.delete(storyParagraphs).where(eq(storyParagraphs.storyId, id));
}
