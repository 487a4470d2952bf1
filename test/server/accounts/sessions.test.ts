import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { apiClient } from '@/test/support/api';
import { startTestServer, type TestServer } from '@/test/support/server';
import { startServerProcess } from '@/test/support/server-process';

import { times } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

const refresh = ({ refreshToken }, api = server.api) => api.post('/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }) =>
  (await apiClient(server.url, accessToken).get('/account')).status;
const signInElsewhere = async ({ email, password }) =>
  (await server.api.post('/auth/login', { email, password })).body;
const letPass = (time: string) =>
  server.database.query(
    'update refresh_tokens set used_at = used_at - $1::interval, created_at = created_at - $1::interval',
    [time],
  );

describe('an access token', () => {
  it('lasts 15 minutes', async () => {
    const parent = await server.signUp();
    const { iat, exp } = decodeJwt(parent.accessToken);
    expect(exp - iat).toBeLessThanOrEqual(900);

    onTestFinished(() => void vi.useRealTimers());
    vi.setSystemTime((iat + 890) * 1000);
    expect(await statusWith(parent)).toBe(200);
    vi.setSystemTime((iat + 900) * 1000);
    expect(await statusWith(parent)).toBe(401);
  });

  it('is refused unless this server signed it', async () => {
    const parent = await server.signUp();
    const claims = decodeJwt(parent.accessToken);
    const otherKey = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));
    for (const accessToken of [otherKey, new UnsecuredJWT(claims).encode(), parent.refreshToken, 'a.b.c']) {
      expect(await statusWith({ accessToken })).toBe(401);
    }
  });
});

describe('a refresh token', () => {
  it('gives one successor to ten simultaneous refreshes across two processes', async () => {
    const other = await startServerProcess({ database: server.database, config: { storyWorkers: 0 } });
    onTestFinished(() => other.kill());
    const parent = await server.signUp();

    const answers = await times(10, (index) => refresh(parent, index % 2 ? other.api : server.api));

    expect(answers.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(new Set(answers.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect(answers[1].body.refreshToken).not.toBe(parent.refreshToken);
    expect(await statusWith(answers[1].body)).toBe(200);
    expect((await refresh(answers[1].body)).status).toBe(200);
  });

  it('can be retried for a minute, and after that revokes its own sign-in only', async () => {
    const parent = await server.signUp();
    const tablet = await signInElsewhere(parent);
    const { body: next } = await refresh(parent);

    await letPass('45 seconds');
    expect((await refresh(parent)).body.refreshToken).toBe(next.refreshToken);
    await letPass('16 seconds');
    expect(await refresh(parent)).toMatchObject({
      status: 401,
      body: { error: { code: 'invalid_refresh_token' } },
    });

    expect((await refresh(next)).status).toBe(401);
    expect(await statusWith(next)).toBe(401);
    expect((await refresh(tablet)).status).toBe(200);
  });

  it('outlasts months without a story, but not a year', async () => {
    const [returning, gone] = [await server.signUp(), await server.signUp()];
    await letPass('300 days');
    expect((await refresh(returning)).status).toBe(200);
    await letPass('66 days');
    expect((await refresh(gone)).status).toBe(401);
  });

  it('survives a restart, as does its access token', async () => {
    const before = await startTestServer({ database: server.database });
    const parent = await before.signUp();
    await before.stop();
    expect(await statusWith(parent)).toBe(200);
    expect((await refresh(parent)).status).toBe(200);
  });
});

it('signs one device out at once, and leaves the others signed in', async () => {
  const parent = await server.signUp();
  const tablet = await signInElsewhere(parent);
  const logout = () => server.api.post('/auth/logout', { refreshToken: parent.refreshToken });
  expect([(await logout()).status, (await logout()).status]).toEqual([204, 204]);
  expect(await Promise.all([parent, tablet, parent, tablet].map(statusWith))).toEqual([401, 200, 401, 200]);
  expect((await refresh(parent)).status).toBe(401);
});

describe('changing the password', () => {
  it('ends the other sign-ins, and the old password', async () => {
    const parent = await server.signUp();
    const tablet = await signInElsewhere(parent);
    const password = 'a new lantern';
    const { body: tokens } = await parent.post('/account/password', {
      currentPassword: parent.password,
      password,
    });

    expect([await statusWith(tablet), (await refresh(tablet)).status]).toEqual([401, 401]);
    expect((await refresh(parent)).status).toBe(401);
    expect([await statusWith(tokens), (await refresh(tokens)).status]).toEqual([200, 200]);
    expect(await signInElsewhere(parent)).toHaveProperty('error.code', 'invalid_credentials');
    expect(await signInElsewhere({ ...parent, password })).toHaveProperty('accessToken');
  });

  it('needs the current one, and a slip signs nobody out', async () => {
    const parent = await server.signUp();
    const answer = await parent.post('/account/password', {
      currentPassword: 'a slip',
      password: 'a new lantern',
    });
    expect(answer).toMatchObject({ status: 403, body: { error: { field: 'currentPassword' } } });
    expect(await statusWith(parent)).toBe(200);
  });
});
