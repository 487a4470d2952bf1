import { Client } from 'pg';

import { SetupError } from '../config';

/** One connection for start-up work, or a message that says what to set. */
export async function connectOnce(url: string): Promise<Client> {
  try {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (cause) {
    // A host with several addresses fails with an AggregateError, which has no message.
    const why = (cause instanceof Error && cause.message) || 'nothing answers';
    throw new SetupError(
      `Cannot connect to PostgreSQL (${why}). Check that it is running, and set DATABASE_URL to its address, like postgres://user:password@localhost:5432/layluna.`,
      { cause },
    );
  }
}
