import { setImmediate as nextTurn } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { followStory } from '@/lib/api/story-stream';

import { refuse, signInToScriptedServer, tokensNamed } from './scripted-server';

const events = [
  { event: 'status', data: { status: 'writing', failureReason: null } },
  { event: 'title', data: { text: 'مريم والبذرة' } },
  ...['بعد المطر', 'बारिश के बाद', '雨停了 🌙'].map((text, index) => ({
    event: 'paragraph',
    data: { index, text },
  })),
  { event: 'status', data: { status: 'ready', failureReason: null } },
];

const wireAfter = (lastEventId = 0) =>
  Buffer.from(
    events
      .map(({ event, data }, index) => `id: ${index + 1}\nevent: ${event}\ndata: ${JSON.stringify(data)}\n\n`)
      .slice(lastEventId)
      .join(':\n\n'),
  );

function followToTheEnd() {
  const heard = [];
  return new Promise((resolve, reject) =>
    followStory('story', {
      onEvent: (event) => heard.push(event) && event.data.status === 'ready' && resolve(heard),
      onGone: reject,
    }),
  );
}

test('wherever a proxy cuts the stream, even inside a letter, each event arrives once', async () => {
  const { app } = await signInToScriptedServer();
  let cutAt;
  app.get('/stories/story/stream', (request, response) => {
    if (cutAt === undefined) return response.end(wireAfter(request.get('last-event-id')));
    response.write(wireAfter().subarray(0, cutAt), () => response.socket.end());
    cutAt = undefined;
  });

  await fc.assert(
    fc.asyncProperty(fc.nat(wireAfter().length - 1), async (byte) => {
      cutAt = byte;
      expect(await followToTheEnd()).toEqual(events);
    }),
    { seed: 7, numRuns: 20 },
  );
});

test('letters that arrive a byte at a time come out whole', async () => {
  const { app } = await signInToScriptedServer();
  app.get('/stories/story/stream', async (_, response) => {
    for (const byte of wireAfter()) await nextTurn(response.write(Buffer.of(byte)));
    response.end();
  });

  expect(await followToTheEnd()).toEqual(events);
});

test('it carries on through a 502 and an expired token', async () => {
  const { app } = await signInToScriptedServer();
  const answers = [
    (response) => response.status(502).send('Bad Gateway'),
    (response) => refuse(response, 'unauthorized'),
    (response) => response.end(wireAfter()),
  ];
  app.post('/auth/refresh', (_, response) => response.json(tokensNamed('new')));
  app.get('/stories/story/stream', (_, response) => answers.shift()(response));

  expect(await followToTheEnd()).toEqual(events);
});

test('a deleted story ends the following', async () => {
  const { app } = await signInToScriptedServer();
  app.get('/stories/story/stream', (_, response) => refuse(response, 'not_found'));
  const onGone = vi.fn();

  followStory('story', { onEvent: vi.fn(), onGone });

  await vi.waitFor(() => expect(onGone).toHaveBeenCalledOnce(), 30_000);
});

test('leaving closes the connection', async () => {
  const { app } = await signInToScriptedServer();
  const onClose = vi.fn();
  app.get('/stories/story/stream', (_, response) => {
    response.on('close', onClose).write('event: reset\ndata: {}\n\n');
  });

  const leave = followStory('story', { onEvent: () => leave(), onGone: vi.fn() });

  await vi.waitFor(() => expect(onClose).toHaveBeenCalledOnce(), 30_000);
});
