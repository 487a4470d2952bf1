import type { Database } from '../db/database';
import type { RateLimiter } from '../http/rate-limits';
import type { Keys } from '../keys';
import type { Mailer } from '../mail/mailer';
import { createAccessTokens } from './access-tokens';
import { createIdentify } from './identify';
import { createMailedCodes } from './mailed-codes';
import { createPasswords } from './passwords';
import { createSessions } from './sessions';

interface AuthParts {
  db: Database;
  keys: Keys;
  limiter: RateLimiter;
  mailer: Mailer;
}

/** Everything that proves who a parent is. */
export type Auth = Awaited<ReturnType<typeof createAuth>>;

export async function createAuth({ db, keys, limiter, mailer }: AuthParts, passwordCost?: number) {
  const accessTokens = await createAccessTokens(keys.accessToken);
  return {
    db,
    keys,
    limiter,
    identify: createIdentify(db, accessTokens),
    sessions: createSessions(db, keys, accessTokens),
    passwords: createPasswords(passwordCost),
    codes: createMailedCodes(db, keys, mailer),
  };
}
