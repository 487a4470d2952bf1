import { sql } from 'drizzle-orm';
import { Logger, run } from 'graphile-worker';
import { z } from 'zod';

import type { Transaction } from '../db/database';
import { untilAborted } from '../narration/until-aborted';
import type { Platform } from '../platform';
import type { Jobs } from './jobs';
import { inBackground, pause } from './timers';

const TASK = 'make_story';
/** Job rows outlive an account, so they hold nothing but the id. */
const payloadSchema = z.object({ storyId: z.uuid() });
/** A retry helps only a story that could not be started, and six span the time that one may wait. */
const MAX_ATTEMPTS = 6;
/** One to listen on, and two to take and finish jobs. The stories themselves use the server's pool. */
const CONNECTIONS = 3;
const RESTART_MS = 1000;

export async function enqueueStory(tx: Transaction, storyId: string): Promise<void> {
  const payload = JSON.stringify({ storyId });
  await tx.execute(
    sql`select from graphile_worker.add_job(${TASK}, ${payload}, max_attempts => ${MAX_ATTEMPTS})`,
  );
}

/** Stopping takes no new story, and waits for the running ones. */
export function startWorkers({ config, log, openPool, storyteller }: Platform, jobs: Jobs) {
  const pgPool = openPool(CONNECTIONS).$client;
  // The library's own messages quote errors, which quote names and stories.
  const logger = new Logger(() => (level, _message, details) => {
    if (level === 'error')
      log.error({ err: details?.error ?? details?.fatalError }, 'the story queue met an error');
  });

  async function work(stopping: AbortSignal) {
    const runner = await run({
      pgPool,
      logger,
      concurrency: Math.min(config.storyWorkers, storyteller.storiesAtOnce ?? Infinity),
      noHandleSignals: true,
      parsedCronItems: [],
      taskList: { [TASK]: (payload) => jobs.run(payloadSchema.parse(payload).storyId) },
      // Without these, a job that finishes during a shutdown stays locked.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    await untilAborted(runner.promise, stopping).catch(() => runner.stop());
  }

  // A runner shuts itself down when it cannot record a finished job, as in a database outage.
  return inBackground(async (stopping) => {
    do {
      await work(stopping).catch((err: unknown) => log.error({ err }, 'the story workers stopped'));
    } while (await pause(RESTART_MS, stopping));
  });
}
