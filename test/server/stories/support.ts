import { MPEGDecoder } from 'mpg123-decoder';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createTestStoryteller } from '../../storyteller';
import type { Parent } from '../../support/api';
import type { TestDatabase } from '../../support/database';
import { startTestServer, type TestServer } from '../../support/server';
import type { StreamEvent } from '../../support/stories';

export const PATIENTLY = { timeout: 60_000 };

/** One server for the file, and for each test a new parent and a storyteller that behaves. */
export function storyWorld() {
  const world = { storyteller: createTestStoryteller(), server: {} as TestServer, parent: {} as Parent };
  beforeAll(async () => {
    world.server = await startTestServer({ storyteller: world.storyteller });
  });
  beforeEach(async () => {
    world.storyteller.set({});
    Object.assign(world.storyteller.calls, { briefs: [], passages: [], abortedHangs: 0 });
    world.parent = await world.server.signUp();
  });
  afterAll(() => {
    world.storyteller.set({});
    return world.server.stop();
  });
  return world;
}

export const outline = (events: StreamEvent[]) =>
  events.map(({ event, status, index }) => status ?? index ?? event);

export const paragraphsOf = (events: StreamEvent[]) =>
  events.filter(({ event }) => event === 'paragraph').map(({ text }) => text);

export async function ledgerOf(database: TestDatabase, storyId: string) {
  const rows = await database.query('select delta from credit_ledger where story_id = $1 order by delta', [
    storyId,
  ]);
  return rows.map(({ delta }) => delta);
}

export async function decodeMp3(mp3: Uint8Array) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(mp3);
  decoder.free();
  const [samples] = channelData;
  return {
    errors,
    seconds: samples.length / sampleRate,
    decibels(fromSec: number, toSec: number) {
      const stretch = samples.subarray(fromSec * sampleRate, toSec * sampleRate);
      return 10 * Math.log10(stretch.reduce((sum, sample) => sum + sample ** 2, 0) / stretch.length);
    },
  };
}
