import { setTimeout as sleep } from 'node:timers/promises';

import { createWorkerPool } from '@/server/worker-pool';
import type { Passage, Speech, Storyteller } from '@shared/storyteller';

import { composeStory } from './compose-story';
import { respell } from './respell';

/** About a second a paragraph: slow enough to watch, and quick enough to develop with. */
const PAUSE_BEFORE_PART_MS = 900;

/** Tells prepared stories in robotic voices, with nothing to download. */
export default async function createSampleStoryteller({ pauses = true } = {}): Promise<
  Storyteller & Required<Pick<Storyteller, 'close'>>
> {
  const speakers = createWorkerPool<Passage, Speech>(import.meta.url, 'speech-worker', {
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
  });

  return {
    voicesVersion: 'sample-1',

    async *writeStory(brief, { signal }) {
      const { title, paragraphs } = composeStory(brief);
      for (const [index, text] of [title, ...paragraphs].entries()) {
        if (pauses) await sleep(PAUSE_BEFORE_PART_MS, undefined, { signal });
        signal.throwIfAborted();
        yield { kind: index === 0 ? 'title' : 'paragraph', text };
      }
    },

    narrate: (passage, { signal }) =>
      speakers.run({ ...passage, text: respell(passage.text, passage.language) }, { signal }),

    close: () => speakers.destroy(),
  };
}
