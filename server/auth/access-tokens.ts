import { errors, jwtVerify, SignJWT } from 'jose';

import type { Caller } from '../http/route';

const LIFETIME = '15 minutes';

export type AccessTokens = Awaited<ReturnType<typeof createAccessTokens>>;

export async function createAccessTokens(secret: Buffer<ArrayBuffer>) {
  // Given raw bytes, jose would import them again for every token.
  const key = await crypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  return {
    sign: ({ accountId, sessionId }: Caller) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(accountId)
        .setExpirationTime(LIFETIME)
        .setIssuedAt()
        .sign(key),

    async read(token: string): Promise<Caller | undefined> {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, key, {
          algorithms: ['HS256'],
        });
        return { accountId: payload.sub, sessionId: payload.sid };
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
