import { randomUUID } from 'node:crypto';

import { Pool } from 'pg';

import { createDatabase, devDatabaseUrl, siblingDatabaseUrl } from '@/dev/server/dev-database';
import { connectOnce } from '@/server/db/connect';

/** Not WITH (FORCE): an ordinary role may not end the autovacuum worker that it might meet. */
async function dropDatabase(name: string) {
  const client = await connectOnce(siblingDatabaseUrl(devDatabaseUrl(), 'postgres'));
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await client.query(`drop database if exists ${name}`).finally(() => client.end());
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty database beside the one that DATABASE_URL, or the dev default, names. */
export async function createTestDatabase() {
  const name = `layluna_test_${randomUUID().replaceAll('-', '')}`;
  const url = siblingDatabaseUrl(devDatabaseUrl(), name);
  await createDatabase(url);
  const pool = new Pool({ connectionString: url, max: 1, idleTimeoutMillis: 1000 }).on('error', () => {});
  return {
    url,
    query: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    async drop() {
      await pool.end();
      await dropDatabase(name);
    },
  };
}
