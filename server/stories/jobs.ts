import { and, inArray } from 'drizzle-orm';

import { stories } from '@/drizzle/schema/stories';

import { untilAborted } from '../narration/until-aborted';
import type { Platform } from '../platform';
import { loadBrief } from './brief';
import { makeDraft, type Workshop } from './draft';
import { isUnfinished, StoryClosedError } from './lifecycle';
import { NarrationError } from './recorder';
import type { StoryRow } from './story-views';

/** A story that fails the output check is written once more. */
const DRAFTS = 2;

/** The stories that this process is making. */
export function createJobs({ db, log }: Platform, workshop: Workshop) {
  const running = new Map<string, AbortController>();

  async function passesInSomeDraft(story: StoryRow): Promise<boolean> {
    const brief = await loadBrief(db, story);
    for (let number = 1; number <= DRAFTS; number++) {
      if (number > 1) await workshop.lifecycle.beginNextDraft(story);
      const draft = new AbortController();
      running.set(story.id, draft);
      try {
        const fault = await untilAborted(makeDraft(workshop, story, brief, draft), draft.signal);
        if (!fault) return true;
        log.warn({ storyId: story.id, draft: number, fault }, 'a draft failed the output check');
      } finally {
        running.delete(story.id);
        draft.abort();
      }
    }
    return false;
  }

  return {
    /** If this throws, or the process dies, the story's deadline ends it. */
    async run(storyId: string): Promise<void> {
      const story = await workshop.lifecycle.beginWriting(storyId);
      if (!story) return;
      try {
        if (!(await passesInSomeDraft(story))) await workshop.lifecycle.fail(story, 'output_check');
      } catch (err) {
        if (err instanceof StoryClosedError) return;
        log.error({ err, storyId }, 'could not make a story');
        await workshop.lifecycle.fail(
          story,
          err instanceof NarrationError ? 'narration_failed' : 'writing_failed',
        );
      }
    },

    /** Stops work on stories that any process has ended or deleted, with or without their account. */
    async abortClosed(): Promise<void> {
      const ids = [...running.keys()];
      if (ids.length === 0) return;
      const open = await db
        .select({ id: stories.id })
        .from(stories)
        .where(and(inArray(stories.id, ids), isUnfinished));
      const openIds = new Set(open.map(({ id }) => id));
      for (const id of ids) if (!openIds.has(id)) running.get(id)?.abort(new StoryClosedError());
    },
  };
}

export type Jobs = ReturnType<typeof createJobs>;
