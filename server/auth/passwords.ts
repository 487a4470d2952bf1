import { createHmac, timingSafeEqual } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { genSaltSync, getSalt } from 'bcryptjs';

import { createWorkerPool } from '../worker-pool';
import type { HashTask } from './password-worker';

const BCRYPT_COST = 12;

export function createPasswords(cost = BCRYPT_COST) {
  const pool = createWorkerPool<HashTask, string>(import.meta.url, 'password-worker', {
    minThreads: 1,
    // Half of the cores at most, so that a burst of logins leaves room for everything else.
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: 60_000,
  });

  /** bcrypt reads only 72 bytes, which is 24 Chinese characters, so it is given a digest. */
  const hash = (password: string, salt = genSaltSync(cost)) =>
    pool.run({ secret: createHmac('sha256', salt).update(password).digest('base64'), salt });

  return {
    hash,
    /** Takes as long without a stored hash, so that the time tells nothing about who has an account. */
    async matches(password: string, stored: string | undefined): Promise<boolean> {
      const tried = await hash(password, stored && getSalt(stored));
      return stored !== undefined && timingSafeEqual(Buffer.from(tried), Buffer.from(stored));
    },
    close: () => pool.destroy(),
  };
}
