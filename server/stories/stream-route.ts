import { finished } from 'node:stream';

import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { stories } from '@/drizzle/schema/stories';

import type { Database } from '../db/database';
import { idParams } from '../http/id-params';
import { type Route, route } from '../http/route';
import { eventsAfter, hasEnded } from './events';
import { isOwnStory, noSuchStory } from './ownership';
import type { Watching } from './watchers';

/** Proxies close a connection that stays quiet. */
const HEARTBEAT_MS = 15_000;

export function streamRoute(db: Database, watching: Watching): Route {
  // Prepared, because all of a lost process's streams come back at once.
  const ownStory = db
    .select({ id: stories.id })
    .from(stories)
    .where(isOwnStory(sql.placeholder('accountId'), sql.placeholder('id')))
    .prepare('own_story');

  return route({
    method: 'get',
    path: '/stories/:id/stream',
    summary:
      'Follow a story: `status`, `title`, `paragraph` and `reset` events, until it is ready or has failed',
    params: idParams,
    headers: z.object({ 'last-event-id': z.string().optional() }),
    sends: 'text/event-stream',
    async handle({ params, headers, accountId, response }) {
      const [story] = await ownStory.execute({ accountId, id: params.id });
      if (!story) throw noSuchStory();
      response
        .type('text/event-stream')
        .set({ 'Cache-Control': 'no-store, no-transform', 'X-Accel-Buffering': 'no' });
      response.flushHeaders();

      let lastEventId = headers['last-event-id'] ?? '';
      const send = (text: string) => response.writableEnded || response.write(text);
      const heartbeat = setInterval(send, HEARTBEAT_MS, ':\n\n');
      const unwatch = watching.watch(story.id, (state) => {
        for (const { id, event, data } of state ? eventsAfter(lastEventId, state) : []) {
          send(`id: ${id}\nevent: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
          lastEventId = id;
        }
        if (!state || hasEnded(state)) response.end();
      });
      finished(response, () => {
        clearInterval(heartbeat);
        unwatch();
      });
    },
  });
}
