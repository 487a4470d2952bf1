import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { and, eq, inArray, lt, ne, sql } from 'drizzle-orm';

import { refreshTokens, sessions } from '@/drizzle/schema/sign-in';
import type { Tokens } from '@shared/contracts/auth';

import type { Database, Transaction } from '../db/database';
import type { Caller } from '../http/route';
import type { Keys } from '../keys';
import type { AccessTokens } from './access-tokens';

/** A lost reply or a parallel request may present a used token again for this long. */
const RETRY_GRACE = sql`interval '60 seconds'`;
const UNUSED_TOKEN_LIFETIME = sql`interval '365 days'`;
const USED_TOKEN_MEMORY = sql`interval '90 days'`;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export function createSessions(db: Database, keys: Keys, accessTokens: AccessTokens) {
  const { tokenHash, sessionId, createdAt, usedAt } = refreshTokens;

  const ownerOf = (token: string) =>
    inArray(
      sessions.id,
      db
        .select({ sessionId })
        .from(refreshTokens)
        .where(eq(tokenHash, hashOf(token))),
    );

  async function issue(
    tx: Transaction,
    caller: Caller,
    refreshToken = randomBytes(32).toString('base64url'),
  ): Promise<Tokens> {
    await tx
      .insert(refreshTokens)
      .values({ tokenHash: hashOf(refreshToken), sessionId: caller.sessionId })
      .onConflictDoNothing();
    return { accessToken: await accessTokens.sign(caller), refreshToken };
  }

  async function rotate(tx: Transaction, token: string): Promise<Tokens | undefined> {
    const [caller] = await tx
      .select({ sessionId: sessions.id, accountId: sessions.accountId })
      .from(sessions)
      .where(ownerOf(token))
      .for('update');
    if (!caller) return undefined;

    const [presented] = await tx
      .update(refreshTokens)
      .set({ usedAt: sql`coalesce(${usedAt}, now())` })
      .where(eq(tokenHash, hashOf(token)))
      .returning({
        inTime: sql<boolean>`${usedAt} > now() - ${RETRY_GRACE} and ${createdAt} > ${usedAt} - ${UNUSED_TOKEN_LIFETIME}`,
      });
    if (!presented) return undefined;
    if (!presented.inTime) {
      // Two parties may hold this sign-in, and there is no telling which is the parent.
      await tx.delete(sessions).where(eq(sessions.id, caller.sessionId));
      return undefined;
    }

    await tx
      .delete(refreshTokens)
      .where(and(eq(sessionId, caller.sessionId), lt(usedAt, sql`now() - ${USED_TOKEN_MEMORY}`)));
    // Derived, not random: a retry gets the same successor although only its hash is stored.
    return issue(tx, caller, keys.nextRefreshToken(token));
  }

  return {
    async open(tx: Transaction, accountId: string): Promise<Tokens> {
      const id = randomUUID();
      await tx.insert(sessions).values({ id, accountId });
      return issue(tx, { accountId, sessionId: id });
    },

    /** Gives nothing for a token that is refused for good. */
    refresh: (token: string) => db.transaction((tx) => rotate(tx, token)),

    async end(token: string) {
      await db.delete(sessions).where(ownerOf(token));
    },

    async endAll(tx: Transaction, accountId: string) {
      await tx.delete(sessions).where(eq(sessions.accountId, accountId));
    },

    /** The caller's own sign-in goes on, with new tokens, so that its requests under way still pass. */
    async endOthers(tx: Transaction, caller: Caller): Promise<Tokens> {
      await tx.select().from(sessions).where(eq(sessions.id, caller.sessionId)).for('update');
      await tx
        .delete(sessions)
        .where(and(eq(sessions.accountId, caller.accountId), ne(sessions.id, caller.sessionId)));
      await tx.delete(refreshTokens).where(eq(sessionId, caller.sessionId));
      return issue(tx, caller);
    },
  };
}
