import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { failureReasons, type Gender, reportReasons, storyStatuses } from '@shared/enums';

import { accountIdColumn } from './accounts';
import { idColumn, languageEnum, momentColumn, nowColumn, voiceEnum } from './columns';

export const storyStatusEnum = pgEnum('story_status', storyStatuses);
export const failureReasonEnum = pgEnum('failure_reason', failureReasons);
export const reportReasonEnum = pgEnum('report_reason', reportReasons);

export const stories = pgTable(
  'stories',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    idempotencyKey: text(),
    title: text().notNull().default(''),
    childIds: uuid().array().notNull(),
    childSnapshot: jsonb().$type<{ name: string; age: number; gender: Gender }[]>().notNull(),
    /** The rest of each profile, in the snapshot's order. Kept only while the story is being made. */
    childDetails: jsonb().$type<{ description: string; spokenName: string }[]>(),
    valueIds: text().array().notNull(),
    challengeId: text(),
    theme: text(),
    language: languageEnum().notNull(),
    voice: voiceEnum().notNull(),
    status: storyStatusEnum().notNull().default('queued'),
    failureReason: failureReasonEnum(),
    /** 2 once the story has been regenerated. */
    draft: smallint().notNull().default(1),
    /** When the present stage runs out of time. */
    deadlineAt: momentColumn(),
    paragraphCount: smallint().notNull().default(0),
    paragraphStartsSec: doublePrecision().array().notNull().default([]),
    durationSec: integer(),
    /** The title and the children's names, folded, one a line. */
    searchText: text().notNull().default(''),
    favourite: boolean().notNull().default(false),
    sequelOf: uuid().references((): AnyPgColumn => stories.id, { onDelete: 'set null' }),
    createdAt: nowColumn(),
  },
  (table) => [
    unique('stories_idempotency').on(table.accountId, table.idempotencyKey),
    index('stories_by_account').on(table.accountId, table.createdAt, table.id),
    index('stories_favourites')
      .on(table.accountId, table.createdAt, table.id)
      .where(sql`${table.favourite}`),
    index('stories_by_deadline')
      .on(table.deadlineAt)
      .where(sql`${table.deadlineAt} is not null`),
    index('stories_by_previous_part')
      .on(table.sequelOf)
      .where(sql`${table.sequelOf} is not null`),
    check(
      'stories_unfinished_have_a_deadline',
      sql`(${table.status} in ('ready', 'failed')) = (${table.deadlineAt} is null)`,
    ),
  ],
);

const parentStory = () =>
  uuid()
    .notNull()
    .references(() => stories.id, { onDelete: 'cascade' });

/** These rows go with their story. A second foreign key would deadlock a save against the account's deletion. */
const storyOwner = () => uuid().notNull();

export const storyParagraphs = pgTable(
  'story_paragraphs',
  {
    storyId: parentStory(),
    index: smallint().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storyId, table.index] })],
);

export const playbackProgress = pgTable(
  'playback_progress',
  {
    accountId: storyOwner(),
    storyId: parentStory().primaryKey(),
    positionSec: integer().notNull(),
    /** When it was heard, which may be long before it was sent. */
    updatedAt: momentColumn().notNull(),
  },
  (table) => [index('playback_progress_by_account').on(table.accountId, table.updatedAt)],
);

export const storyReports = pgTable(
  'story_reports',
  {
    id: idColumn(),
    accountId: storyOwner(),
    storyId: parentStory(),
    reason: reportReasonEnum().notNull(),
    note: text().notNull().default(''),
    createdAt: nowColumn(),
  },
  (table) => [
    index('story_reports_by_account').on(table.accountId),
    index('story_reports_by_story').on(table.storyId),
  ],
);
