import { cp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { assertShipsNoStandIn } from './bundle-guard';

const outdir = path.join(process.argv[2] ?? 'dist', 'server');

const workers = (await readdir('server', { recursive: true }))
  .filter((file) => file.endsWith('-worker.ts'))
  .map((file) => path.join('server', file));

await rm(outdir, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: ['server/main.ts', 'server/reports/list-reports.ts', ...workers],
  entryNames: '[name]',
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  keepNames: true,
  metafile: true,
  // Piscina starts threads from its own files, so it is copied whole. graphile-worker asks for
  // TypeScript only to read a configuration file, and is given none.
  external: ['piscina', 'typescript'],
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
  },
});
assertShipsNoStandIn(Object.keys(metafile.inputs));

await cp('drizzle/migrations', path.join(outdir, 'migrations'), { recursive: true });
await cp('node_modules/piscina', path.join(outdir, 'node_modules/piscina'), { recursive: true });
console.log(`Built the server into ${outdir}.`);
