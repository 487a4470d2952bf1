import { userInfo } from 'node:os';

import { escapeIdentifier } from 'pg';

import { readSettings, settingsSchema, SetupError } from '@/server/config';
import { connectOnce } from '@/server/db/connect';
import { sqlState } from '@/server/db/errors';

const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';

export function devDatabaseUrl(): string {
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }).partial());
  return DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/layluna_dev`;
}

/** The same server and role, another database. */
export function siblingDatabaseUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export async function createDatabase(url: string): Promise<void> {
  const name = escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  const client = await connectOnce(siblingDatabaseUrl(url, 'postgres'));
  try {
    await client.query(`create database ${name} template template0 encoding 'UTF8'`);
  } catch (error) {
    if (sqlState(error) !== NOT_ALLOWED) throw error;
    throw new SetupError(`Cannot create the database ${name}. Set DATABASE_URL to a role that has CREATEDB.`);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await (await connectOnce(url)).end();
  } catch (error) {
    if (!(error instanceof SetupError && sqlState(error.cause) === NO_SUCH_DATABASE)) throw error;
    await createDatabase(url);
  }
}
