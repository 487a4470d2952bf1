import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createTestStoryteller } from '@/test/storyteller';
import { createTestDatabase } from '@/test/support/database';
import { startTestServer, type TestServer } from '@/test/support/server';

import { addChild, dumpTables, orderStory, readyStory, takeCode, times, untilStory } from './support';

it('leaves nothing of a family that is deleted in mid-story', async () => {
  const storyteller = createTestStoryteller();
  const database = await createTestDatabase();
  const server = await startTestServer({ database, storyteller });
  onTestFinished(() => server.stop().then(database.drop));

  const parent = await server.signUp();
  const child = await addChild(parent, {
    name: 'Zubaida',
    spokenName: 'Zoobayda',
    description: 'Keeps snails',
  });
  const story = await readyStory(parent, child.id, { theme: 'A lighthouse' });
  await parent.buy('pack_5');
  await parent.put(`/stories/${story.id}/progress`, { positionSec: 5 });
  await parent.post(`/stories/${story.id}/reports`, { reason: 'other', note: 'Too long' });
  await parent.post('/account/email-code', { email: 'next@example.com', currentPassword: parent.password });
  storyteller.set({ hang: 'writing', afterParagraphs: 2, deaf: true });
  const { body: unfinished } = await orderStory(parent, child.id, { sequelOf: story.id });
  await untilStory(parent, unfinished.id, { paragraphCount: 2 });
  const stream = await parent.fetch(`/stories/${unfinished.id}/stream`);

  const traces = [
    parent.accountId,
    parent.email,
    'Zubaida',
    'Zoobayda',
    'snails',
    'lighthouse',
    'dev.pack_5',
  ];
  const tracesIn = (tables) => traces.filter((trace) => JSON.stringify(tables).includes(trace));
  expect(tracesIn(await dumpTables(database))).toEqual(traces);

  expect((await parent.delete('/account')).status).toBe(204);
  expect(tracesIn(await dumpTables(database))).toEqual([]);
  expect((await parent.get('/stories')).status).toBe(401);
  expect((await server.api.post('/auth/refresh', { refreshToken: parent.refreshToken })).status).toBe(401);
  expect(await stream.text()).not.toContain('"ready"');

  // The storyteller finishes late, and must bring nothing back.
  storyteller.set({});
  await server.stop();
  const tables = await dumpTables(database);
  expect(tracesIn(tables)).toEqual([]);
  const filled = Object.keys(tables).filter((name) => name.startsWith('public.') && tables[name].length > 0);
  expect(filled.sort()).toEqual(['public.free_grants', 'public.rate_limits', 'public.redeemed_transactions']);
});

describe('after deletion', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
    return server.stop;
  });

  it.each([
    ['same@example.com', 'same@example.com', 0],
    ['case@example.com', 'CASE@Example.com', 0],
    ['tag@example.com', 'tag+again@example.com', 0],
    ['d.ots@gmail.com', 'dot.s+x@googlemail.com', 0],
    ['d.ots@example.com', 'dots@example.com', 3],
  ])('of %s, %s starts with %i credits and no stories', async (first, second, credits) => {
    await (await server.signUp({ email: first })).delete('/account');
    const parent = await server.signUp({ email: second });
    expect(await parent.balance()).toBe(credits);
    expect((await parent.get('/stories')).body.items).toEqual([]);
  });

  it('an address that the account had changed to gets no free credits', async () => {
    const parent = await server.signUp();
    const email = 'changed@example.com';
    await parent.post('/account/email-code', { email, currentPassword: parent.password });
    await parent.post('/account/email', { email, code: await takeCode(server.mails, email) });
    await parent.delete('/account');
    expect(await (await server.signUp({ email })).balance()).toBe(0);
    expect(await (await server.signUp({ email: parent.email })).balance()).toBe(0);
  });

  it('requests that raced with it have neither failed the server nor left a row', async () => {
    for (let round = 0; round < 8; round++) {
      const parent = await server.signUp();
      const child = await addChild(parent);
      const { body: story } = await orderStory(parent, child.id);
      const acts = [
        () => orderStory(parent, child.id),
        () => parent.buy('pack_1'),
        () => parent.post('/children', { name: 'Isa', age: 3, gender: 'boy' }),
        () => parent.post(`/stories/${story.id}/reports`, { reason: 'other' }),
        () => parent.put(`/stories/${story.id}/progress`, { positionSec: 1 }),
        () => parent.post('/auth/refresh', { refreshToken: parent.refreshToken }),
        () => parent.post('/auth/login', { email: parent.email, password: parent.password }),
      ];
      const answers = await times(28, (index) =>
        index === 8 + round ? parent.delete('/account') : acts[index % acts.length](),
      );
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      expect(JSON.stringify(await dumpTables(server.database))).not.toContain(parent.accountId);
    }
  });
});
