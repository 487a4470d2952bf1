import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '@/test/support/database';
import { startTestServer } from '@/test/support/server';
import { startServerProcess } from '@/test/support/server-process';

import { dumpTables, times } from './support';

let database;
beforeAll(async () => {
  database = await createTestDatabase();
  await (await startTestServer({ database })).stop();
  return database.drop;
});
beforeEach(() => database.query('delete from rate_limits').then(() => {}));

const twice = { requests: 2, minutes: 10 };
async function start(rateLimits, config = {}) {
  const server = await startTestServer({ database, rateLimits, config: { storyWorkers: 0, ...config } });
  onTestFinished(server.stop);
  return server;
}

const stranger = { email: 'nobody@example.com', password: 'not this one', code: '000000' };

it.each([
  ['signup', '/auth/signup', { ...stranger, email: 'new@example.com' }],
  ['login', '/auth/login', stranger],
  ['passwordTry', '/auth/login', stranger],
  ['passwordTry', '/account/password', { currentPassword: 'a slip', password: 'a new lantern' }],
  ['codeRequest', '/auth/reset-code', stranger],
  ['codeToMailbox', '/auth/reset-code', stranger],
  ['codeToMailbox', '/account/email-code', { ...stranger, currentPassword: 'a quiet garden' }],
  ['codeTry', '/auth/reset-password', stranger],
  ['codeTry', '/account/email', stranger],
  ['codeTryOnAddress', '/auth/reset-password', stranger],
  ['voicePreview', '/voices/warm/preview', { language: 'en' }],
  ['namePreview', '/voices/warm/name-preview', { language: 'en', spokenName: 'Maryam' }],
  ['contentCheck', '/content-checks', { field: 'name', text: 'Maryam' }],
])('holds the %s limit on %s, until its time has passed', async (name, path, body) => {
  const server = await start({ [name]: twice });
  const client = path.startsWith('/auth') ? server.api : await server.signUp();

  const refused = (await times(3, () => client.post(path, body))).filter(({ status }) => status === 429);

  expect(refused.map(({ body }) => body.error.code)).toEqual(['rate_limited']);
  expect(Number(refused[0].headers.get('retry-after'))).toSatisfy(
    (seconds) => seconds > 400 && seconds <= 600,
  );
  await database.query('update rate_limits set expire = expire - 600000');
  expect((await client.post(path, body)).status).not.toBe(429);
});

it('counts across processes, under keys that name nobody', async () => {
  const rateLimits = { login: { requests: 10, minutes: 10 } };
  const server = await start(rateLimits);
  const other = await startServerProcess({ database, rateLimits, config: { storyWorkers: 0 } });
  onTestFinished(() => other.kill());

  const answers = await times(18, (index) => (index % 2 ? server : other).api.post('/auth/login', stranger));

  expect(answers.filter(({ status }) => status === 429)).toHaveLength(8);
  expect((await dumpTables(database))['public.rate_limits'].join()).not.toMatch(/127\.0|example/);
});

describe('a forwarded address', () => {
  async function limited(trustProxy, addresses) {
    const { api } = await start({ login: twice }, { trustProxy });
    let answer;
    for (const address of addresses)
      answer = await api.post('/auth/login', stranger, { 'x-forwarded-for': address });
    return answer.status === 429;
  }

  it('is ignored without TRUST_PROXY', async () => {
    expect(await limited(0, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toBe(true);
  });

  it('tells clients apart under TRUST_PROXY', async () => {
    expect(await limited(1, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toBe(false);
  });

  it('counts only as far as the trusted hops', async () => {
    expect(await limited(1, ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', '::ffff:192.0.2.9'])).toBe(true);
  });

  it('counts one IPv6 network as one client', async () => {
    expect(await limited(1, ['2001:db8::1', '2001:db8::2', '2001:db8::3:4'])).toBe(true);
  });
});
