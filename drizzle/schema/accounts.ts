import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, languageEnum, nowColumn, voiceEnum } from './columns';

export const accounts = pgTable(
  'accounts',
  {
    id: idColumn(),
    authSubject: text().notNull().unique('accounts_auth_subject'),
    passwordHash: text().notNull(),
    createdAt: nowColumn(),
    uiLanguage: languageEnum().notNull().default('en'),
    defaultVoice: voiceEnum().notNull().default('warm'),
    defaultStoryLanguage: languageEnum().notNull().default('en'),
    creditBalance: integer().notNull().default(0),
    freeCreditsGranted: boolean().notNull().default(false),
  },
  (table) => [check('accounts_balance_not_negative', sql`${table.creditBalance} >= 0`)],
);

/** Rows with this column go when their account does. */
export const accountIdColumn = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
