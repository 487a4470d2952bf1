import { eq, sql } from 'drizzle-orm';

import { sessions } from '@/drizzle/schema/sign-in';

import type { Database } from '../db/database';
import { signedOutError } from '../http/api-error';
import type { Gate } from '../http/route';
import type { AccessTokens } from './access-tokens';

/** A token counts only while its sign-in exists, so signing out and deleting take effect at once. */
export function createIdentify(db: Database, accessTokens: AccessTokens): Gate['identify'] {
  const findSession = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('find_session');

  return async ({ headers }) => {
    const token = headers.authorization?.match(/^bearer +(\S+)$/i)?.[1];
    const caller = token && (await accessTokens.read(token));
    if (!caller) throw signedOutError();
    const [session] = await findSession.execute({ id: caller.sessionId });
    if (!session) throw signedOutError();
    return caller;
  };
}
