import { customType, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { languageEnum, voiceEnum } from './columns';
import { stories } from './stories';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const storyAudio = pgTable('story_audio', {
  storyId: uuid()
    .primaryKey()
    .references(() => stories.id, { onDelete: 'cascade' }),
  /** A migration sets STORAGE EXTERNAL, so that reading a slice does not read the whole. */
  mp3: bytea().notNull(),
});

export const voicePreviews = pgTable(
  'voice_previews',
  {
    voice: voiceEnum().notNull(),
    language: languageEnum().notNull(),
    voicesVersion: text().notNull(),
    mp3: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.voice, table.language, table.voicesVersion] })],
);
