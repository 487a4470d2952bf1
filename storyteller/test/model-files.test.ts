import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeEach, expect, it } from 'vitest';

import { writerFile } from '../src/model-files';

let store;
let requests;

beforeEach(async () => {
  requests = 0;
  const hub = createServer((request, response) => {
    requests += 1;
    const found = request.url === '/maker/model/resolve/main/small/weights.gguf';
    response.writeHead(found ? 200 : 403, { 'content-length': 7 }).end(found ? 'weights' : 'refused');
  }).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const modelsDir = await mkdtemp(join(tmpdir(), 'layluna-hub-'));
  store = { modelsDir, hub: { url: `http://127.0.0.1:${hub.address().port}`, token: 'hub-secret' } };
  return async () => {
    hub.close().closeAllConnections();
    await rm(modelsDir, { recursive: true });
  };
});

it('downloads a model once, and never asks the hub again', async () => {
  const path = await writerFile(store, 'hf:maker/model/small/weights.gguf');
  expect(await readFile(path, 'utf8')).toBe('weights');

  requests = 0;
  expect(await writerFile(store, 'hf:maker/model/small/weights.gguf')).toBe(path);
  expect(requests).toBe(0);
});

it('says which file was refused, where it belongs and what to set, without the token', async () => {
  const { message } = await writerFile(store, 'hf:maker/gated/weights.gguf').catch((error) => error);
  expect(message).toContain('HTTP 403');
  expect(message).toContain(join(store.modelsDir, 'maker/gated/weights.gguf'));
  expect(message).toContain('STORYTELLER_WRITER');
  expect(message).not.toContain('hub-secret');
});
