import { childRoutes } from '../children/routes';
import { createNarrator } from '../narration/narrator';
import type { Platform } from '../platform';
import { progressRoutes } from '../progress/routes';
import { reportRoute } from '../reports/route';
import { voiceRoutes } from '../voices/routes';
import { audioRoute } from './audio-route';
import { type Deadlines, defaultDeadlines } from './deadlines';
import { exportStoryData } from './export';
import { createJobs } from './jobs';
import { createLifecycle } from './lifecycle';
import { startWorkers } from './queue';
import { storyRoutes } from './routes';
import { streamRoute } from './stream-route';
import { startSweeper } from './sweeper';
import { startWatching } from './watchers';

export interface StoryOptions {
  deadlines?: Partial<Deadlines>;
}

export function startStories(platform: Platform, options: StoryOptions = {}) {
  const { config, db, storyteller } = platform;
  const deadlines = { ...defaultDeadlines, ...options.deadlines };
  const narrator = createNarrator(storyteller);
  const lifecycle = createLifecycle(platform, deadlines);
  const jobs = createJobs(platform, { storyteller, narrator, lifecycle });
  const watching = startWatching(platform);
  const sweeper = startSweeper(platform, lifecycle, jobs);
  const workers = config.storyWorkers > 0 ? startWorkers(platform, jobs) : undefined;

  return {
    routes: [
      ...childRoutes(db),
      ...storyRoutes(platform, deadlines),
      streamRoute(db, watching),
      audioRoute(platform),
      reportRoute(db),
      ...progressRoutes(db),
      ...voiceRoutes(platform, narrator),
    ],

    exportData: (accountId: string) => exportStoryData(db, accountId),

    /** Running stories finish first. Until then the sweeper bounds them, and their streams stay open. */
    async stop() {
      await workers?.stop();
      await Promise.all([sweeper.stop(), watching.stop(), narrator.close()]);
    },
  };
}
