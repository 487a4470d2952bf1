import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { assertShipsNoStandIn } from './bundle-guard';

const OUTPUT = 'dist/app';

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const readOutput = (file: string): unknown => JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));

// --clear: Metro's cache would keep the API address of an earlier build.
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--clear',
    '--output-dir',
    OUTPUT,
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

for (const [platform, { bundle }] of Object.entries(
  metadataSchema.parse(readOutput('metadata.json')).fileMetadata,
)) {
  // Metro names each source from the project's root, with a leading slash.
  const sources = sourceMapSchema
    .parse(readOutput(`${bundle}.map`))
    .sources.map((source) => source.replace(/^\//, ''));
  if (!sources.includes('index.ts'))
    throw new Error(`The ${platform} source map does not name the app's entry.`);
  assertShipsNoStandIn(sources);
  const megabytes = statSync(path.join(OUTPUT, bundle)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, nothing from dev/ or test/`);
}
