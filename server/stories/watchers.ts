import { sql } from 'drizzle-orm';

import { stories } from '@/drizzle/schema/stories';

import type { Platform } from '../platform';
import type { StoryState } from './events';
import { listenForChanges } from './notices';
import { paragraphList } from './story-views';

/** For what no notice tells: a process that died between commit and notice, or a deleted account. */
const POLL_MS = 5000;
const STORIES_PER_READ = 200;

/** Gets nothing when there is no more to tell here: the story is gone, or this process is stopping. */
type Watcher = (state: StoryState | undefined) => void;

/** However many streams are open, a process has one listening connection and one read in flight. */
export function startWatching(platform: Platform) {
  const { id, status, failureReason, draft, title } = stories;
  // Not on the requests' pool, where open streams would queue behind a rush of new ones.
  const states = platform
    .openPool(1)
    .select({ id, status, failureReason, draft, title, paragraphs: paragraphList })
    .from(stories)
    .where(sql`${id} = any(${sql.placeholder('ids')})`)
    .prepare('story_states');
  const watchers = new Map<string, Set<Watcher>>();
  const changed = new Set<string>();
  let unpolled: string[] = [];
  let reading = false;
  let stopped = false;

  function tell(storyId: string, state: StoryState | undefined) {
    for (const watcher of watchers.get(storyId) ?? []) watcher(state);
  }

  async function catchUp() {
    if (reading) return;
    reading = true;
    try {
      while (changed.size > 0 || unpolled.length > 0) {
        // News goes ahead of the poll.
        const ids = (changed.size > 0 ? [...changed] : unpolled).splice(0, STORIES_PER_READ);
        for (const storyId of ids) changed.delete(storyId);
        const found = new Map((await states.execute({ ids })).map((state) => [state.id, state]));
        for (const storyId of ids) tell(storyId, found.get(storyId));
      }
    } catch (err) {
      platform.log.warn({ err }, 'could not read stories for their streams');
    } finally {
      reading = false;
    }
  }

  function onChange(storyId: string) {
    if (!watchers.has(storyId)) return;
    changed.add(storyId);
    void catchUp();
  }

  function poll() {
    unpolled = [...watchers.keys()];
    void catchUp();
  }

  const listening = listenForChanges(platform, { onChange, onConnect: poll });
  const polling = setInterval(poll, POLL_MS);

  return {
    /** Tells the story's state soon, and again whenever it may have changed. Gives the way to stop. */
    watch(storyId: string, watcher: Watcher): () => void {
      const group = watchers.get(storyId) ?? new Set();
      watchers.set(storyId, group.add(watcher));
      if (stopped) watcher(undefined);
      else onChange(storyId);
      return () => {
        if (group.delete(watcher) && group.size === 0) watchers.delete(storyId);
      };
    },

    async stop() {
      stopped = true;
      clearInterval(polling);
      await listening.stop();
      for (const storyId of watchers.keys()) tell(storyId, undefined);
    },
  };
}

export type Watching = ReturnType<typeof startWatching>;
