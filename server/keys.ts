import { createHmac, hkdfSync } from 'node:crypto';

export type KeyedHash = (text: string) => string;
export type Keys = ReturnType<typeof deriveKeys>;

/** One key per purpose, all from APP_SECRET. Stored hashes depend on these labels. */
export function deriveKeys(appSecret: string) {
  const derive = (label: string) => Buffer.from(hkdfSync('sha256', appSecret, 'layluna', label, 32));
  const keyedHash = (label: string): KeyedHash => {
    const key = derive(label);
    return (text) => createHmac('sha256', key).update(text).digest('base64url');
  };
  return {
    accessToken: derive('access token'),
    nextRefreshToken: keyedHash('next refresh token'),
    hashMailedCode: keyedHash('mailed code'),
    hashIdentity: keyedHash('free grant'),
    hashTransaction: keyedHash('store transaction'),
    hashRateLimitSubject: keyedHash('rate limit'),
  };
}
