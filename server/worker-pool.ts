import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Piscina } from 'piscina';

/** Threads that run the file beside the caller: its source, or in a build its own bundle. */
export function createWorkerPool<Task, Result>(
  callerUrl: string,
  name: `${string}-worker`,
  options?: ConstructorParameters<typeof Piscina>[0],
) {
  const filename = fileURLToPath(new URL(name + extname(callerUrl), callerUrl));
  return new Piscina<Task, Result>({ ...options, filename });
}
