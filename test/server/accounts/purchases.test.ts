import { randomUUID } from 'node:crypto';

import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { devTransactionId } from '@/dev/dev-transactions';
import { apiClient } from '@/test/support/api';
import { startTestServer, type TestServer } from '@/test/support/server';
import { startServerProcess } from '@/test/support/server-process';
import { creditsSchema } from '@shared/contracts/credits';
import { packCredits } from '@shared/enums';

import { times } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

const paidFor = (productId) => ({ productId, storeTransactionId: devTransactionId(productId, randomUUID()) });

it.each(Object.entries(packCredits))(
  'credits %s with %i, and shows it in the history',
  async (productId, credits) => {
    const parent = await server.signUp();
    expect((await parent.buy(productId)).body).toEqual({ credited: credits, balance: 3 + credits });
    expect(creditsSchema.parse((await parent.get('/credits')).body)).toMatchObject({
      balance: 3 + credits,
      items: [
        { reason: 'purchase', delta: credits, purchaseId: expect.any(String) },
        { reason: 'free_grant', delta: 3 },
      ],
    });
  },
);

it('credits once over 50 simultaneous replays, by two accounts, on two processes', async () => {
  const other = await startServerProcess({ database: server.database, config: { storyWorkers: 0 } });
  onTestFinished(() => other.kill());
  const [first, second] = [await server.signUp(), await server.signUp()];
  const callers = [first, second, first.at(other.url), second.at(other.url)];
  const claim = paidFor('pack_5');

  const answers = await times(50, (index) => callers[index % 4].post('/purchases', claim));

  expect(answers.map(({ body }) => body.credited).sort()).toEqual([...Array(49).fill(0), 5]);
  expect([await first.balance(), await second.balance()].sort()).toEqual([3, 8]);
});

it('credits nothing for a replay after deletion and a new sign-up', async () => {
  const parent = await server.signUp();
  const claim = paidFor('pack_20');
  await parent.post('/purchases', claim);
  await parent.delete('/account');
  const again = await server.signUp({ email: parent.email });
  expect((await again.post('/purchases', claim)).body).toEqual({ credited: 0, balance: 0 });
});

it('credits nothing for a replay after the secret has changed, which signs nobody out', async () => {
  const parent = await server.signUp();
  const claim = paidFor('pack_5');
  await parent.post('/purchases', claim);
  const rekeyed = await startTestServer({
    database: server.database,
    config: { appSecret: 'another secret' },
  });
  onTestFinished(rekeyed.stop);
  const { body: tokens } = await rekeyed.api.post('/auth/refresh', { refreshToken: parent.refreshToken });
  const { body } = await apiClient(rekeyed.url, tokens.accessToken).post('/purchases', claim);
  expect(body).toEqual({ credited: 0, balance: 8 });
});

it('credits what the verifier says was paid for, not what the client says', async () => {
  const parent = await server.signUp();
  const { body } = await parent.post('/purchases', {
    ...paidFor('pack_1'),
    productId: 'pack_20',
    credits: 20,
  });
  expect(body).toEqual({ credited: 1, balance: 4 });
});

it.each([
  ['denies it', { verify: async () => null }, 'purchase_not_verified'],
  ['fails', { verify: () => Promise.reject(new Error('The store is away')) }, 'purchases_unavailable'],
  ['names no known pack', { verify: async () => ({ productId: 'pack_999' }) }, 'purchases_unavailable'],
  ['is missing', undefined, 'purchases_unavailable'],
])('changes nothing when the verifier %s, and credits a later try', async (_, purchaseVerifier, code) => {
  const refusing = await startTestServer({ database: server.database, purchaseVerifier });
  onTestFinished(refusing.stop);
  const parent = await refusing.signUp();
  const claim = paidFor('pack_5');

  expect((await parent.post('/purchases', claim)).body.error.code).toBe(code);
  expect(await parent.balance()).toBe(3);
  expect((await parent.at(server.url).post('/purchases', claim)).body).toEqual({ credited: 5, balance: 8 });
});

it('pages through a long history without losing or repeating a row', async () => {
  const parent = await server.signUp();
  await times(120, () => parent.buy('pack_1'));
  const { body: first } = await parent.get('/credits');
  await parent.buy('pack_1');
  const { body: second } = await parent.get(`/credits?cursor=${first.nextCursor}`);

  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, first.balance]).toEqual([121, 121, 123]);
  expect(second.items.at(-1).reason).toBe('free_grant');
  expect(second.nextCursor).toBeUndefined();
});
