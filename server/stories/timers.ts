import { setTimeout } from 'node:timers/promises';

/** False if the signal cut the wait short. */
export const pause = (ms: number, signal: AbortSignal) => setTimeout(ms, true, { signal }).catch(() => false);

/** Runs a loop until it is told to stop. Stopping waits for the loop's last turn. */
export function inBackground(loop: (stopping: AbortSignal) => Promise<void>) {
  const stopping = new AbortController();
  const finished = loop(stopping.signal);
  return {
    async stop() {
      stopping.abort();
      await finished;
    },
  };
}
