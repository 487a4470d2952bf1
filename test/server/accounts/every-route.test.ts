import { randomUUID } from 'node:crypto';

import { beforeAll, expect, it } from 'vitest';

import openapi from '@/docs/openapi.json';
import { describeApi } from '@/scripts/openapi';
import { startTestServer, type TestServer } from '@/test/support/server';
import { errorBodySchema } from '@shared/contracts/errors';

import { addChild, orderStory, readyStory } from './support';

let server: TestServer;
let parent, child, story;
beforeAll(async () => {
  server = await startTestServer();
  parent = await server.signUp();
  child = await addChild(parent);
  story = await readyStory(parent, child.id);
  return server.stop;
});

/** One valid value for every field of every route. */
const validBody = () => ({
  ...{ email: 'someone@example.com', password: 'a quiet garden', currentPassword: 'a slip', code: '000000' },
  ...{ refreshToken: 'x', uiLanguage: 'en', productId: 'pack_1', storeTransactionId: 'x' },
  ...{
    name: 'Maryam',
    age: 6,
    gender: 'girl',
    description: '',
    spokenName: 'Maryam',
    field: 'theme',
    text: 'Cats',
  },
  ...{ childIds: [randomUUID()], valueIds: ['patience'], challengeId: null, theme: 'Cats', sequelOf: null },
  ...{ childNames: [], language: 'en', voice: 'warm', favourite: true, reason: 'other', note: '' },
  ...{ positionSec: 1, ageMs: 0 },
});

const pathOf = ({ path }, id = path.startsWith('/children') ? child.id : story.id) =>
  path.replace(':voice', 'warm').replace(/:\w+/, id);
const call = (client, route, path = pathOf(route), change = {}) =>
  client.send(route.method.toUpperCase(), path, route.body && { ...validBody(), ...change });

async function expectOfEach(routes, check) {
  expect(routes.length).toBeGreaterThan(1);
  for (const route of routes)
    await check(route, (value) => expect.soft(value, `${route.method} ${route.path}`));
}
const withIds = () => server.routes.filter(({ path }) => path.includes(':id'));
const withJson = () => server.routes.filter(({ body, form }) => body && !form);

it('needs a token everywhere but in sign-in, health and the public pages', () =>
  expectOfEach(
    server.routes.filter(({ path }) => !/^\/(auth\/.*|health|privacy|delete-account)$/.test(path)),
    async (route, check) => check((await call(server.api, route)).status).toBe(401),
  ));

it('answers 404 to another account’s id, exactly as to an unknown one', async () => {
  const stranger = await server.signUp();
  await expectOfEach(withIds(), async (route, check) => {
    const { body } = await call(stranger, route, pathOf(route, randomUUID()));
    check(await call(stranger, route)).toMatchObject({ status: 404, body });
  });
  expect((await orderStory(stranger, child.id)).status).toBe(404);
  expect((await orderStory(stranger, (await addChild(stranger)).id, { sequelOf: story.id })).status).toBe(
    404,
  );
  expect((await parent.get(`/stories/${story.id}`)).body).toEqual(story);
});

it.each(['nope', '%00', '%E0%A4%A', '%ED%A0%80', '1'.repeat(4000)])('refuses bad id %#', (id) =>
  expectOfEach(withIds(), async (route, check) => {
    const { status, body } = await call(parent, route, pathOf(route, id));
    check(status).toBeOneOf([400, 404]);
    check(errorBodySchema.safeParse(body).success).toBe(true);
  }),
);

it.each([
  ['oversized', JSON.stringify({ name: 'a'.repeat(100_000) }), {}, 413],
  ['deeply nested', '['.repeat(15_000) + ']'.repeat(15_000), {}, 400],
  ['cut short', '{"name":', {}, 400],
  ['null', 'null', {}, 400],
  ['not JSON', 'name=x', { 'content-type': 'text/plain' }, 400],
  ['in an unknown charset', '{}', { 'content-type': 'application/json; charset=klingon' }, 400],
  ['falsely compressed', '{}', { 'content-encoding': 'gzip' }, 400],
])('refuses a body that is %s', (_, body, headers, status) =>
  expectOfEach(withJson(), async (route, check) => {
    const response = await parent.fetch(pathOf(route), {
      method: route.method.toUpperCase(),
      headers: { 'content-type': 'application/json', ...headers },
      body,
    });
    check(response.status).toBe(status);
    check(errorBodySchema.safeParse(await response.json()).success).toBe(true);
  }),
);

it.each([['a\0b'], ['a\ud800b'], [['a\0b']], [1e300], [-1], [{ toString: 1 }], ['a'.repeat(20_000)]])(
  'refuses bad value %# in every field of every body',
  (value) =>
    expectOfEach(withJson(), async (route, check) => {
      for (const field of Object.keys((route.body.options?.[0] ?? route.body).shape)) {
        const { status, body } = await call(parent, route, pathOf(route), { [field]: value });
        check({ status, field: body?.error?.field }).toEqual({ status: 400, field });
      }
    }),
);

it.each(['%00', '%FF%00', 'a'.repeat(3000)])('refuses bad value %# in every query', (value) =>
  expectOfEach(
    server.routes.filter(({ query, signedIn }) => query && signedIn),
    async (route, check) => {
      for (const name of Object.keys(route.query.shape)) {
        check((await parent.get(`${route.path}?${name}=${value}`)).status).toBe(400);
      }
    },
  ),
);

it.each(['bytes=999999999-', 'bytes=9-1', 'bytes=a-b', 'nonsense'])('refuses the Range %s', async (range) => {
  const { status } = await parent.get(`/stories/${story.id}/audio`, undefined, { range });
  expect(status).toBeOneOf([400, 416]);
});

it('is described by docs/openapi.json (`npm run openapi` rewrites it)', () => {
  expect(openapi).toEqual(describeApi(server.routes));
});
