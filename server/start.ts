import type { RequestHandler } from 'express';

import type { Storyteller } from '@shared/storyteller';

import { credentialRoutes } from './account/credential-routes';
import { exportRoute } from './account/export-route';
import { accountRoutes } from './account/routes';
import { createAuth } from './auth/auth';
import { resetRoutes } from './auth/reset-routes';
import { authRoutes } from './auth/routes';
import { createBackground } from './background';
import type { Config } from './config';
import { creditRoutes } from './credits/routes';
import { openDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createApp } from './http/app';
import { healthRoute } from './http/health';
import { listen } from './http/listen';
import { createRateLimiter, type RateLimits } from './http/rate-limits';
import { deriveKeys } from './keys';
import { createLogger, type Logger } from './logger';
import type { Mailer } from './mail/mailer';
import { pageRoutes } from './pages/routes';
import { purchaseRoutes } from './purchases/routes';
import type { PurchaseVerifier } from './purchases/verifier';
import { startStories, type StoryOptions } from './stories/module';

const REQUEST_CONNECTIONS = 10;

export interface ServerOptions {
  config: Config;
  storyteller: Storyteller;
  mailer: Mailer;
  /** Without one, purchases are refused. */
  purchaseVerifier?: PurchaseVerifier;
  log?: Logger;
  /** Every interface, unless one is named. */
  host?: string;
  /** Runs before every route. */
  middleware?: RequestHandler[];
  migrations?: URL;
  pool?: { maxConnections?: number; timeoutMs?: number };
  rateLimits?: Partial<RateLimits>;
  passwordCost?: number;
  stories?: StoryOptions;
}

export async function startServer(options: ServerOptions) {
  const { config, storyteller, mailer, log = createLogger(), middleware = [] } = options;
  const { maxConnections = Infinity, timeoutMs } = options.pool ?? {};
  const url = config.databaseUrl;
  await migrateDatabase(url, log, options.migrations);

  const pools: Database[] = [];
  function openPool(connections: number) {
    const pool = openDatabase({ url, log, timeoutMs, connections: Math.min(connections, maxConnections) });
    pools.push(pool);
    return pool;
  }

  const db = openPool(REQUEST_CONNECTIONS);
  const keys = deriveKeys(config.appSecret);
  const background = createBackground(log);
  const limiter = createRateLimiter(db, keys.hashRateLimitSubject, options.rateLimits);
  const auth = await createAuth({ db, keys, limiter, mailer }, options.passwordCost);
  // Before the workers start: a process that cannot have its port must not take a story.
  const listener = await listen(config.port, options.host);
  const stories = startStories({ config, db, log, storyteller, openPool }, options.stories);

  const routes = [
    ...authRoutes(auth),
    ...resetRoutes(auth, background),
    ...accountRoutes(db),
    exportRoute(db, stories.exportData),
    ...credentialRoutes(auth),
    ...stories.routes,
    ...creditRoutes(db),
    ...purchaseRoutes(db, keys, options.purchaseVerifier),
    ...pageRoutes(auth, log),
    healthRoute(db),
  ];
  const gate = { identify: auth.identify, limiter };
  listener.serve(createApp({ routes, gate, log, middleware, trustProxy: config.trustProxy }));
  log.info({ port: listener.port }, 'listening');

  async function stop() {
    log.info('stopping');
    await listener.closeAfter(stories.stop());
    await background.finish();
    await Promise.all([
      auth.passwords.close(),
      storyteller.close?.(),
      ...pools.map((pool) => pool.$client.end()),
    ]);
    log.info('stopped');
  }

  return { port: listener.port, routes, stop };
}
