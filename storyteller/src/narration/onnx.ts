import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { InferenceSession } from 'onnxruntime-node';
import type { z } from 'zod';

import type { Hardware } from './voice-service';

export async function openSession(path: string, { threads, gpu }: Hardware): Promise<InferenceSession> {
  const open = (executionProviders: string[]) =>
    InferenceSession.create(path, {
      executionProviders,
      intraOpNumThreads: threads,
      logSeverityLevel: 3,
      // Spinning threads would take the cores from the writer and the API.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    });
  // The runtime's CUDA libraries are an optional install, and only trying tells whether they are there.
  return gpu && existsSync('/dev/nvidiactl')
    ? open(['cuda', 'cpu']).catch(() => open(['cpu']))
    : open(['cpu']);
}

/** Runs a model that has one output, of floats. */
export async function infer(session: InferenceSession, feeds: InferenceSession.FeedsType) {
  const [tensor] = Object.values(await session.run(feeds));
  if (!(tensor?.data instanceof Float32Array)) throw new Error('the model gave no floating-point output');
  return { tensor, floats: tensor.data };
}

export async function readJson<T>(path: string, schema: z.ZodType<T>): Promise<T> {
  return schema.parse(JSON.parse(await readFile(path, 'utf8')));
}
