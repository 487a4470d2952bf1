import { sql } from 'drizzle-orm';

export const defaultDeadlines = {
  queueMs: 10 * 60_000,
  /** For each draft. */
  writingMs: 90_000,
  /** From the end of the writing. */
  narrationMs: 5 * 60_000,
};
export type Deadlines = typeof defaultDeadlines;

/** By the database's clock, the only one that every process shares. */
export const deadlineIn = (ms: number) => sql`clock_timestamp() + ${ms} * interval '1 millisecond'`;
