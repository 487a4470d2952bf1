import { availableParallelism, homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import type { Language } from '@shared/enums';

const DEFAULT_WRITER = 'hf:google/gemma-4-E2B-it-qat-q4_0-gguf/gemma-4-E2B_q4_0-it.gguf';
/** Both runtimes wait on memory beyond this, and further threads only get in each other's way. */
const MAX_DEFAULT_THREADS = 8;

const schema = z.object({
  STORYTELLER_MODELS_DIR: z.string().default(join(homedir(), '.cache', 'layluna', 'models')),
  STORYTELLER_WRITER: z.string().default(DEFAULT_WRITER),
  STORYTELLER_VOICES: z.enum(['best', 'kokoro', 'supertonic']).default('best'),
  STORYTELLER_GPU: z.enum(['auto', 'off']).default('auto'),
  STORYTELLER_THREADS: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(availableParallelism(), MAX_DEFAULT_THREADS)),
  STORY_WORKERS: z.coerce.number().int().min(0).default(2),
  HF_ENDPOINT: z.url().default('https://huggingface.co'),
  HF_TOKEN: z.string().optional(),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = schema.safeParse(given);
  if (error) throw new Error(`A storyteller setting is wrong.\n${z.prettifyError(error)}`);

  return {
    modelsDir: resolve(data.STORYTELLER_MODELS_DIR),
    hub: { url: data.HF_ENDPOINT.replace(/\/$/, ''), token: data.HF_TOKEN },
    writerFor: (language: Language) =>
      given[`STORYTELLER_WRITER_${language.toUpperCase()}`] ?? data.STORYTELLER_WRITER,
    voices: data.STORYTELLER_VOICES,
    gpu: data.STORYTELLER_GPU === 'auto',
    threads: data.STORYTELLER_THREADS,
    mostStories: data.STORY_WORKERS,
  };
}
