import { raceSignal } from 'race-signal';

import { createLender } from '../lending';
import { type ModelProcess, type Options, startModelProcess } from './model-process';
import type { Service } from './protocol';

/** Copies of one model. Each has one call at a time, so that ending a process never costs another call anything. */
export async function startProcessPool<S extends Service>(size: number, options: Options<S>) {
  const all: ModelProcess<S>[] = [];
  const close = () => Promise.all(all.map((each) => each.close()));
  try {
    while (all.length < size) all.push(await startModelProcess(options));
  } catch (error) {
    await close();
    throw error;
  }

  const lend = createLender(all);

  async function runOnIdle(request: S['request'], signal: AbortSignal) {
    const { item: taken, release } = await lend();
    try {
      const pieces: S['piece'][] = [];
      for await (const piece of taken.call(request, signal)) pieces.push(piece);
      return pieces;
    } finally {
      release();
    }
  }

  return {
    close,
    run(request: S['request'], shared: AbortSignal) {
      // A signal of its own, because Node warns of a leak when a dozen calls listen to one.
      const signal = AbortSignal.any([shared]);
      return raceSignal(runOnIdle(request, signal), signal);
    },
  };
}
