import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@shared': fileURLToPath(new URL('../shared', import.meta.url)) } },
  // One file at a time: the model runtimes slow to a crawl when they compete for cores.
  test: { fileParallelism: false, testTimeout: 180_000, hookTimeout: 180_000 },
});
