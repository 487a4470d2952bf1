import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { startTestServer, type TestServer } from '@/test/support/server';
import { accountSchema } from '@shared/contracts/account';

import { dumpTables, times } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

const login = (email, password) => server.api.post('/auth/login', { email, password });

describe('signing up', () => {
  it('gives three free credits, and stories in the parent’s language', async () => {
    const parent = await server.signUp({ uiLanguage: 'ar' });
    expect(accountSchema.strict().parse((await parent.get('/account')).body)).toMatchObject({
      authSubject: parent.email,
      creditBalance: 3,
      freeCreditsGranted: true,
      uiLanguage: 'ar',
      defaultStoryLanguage: 'ar',
    });
  });

  it('ignores an address’s case and outer spaces', async () => {
    const { password } = await server.signUp({ email: ' Amina@Example.com ' });
    expect((await login('AMINA@example.COM\n', password)).status).toBe(200);
    const again = await server.api.post('/auth/signup', { email: 'amina@example.com', password });
    expect(again).toMatchObject({ status: 409, body: { error: { code: 'email_taken', field: 'email' } } });
  });

  it('makes one account out of ten simultaneous tries', async () => {
    const body = { email: 'twice@example.com', password: 'a quiet garden' };
    const answers = await times(10, () => server.api.post('/auth/signup', body));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  });

  it('grants once when ten plus-tags of one address sign up together', async () => {
    const parents = await times(10, (index) => server.signUp({ email: `tagged+${index}@example.com` }));
    const balances = await Promise.all(parents.map((parent) => parent.balance()));
    expect(balances.filter(Boolean)).toEqual([3]);
  });
});

describe('the account', () => {
  it('takes new settings, and nothing else', async () => {
    const parent = await server.signUp();
    const { body } = await parent.patch('/account', {
      defaultVoice: 'wise',
      creditBalance: 99,
      authSubject: 'x@y.zz',
    });
    expect(body).toMatchObject({ defaultVoice: 'wise', creditBalance: 3, authSubject: parent.email });
    expect((await parent.patch('/account', {})).body).toEqual(body);
  });
});

describe('passwords', () => {
  it.each(['a', 'م', 'क', '月', '🌙'])('count every one of 128 characters like %s', async (character) => {
    const { email, password } = await server.signUp({ password: character.repeat(128) });
    expect((await login(email, password)).status).toBe(200);
    expect((await login(email, `${character.repeat(127)}b`)).status).toBe(401);
  });

  it.each([
    [7, 'too_short'],
    [129, 'too_long'],
  ])('of %i characters are refused', async (length, reason) => {
    const answer = await server.api.post('/auth/signup', {
      email: 'a@example.com',
      password: '🌙'.repeat(length),
    });
    expect(answer).toMatchObject({ status: 400, body: { error: { field: 'password', reason } } });
  });

  it('match however a keyboard composes their accents', async () => {
    const { email } = await server.signUp({ password: 'crème brûlée'.normalize('NFD') });
    expect((await login(email, 'crème brûlée'.normalize('NFC'))).status).toBe(200);
  });

  it('and refresh tokens are stored only as hashes', async () => {
    const { refreshToken, email } = await server.signUp({ password: 'unmistakable' });
    const stored = JSON.stringify(await dumpTables(server.database));
    expect(stored).toContain(email);
    expect(stored).not.toContain('unmistakable');
    expect(stored).not.toContain(refreshToken);
  });

  it('are refused in the same words for an unknown address', async () => {
    const { email } = await server.signUp();
    const [known, unknown] = [
      await login(email, 'not this one'),
      await login('nobody@example.com', 'not this one'),
    ];
    expect(known.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  it.each(['a known', 'an unknown'])('are hashed for %s address while other requests go on', async (kind) => {
    const slow = await startTestServer({ database: server.database, passwordCost: 14 });
    onTestFinished(slow.stop);
    const email = kind === 'a known' ? (await slow.signUp()).email : 'nobody@example.com';
    await slow.api.get('/health');

    let hashing = true;
    const attempt = slow.api
      .post('/auth/login', { email, password: 'not this one' })
      .finally(() => (hashing = false));
    let answeredMeanwhile = 0;
    for (; hashing; answeredMeanwhile++) await slow.api.get('/health');

    expect((await attempt).status).toBe(401);
    expect(answeredMeanwhile).toBeGreaterThan(25);
  });
});
