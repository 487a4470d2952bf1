import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';
import { beforeEach, expect, it } from 'vitest';

import { startModelProcess } from '../src/process/model-process';
import { collect } from './support/briefs';

let model;
const ask = async () => (await collect(model.call('hello', new AbortController().signal)))[0];

beforeEach(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'layluna-process-'));
  const outfile = join(folder, 'process.mjs');
  await build({
    entryPoints: ['test/support/stubborn-process.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  model = await startModelProcess({
    name: 'The model',
    entry: pathToFileURL(outfile),
    setup: {},
    graceMs: 10,
  });
  return () => Promise.all([model.close(), rm(folder, { recursive: true })]);
});

it('replaces a process that ignores an abort, before the next call reaches it', async () => {
  const call = new AbortController();
  const pieces = model.call('hang', call.signal);
  const { value: first } = await pieces.next();
  await pieces.next();
  call.abort(new Error('Too late.'));

  await expect(pieces.next()).rejects.toThrow('Too late.');
  expect((await ask()).pid).not.toBe(first.pid);
});

it('turns the runtime’s telemetry off', async () => {
  expect((await ask()).telemetryOff).toBe('1');
});

it('outlives the stop signal that the server gets, so that stories can finish', async () => {
  const { pid } = await ask();
  process.kill(pid, 'SIGTERM');
  expect((await ask()).pid).toBe(pid);
});

it('stays closed', async () => {
  await model.close();
  await expect(ask()).rejects.toThrow(/closed/);
});
