import { randomUUID } from 'node:crypto';

import { Pool } from 'pg';

import { createDatabase, devDatabaseUrl, dropDatabase, siblingDatabaseUrl } from '@/dev/server/dev-database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty database beside the one that DATABASE_URL, or the dev default, names. */
export async function createTestDatabase() {
  const url = siblingDatabaseUrl(devDatabaseUrl(), `layluna_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(url);
  const pool = new Pool({ connectionString: url, max: 1, idleTimeoutMillis: 1000 }).on('error', () => {});
  return {
    url,
    query: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    async drop() {
      await pool.end();
      await dropDatabase(url);
    },
  };
}
