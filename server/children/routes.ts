import { and, eq, sql } from 'drizzle-orm';

import { children } from '@/drizzle/schema/children';
import { childChangeSchema, childListSchema, childSchema, newChildSchema } from '@shared/contracts/children';
import { contentCheckSchema } from '@shared/contracts/content-checks';

import type { Database } from '../db/database';
import { idParams } from '../http/id-params';
import { type Route, route } from '../http/route';
import { requireFitChild, requireFitContent } from './fit-content';
import { noSuchChild, presentChild, selectChildren } from './profiles';

const isOwnChild = (accountId: string, id: string) =>
  and(eq(children.id, id), eq(children.accountId, accountId));

export function childRoutes(db: Database): Route[] {
  const list = selectChildren(db, sql.placeholder('accountId')).prepare('children');
  return [
    route({
      method: 'get',
      path: '/children',
      summary: 'List the children, in the order that they were added',
      returns: childListSchema,
      handle: async ({ accountId }) => ({ items: (await list.execute({ accountId })).map(presentChild) }),
    }),
    route({
      method: 'post',
      path: '/children',
      summary: 'Check and add a child',
      body: newChildSchema,
      returns: childSchema,
      status: 201,
      errors: ['content_rejected'],
      rateLimit: 'contentCheck',
      async handle({ accountId, body }) {
        requireFitChild(body);
        const [child] = await db
          .insert(children)
          .values({ ...body, accountId })
          .returning();
        return presentChild(child);
      },
    }),
    route({
      method: 'patch',
      path: '/children/:id',
      summary: 'Check and change a child',
      params: idParams,
      body: childChangeSchema,
      returns: childSchema,
      errors: ['content_rejected'],
      rateLimit: 'contentCheck',
      async handle({ accountId, params, body }) {
        const own = isOwnChild(accountId, params.id);
        const [before] = await db.select().from(children).where(own);
        requireFitChild({ ...presentChild(before), ...body });
        const [after] = await db
          .update(children)
          .set({ ...body, updatedAt: sql`default` })
          .where(own)
          .returning();
        return presentChild(after);
      },
    }),
    route({
      method: 'delete',
      path: '/children/:id',
      summary: 'Delete a child; their stories stay',
      params: idParams,
      async handle({ accountId, params }) {
        const { rowCount } = await db.delete(children).where(isOwnChild(accountId, params.id));
        if (!rowCount) throw noSuchChild();
      },
    }),
    route({
      method: 'post',
      path: '/content-checks',
      summary: 'Check a name, description or theme before a form is sent',
      body: contentCheckSchema,
      errors: ['content_rejected'],
      rateLimit: 'contentCheck',
      handle: ({ body }) => requireFitContent(body),
    }),
  ];
}
