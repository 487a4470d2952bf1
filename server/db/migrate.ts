import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as QueueLogger, runMigrations } from 'graphile-worker';

import type { Logger } from '../logger';
import { connectOnce } from './connect';

/** Servers that start together take turns, and the later ones find nothing left to do. */
export async function migrateDatabase(
  url: string,
  log: Logger,
  folder = new URL('../../drizzle/migrations', import.meta.url),
): Promise<void> {
  const client = await connectOnce(url);
  try {
    // Released when the connection ends, however it ends.
    await client.query(`select pg_advisory_lock(hashtext('layluna migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: fileURLToPath(folder) });
    await runMigrations({
      connectionString: url,
      logger: new QueueLogger(() => (_, line) => log.debug(line)),
    });
  } finally {
    await client.end();
  }
}
