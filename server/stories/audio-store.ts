import { eq, sql } from 'drizzle-orm';

import { storyAudio } from '@/drizzle/schema/audio';
import { stories } from '@/drizzle/schema/stories';

import type { Transaction } from '../db/database';
import type { Platform } from '../platform';
import { isOwnStory, noSuchStory, storyNotReady } from './ownership';

/** A whole story in one row would hold up every other request while it is parsed. */
const SLICE_BYTES = 256 * 1024;
const CONNECTIONS = 2;

export async function saveAudio(tx: Transaction, storyId: string, mp3: Buffer): Promise<void> {
  await tx.insert(storyAudio).values({ storyId, mp3 });
}

/** Reads on a pool of its own, so that downloads never starve the other routes. */
export function openAudioStore({ openPool }: Platform) {
  const db = openPool(CONNECTIONS);
  const id = sql.placeholder('id');
  const size = db
    .select({ bytes: sql<number | null>`octet_length(${storyAudio.mp3})` })
    .from(stories)
    .leftJoin(storyAudio, eq(storyAudio.storyId, stories.id))
    .where(isOwnStory(sql.placeholder('accountId'), id))
    .prepare('audio_size');
  const slice = db
    .select({
      base64: sql<string>`encode(substr(${storyAudio.mp3}, ${sql.placeholder('from')}, ${sql.placeholder('length')}), 'base64')`,
    })
    .from(storyAudio)
    .where(eq(storyAudio.storyId, id))
    .prepare('audio_slice');

  return {
    async byteLength(accountId: string, storyId: string): Promise<number> {
      const [story] = await size.execute({ accountId, id: storyId });
      if (!story) throw noSuchStory();
      if (story.bytes === null) throw storyNotReady();
      return story.bytes;
    },

    /** From `start` to `end`, both included. */
    async *read(storyId: string, { start, end }: { start: number; end: number }): AsyncGenerator<Buffer> {
      for (let offset = start; offset <= end; offset += SLICE_BYTES) {
        const length = Math.min(SLICE_BYTES, end + 1 - offset);
        const [row] = await slice.execute({ id: storyId, from: offset + 1, length });
        if (!row) throw noSuchStory();
        yield Buffer.from(row.base64, 'base64');
      }
    },
  };
}
