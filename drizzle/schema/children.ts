import { index, pgEnum, pgTable, smallint, text } from 'drizzle-orm/pg-core';

import { genders } from '@shared/enums';

import { accountIdColumn } from './accounts';
import { idColumn, nowColumn } from './columns';

export const genderEnum = pgEnum('gender', genders);

export const children = pgTable(
  'children',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    name: text().notNull(),
    age: smallint().notNull(),
    gender: genderEnum().notNull(),
    description: text().notNull().default(''),
    spokenName: text().notNull().default(''),
    createdAt: nowColumn(),
    updatedAt: nowColumn(),
  },
  (table) => [index('children_by_account').on(table.accountId, table.createdAt)],
);
