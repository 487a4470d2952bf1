import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { languages } from '@shared/enums';
import { seededRandom } from '@shared/random';
import type { Storyteller } from '@shared/storyteller';

import { writerFile } from './model-files';
import { startNarrator } from './narration/narrator';
import { type ModelProcess, startModelProcess } from './process/model-process';
import { readSettings, type Settings } from './settings';
import { wordsOf } from './words';
import { writeStory } from './writing/write-story';
import type { WriterService } from './writing/writer-service';
import { createWritingFirst } from './writing-first';

/** Up to this length a passage may be a preview that a parent is waiting for, so it is never held back. */
const PREVIEW_WORDS = 30;
/** Four sentences on a core each finish much sooner than one after another on four. Each narrator costs memory. */
const MAX_NARRATORS = 4;
/** Enough sentences to keep them all busy. */
const PASSAGES_AT_ONCE = 3;

async function startWriter(settings: Settings, source: string) {
  const { threads, gpu, mostStories } = settings;
  return startModelProcess<WriterService>({
    name: `The writer ${source}`,
    entry: new URL('writer-process.js', import.meta.url),
    setup: { modelPath: await writerFile(settings, source), threads, gpu, mostStories },
    // It stops by itself within a token. Killing it would take other families' stories along.
    graceMs: 20_000,
  });
}

export default async function createStoryteller(environment = process.env): Promise<Storyteller> {
  const settings = readSettings(environment);
  const writers = new Map<string, ModelProcess<WriterService>>();
  const closeWriters = () => Promise.all([...writers.values()].map((writer) => writer.close()));
  const writesOnCpu = () => [...writers.values()].some(({ info }) => !info.onGpu);

  async function startModels() {
    // An API-only process speaks previews, and writes nothing.
    const sources = new Set(settings.mostStories > 0 ? languages.map(settings.writerFor) : []);
    for (const source of sources) writers.set(source, await startWriter(settings, source));
    const narrators = writesOnCpu() ? Math.min(settings.threads, MAX_NARRATORS) : 1;
    return startNarrator(settings, new URL('voice-process.js', import.meta.url), narrators);
  }

  const narrator = await startModels().catch(async (error: unknown) => {
    await closeWriters();
    throw error;
  });
  const writingFirst = createWritingFirst();
  const sharesCores = writesOnCpu() && settings.threads * 2 > availableParallelism();

  return {
    voicesVersion: narrator.version,
    storiesAtOnce: Math.min(
      settings.mostStories,
      ...[...writers.values()].map(({ info }) => info.storiesAtOnce),
    ),
    passagesAtOnce: PASSAGES_AT_ONCE,
    writeStory(brief, options) {
      const writer = writers.get(settings.writerFor(brief.language));
      if (!writer) throw new Error('This process writes no stories, because STORY_WORKERS is 0.');
      return writeStory(brief, {
        accepts: options.accepts,
        isFast: writer.info.onGpu,
        random: seededRandom(randomUUID()),
        complete: (request) => writingFirst.write(writer.call(request, options.signal)),
      });
    },
    async narrate(passage, { signal }) {
      if (sharesCores && wordsOf(passage.text).length > PREVIEW_WORDS) await writingFirst.untilQuiet(signal);
      return narrator.narrate(passage, signal);
    },
    async close() {
      await Promise.all([closeWriters(), narrator.close()]);
    },
  };
}
