import { devCors } from '@/dev/server/dev-cors';
import { devVerifier } from '@/dev/server/dev-verifier';
import type { Config } from '@/server/config';
import { defaultRateLimits } from '@/server/http/rate-limits';
import type { ServerOptions } from '@/server/start';

export type TestServerOptions = Partial<Omit<ServerOptions, 'config'>> & { config?: Partial<Config> };

const liftedRateLimits = Object.fromEntries(
  Object.keys(defaultRateLimits).map((name) => [name, { requests: 1_000_000, minutes: 1 }]),
);

/** Loopback, small pools, quick hashing and no rate limit in reach, unless a test says otherwise. */
export function withTestDefaults(databaseUrl: string, { config, ...options }: TestServerOptions) {
  return {
    host: '127.0.0.1',
    purchaseVerifier: devVerifier,
    middleware: [devCors],
    pool: { maxConnections: 4, timeoutMs: 60_000 },
    rateLimits: liftedRateLimits,
    passwordCost: 4,
    ...options,
    config: {
      databaseUrl,
      port: 0,
      appSecret: 'a secret that only the tests ever use',
      trustProxy: 0,
      storyWorkers: 2,
      ...config,
    },
  };
}
