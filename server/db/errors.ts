import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
/** Connection trouble, a read-only standby, no room for another client, a shutdown or a restart. */
const AWAY_STATES = /^(08|25006|25P03|53|57)/;
/** pg gives its own connection errors no code. */
const AWAY_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded when|Client .* not queryable)/;
/** ENOENT is a Unix socket whose server has stopped. */
const AWAY_SOCKET_CODES = /^E(CONN|NOENT|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)/;

const driverError = (error: unknown) => (error instanceof DrizzleQueryError ? error.cause : error);

export function sqlState(error: unknown): string | undefined {
  const cause = driverError(error);
  return cause instanceof DatabaseError ? cause.code : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return sqlState(error) === UNIQUE_VIOLATION;
}

export function brokenForeignKey(error: unknown): string | undefined {
  const cause = driverError(error);
  return cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION
    ? cause.constraint
    : undefined;
}

/** Whether trying again later can help. */
export function isDatabaseAway(error: unknown): boolean {
  const cause = driverError(error);
  if (cause instanceof DatabaseError) return AWAY_STATES.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  return AWAY_MESSAGES.test(cause.message) || ('code' in cause && AWAY_SOCKET_CODES.test(String(cause.code)));
}
