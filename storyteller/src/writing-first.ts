import { setTimeout } from 'node:timers/promises';

/** Longer than the server takes to store a paragraph and ask for the next. */
const QUIET_MS = 400;

/** On a few cores, narration waits for the writer, whose deadline is much the shorter. */
export function createWritingFirst() {
  let writing = 0;
  let lastWrittenAt = -Infinity;

  return {
    async *write<T>(pieces: AsyncIterable<T>): AsyncIterable<T> {
      writing += 1;
      try {
        yield* pieces;
      } finally {
        writing -= 1;
        lastWrittenAt = performance.now();
      }
    },
    async untilQuiet(signal: AbortSignal) {
      while (writing > 0 || performance.now() - lastWrittenAt < QUIET_MS) {
        await setTimeout(QUIET_MS / 4, undefined, { signal });
      }
    },
  };
}
