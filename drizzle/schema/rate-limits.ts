import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The columns, in order, that rate-limiter-flexible expects. Keys are keyed hashes. */
export const rateLimitCounters = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
