import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '@/test/support/database';
import { startServerProcess } from '@/test/support/server-process';

import { addChild, orderStory, readyStory, takeCode, untilStory } from './support';

it('prints no token, address, child detail or story, even when the database and the storyteller quote them', async () => {
  const database = await createTestDatabase();
  const server = await startServerProcess({ database });
  onTestFinished(() => server.kill().then(database.drop));

  const parent = await server.signUp();
  const details = { name: 'Zubaida', age: 6, gender: 'girl', description: 'Keeps snails' };
  const child = await addChild(parent, details);
  const story = await readyStory(parent, child.id, { theme: 'A lighthouse' });
  await parent.get('/stories?q=Zubaida');
  await parent.get('/Zubaida');
  await parent.get('/stories/Zubaida%');
  await parent.fetch('/children', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{Zubaida',
  });
  await server.api.post('/auth/reset-code', { email: parent.email });
  const code = await takeCode(server.mails, parent.email);

  const failingStory = async () =>
    untilStory(parent, (await orderStory(parent, child.id)).body.id, { status: 'failed' });
  await server.storyteller.set({ fail: 'writing' });
  await failingStory();
  await server.storyteller.set({});

  const refuseWrites = (table) => database.query(`alter table ${table} add check (false) not valid`);
  await refuseWrites('story_paragraphs');
  await failingStory();
  await refuseWrites('children');
  await refuseWrites('accounts');
  const failures = [
    await parent.post('/children', details),
    await server.api.post('/auth/signup', { email: 'second@example.com', password: parent.password }),
  ];
  expect(failures.map(({ status }) => status)).toEqual([500, 500]);
  await server.kill('SIGTERM');

  const printed = server.logs.join('\n') + JSON.stringify(failures);
  expect(printed).toContain('"route":"/stories/:id"');
  expect(printed).toContain('"code":"23514"');
  const secrets = [parent.accessToken, parent.refreshToken, parent.password, '$2b$', `"${code}"`];
  const personal = ['example.com', '127.0.0.1', 'Zubaida', 'snails', 'lighthouse', story.text.slice(0, 25)];
  expect([...secrets, ...personal].filter((text) => printed.includes(text))).toEqual([]);
});
