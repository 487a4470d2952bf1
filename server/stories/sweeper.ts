import { sql } from 'drizzle-orm';

import { stories } from '@/drizzle/schema/stories';
import type { FailureReason, StoryStatus } from '@shared/enums';

import type { Platform } from '../platform';
import type { Jobs } from './jobs';
import type { Lifecycle } from './lifecycle';
import { inBackground, pause } from './timers';

const SWEEP_MS = 1000;
/** A backlog is worked off in turns, so that it does not hold up aborts or a shutdown. */
const STORIES_PER_SWEEP = 200;

const isOverdue = sql`${stories.deadlineAt} <= now()`;

function timeoutReason(status: StoryStatus): FailureReason {
  if (status === 'queued') return 'queue_timeout';
  return status === 'writing' ? 'writing_timeout' : 'narration_timeout';
}

/** Runs in every process, so a story is refunded on time whether its worker hangs, died or never came. */
export function startSweeper({ db, log }: Platform, lifecycle: Lifecycle, jobs: Jobs) {
  async function sweep() {
    const overdue = await db
      .select()
      .from(stories)
      .where(isOverdue)
      .orderBy(stories.deadlineAt)
      .limit(STORIES_PER_SWEEP);
    for (const story of overdue) await lifecycle.fail(story, timeoutReason(story.status), isOverdue);
    await jobs.abortClosed();
  }

  return inBackground(async (stopping) => {
    while (await pause(SWEEP_MS, stopping)) {
      await sweep().catch((err: unknown) => log.warn({ err }, 'could not sweep overdue stories'));
    }
  });
}
