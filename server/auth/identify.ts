import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';

import { sessions } from '@/drizzle/schema/sign-in';

import type { Database } from '../db/database';
import { signedOutError } from '../http/api-error';
import type { Gate } from '../http/route';
import type { AccessTokens } from './access-tokens';

/** A token counts only while its sign-in exists, so signing out and deleting take effect at once. */
export function createIdentify(db: Database, accessTokens: AccessTokens): Gate['identify'] {
  const findSessions = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('ids')})`)
    .prepare('find_sessions');

  // Requests that arrive together share one query. Nothing is remembered between them.
  const isOpen = new DataLoader<string, boolean>(
    async (ids) => {
      const open = new Set((await findSessions.execute({ ids })).map(({ id }) => id));
      return ids.map((id) => open.has(id));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );

  return async ({ headers }) => {
    const token = headers.authorization?.match(/^bearer +(\S+)$/i)?.[1];
    const caller = token && (await accessTokens.read(token));
    if (!caller || !(await isOpen.load(caller.sessionId))) throw signedOutError();
    return caller;
  };
}
