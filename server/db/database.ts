import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

import type { Logger } from '../logger';
import { isDatabaseAway } from './errors';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

/** For several reads that must agree with each other. */
export const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

interface DatabaseOptions {
  url: string;
  log: Logger;
  connections: number;
  /** The longest wait for a connection or an answer. */
  timeoutMs?: number;
}

export function openDatabase({ url, log, connections, timeoutMs = 10_000 }: DatabaseOptions): Database {
  const pool = new Pool({
    connectionString: url,
    max: connections,
    keepAlive: true,
    idleTimeoutMillis: 60_000,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    // A process that is cut off in mid-transaction must not keep an account locked.
    idle_in_transaction_session_timeout: 2 * timeoutMs,
  });
  // An unheard 'error' ends the process. A connection reports its own, and the pool repeats it if idle.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'lost a database connection')),
  );
  pool.on('error', () => undefined);

  // Given a pool, drizzle never returns a connection whose BEGIN failed, and returns one that
  // timed out with its transaction still open. So each transaction is given one connection.
  const transaction: Database['transaction'] = async (work, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle({ client, casing: 'snake_case' }).transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isDatabaseAway(error));
      throw error;
    }
  };

  return Object.assign(drizzle({ client: pool, casing: 'snake_case' }), { transaction });
}
