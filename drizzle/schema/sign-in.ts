import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { accountIdColumn } from './accounts';
import { idColumn, momentColumn, nowColumn } from './columns';

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  { id: idColumn(), accountId: accountIdColumn(), createdAt: nowColumn() },
  (table) => [index('sessions_by_account').on(table.accountId)],
);

/** Used tokens stay for a while, so that a stolen one is recognised when it comes back. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    createdAt: nowColumn(),
    usedAt: momentColumn(),
  },
  (table) => [index('refresh_tokens_by_session').on(table.sessionId, table.usedAt)],
);

export const codePurposeEnum = pgEnum('code_purpose', ['reset_password', 'change_email']);

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    accountId: accountIdColumn(),
    purpose: codePurposeEnum().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    createdAt: nowColumn(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.purpose] })],
);
