import { build } from 'esbuild';

import manifest from '../package.json';

await build({
  entryPoints: ['src/index.ts', 'src/writing/writer-process.ts', 'src/narration/voice-process.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  external: Object.keys(manifest.dependencies),
});
