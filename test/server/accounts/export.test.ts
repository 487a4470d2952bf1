import { beforeAll, expect, it } from 'vitest';

import { startTestServer, type TestServer } from '@/test/support/server';
import { dataExportSchema } from '@shared/contracts/data-export';

import { addChild, readyStory } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it('exports all of a family’s data, with no secret and nothing of another family', async () => {
  await addChild(await server.signUp(), { name: 'Zubaida' });
  const parent = await server.signUp();
  const story = await readyStory(parent, (await addChild(parent, { description: 'Keeps snails' })).id);
  await parent.buy('pack_5');
  await parent.put(`/stories/${story.id}/progress`, { positionSec: 5 });
  await parent.post(`/stories/${story.id}/reports`, { reason: 'other', note: 'Too long' });

  const { body } = await parent.get('/account/export');

  expect(dataExportSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({
    account: { authSubject: parent.email, creditBalance: 7 },
    children: [{ name: 'Maryam', description: 'Keeps snails' }],
    stories: [{ title: story.title, text: story.text, positionSec: 5 }],
    reports: [{ note: 'Too long' }],
    credits: [{ delta: 5 }, { delta: -1 }, { delta: 3 }],
    purchases: [{ productId: 'pack_5' }],
  });
  expect(JSON.stringify(body)).not.toMatch(/Zubaida|\$2b\$/);
});
