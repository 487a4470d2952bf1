import { sql } from 'drizzle-orm';
import { pgEnum, timestamp, uuid } from 'drizzle-orm/pg-core';

import { languages, voices } from '@shared/enums';

export const languageEnum = pgEnum('language', languages);
export const voiceEnum = pgEnum('voice', voices);

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, so that a moment survives the trip through a JavaScript Date. */
export const momentColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** `now()` is when the transaction began, which can be long before it got its lock. */
export const nowColumn = () =>
  momentColumn()
    .notNull()
    .default(sql`clock_timestamp()`);
