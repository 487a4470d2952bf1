import { availableParallelism } from 'node:os';

import type { Passage, Storyteller } from '@shared/storyteller';

import { countWords } from '../safety/count-words';
import { createWorkerPool } from '../worker-pool';
import type { EncodedSpeech, EncodeTask } from './encoder-worker';
import type { Ending } from './mastering';
import { untilAborted } from './until-aborted';

/** Four times a brisk reader. Audio that is shorter than this allows has lost words. */
const MAX_WORDS_PER_SEC = 12;
const SAMPLE_RATES = { min: 8_000, max: 192_000 };

// Logs keep an error's class, never its message.
class UnusableSampleRateError extends Error {}
class SpeechTooShortError extends Error {}

/** One passage as an MP3 at the common level, which can be joined to any other. */
type Say = (passage: Passage, ending: Ending) => Promise<Buffer>;

export interface Narrator {
  /** Passages are spoken in order, while earlier ones are encoded. */
  begin(signal: AbortSignal): Say;
  close(): Promise<void>;
}

export function createNarrator(storyteller: Pick<Storyteller, 'narrate' | 'passagesAtOnce'>): Narrator {
  const encoders = createWorkerPool<EncodeTask, EncodedSpeech>(import.meta.url, 'encoder-worker', {
    minThreads: 1,
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: 60_000,
  });

  async function speak(passage: Passage, signal: AbortSignal) {
    signal.throwIfAborted();
    const { samples, sampleRate } = await storyteller.narrate(passage, { signal });
    if (!(sampleRate >= SAMPLE_RATES.min && sampleRate <= SAMPLE_RATES.max))
      throw new UnusableSampleRateError();
    // A copy: the storyteller may reuse its buffer, or have handed over a view of a far larger one.
    return { samples: samples.slice(), sampleRate };
  }

  return {
    begin(signal) {
      const latest: Promise<unknown>[] = [];
      return async (passage, ending) => {
        const turn = latest.length >= (storyteller.passagesAtOnce ?? 1) ? latest.shift() : undefined;
        const speaking = Promise.resolve(turn).then(() => untilAborted(speak(passage, signal), signal));
        latest.push(speaking);
        const speech = await speaking;
        const { mp3, speechSec } = await encoders.run(
          { speech, ending },
          { transferList: [speech.samples.buffer] },
        );
        if (speechSec * MAX_WORDS_PER_SEC < countWords(passage.text, passage.language))
          throw new SpeechTooShortError();
        return Buffer.from(mp3);
      };
    },
    close: () => encoders.close({ force: true }),
  };
}
