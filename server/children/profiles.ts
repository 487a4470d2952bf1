import { eq, type Placeholder } from 'drizzle-orm';

import { children } from '@/drizzle/schema/children';
import type { Child } from '@shared/contracts/children';

import type { Queryable } from '../db/database';
import { withIsoCreatedAt } from '../db/rows';
import { ApiError } from '../http/api-error';

export const noSuchChild = (field?: string) =>
  new ApiError('not_found', 'There is no such child.', { field });

export const selectChildren = (db: Queryable, accountId: string | Placeholder) =>
  db
    .select()
    .from(children)
    .where(eq(children.accountId, accountId))
    .orderBy(children.createdAt, children.id);

export function presentChild(row?: typeof children.$inferSelect): Child {
  if (!row) throw noSuchChild();
  return { ...withIsoCreatedAt(row), updatedAt: row.updatedAt.toISOString() };
}
