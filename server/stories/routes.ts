import { z } from 'zod';

import { stories } from '@/drizzle/schema/stories';
import {
  newStorySchema,
  storyChangeSchema,
  storyListQuerySchema,
  storyPageSchema,
  storySchema,
} from '@shared/contracts/stories';

import { idParams } from '../http/id-params';
import { type Route, route } from '../http/route';
import type { Platform } from '../platform';
import { createStory } from './create';
import type { Deadlines } from './deadlines';
import { deleteStory } from './delete';
import { createLibrary } from './library';
import { isOwnStory } from './ownership';

const idempotencyHeader = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/, 'bad_characters')
    .optional()
    .describe('Sending a key again gives the story that it first made, at no cost.'),
});

export function storyRoutes(platform: Platform, deadlines: Deadlines): Route[] {
  const { db } = platform;
  const library = createLibrary(db);
  return [
    route({
      method: 'post',
      path: '/stories',
      summary: 'Check the choices, spend a credit and queue a story',
      headers: idempotencyHeader,
      body: newStorySchema,
      returns: storySchema,
      status: 201,
      errors: ['no_credits', 'not_found', 'story_not_ready', 'content_rejected'],
      handle: ({ accountId, headers, body }) =>
        createStory(db, deadlines, { ...body, accountId, idempotencyKey: headers['idempotency-key'] }),
    }),
    route({
      method: 'get',
      path: '/stories',
      summary: 'List stories without their text, newest first; `q` searches titles and children',
      query: storyListQuerySchema,
      returns: storyPageSchema,
      handle: ({ accountId, query }) => library.list(accountId, query),
    }),
    route({
      method: 'get',
      path: '/stories/:id',
      summary: 'Read a story',
      params: idParams,
      returns: storySchema,
      handle: ({ accountId, params }) => library.read(accountId, params.id),
    }),
    route({
      method: 'patch',
      path: '/stories/:id',
      summary: 'Mark or unmark a favourite',
      params: idParams,
      body: storyChangeSchema,
      returns: storySchema,
      async handle({ accountId, params, body }) {
        await db.update(stories).set(body).where(isOwnStory(accountId, params.id));
        return library.read(accountId, params.id);
      },
    }),
    route({
      method: 'delete',
      path: '/stories/:id',
      summary: 'Delete a story; an unfinished one is cancelled, and refunded if it has no paragraph yet',
      params: idParams,
      handle: ({ accountId, params }) => deleteStory(platform, accountId, params.id),
    }),
  ];
}
