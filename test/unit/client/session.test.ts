import { expect, test, vi } from 'vitest';

import { getStoryAudio } from '@/lib/api/audio';
import { listChildren } from '@/lib/api/children';
import { beginSession, endSession, onSignOut, restoreSession, useSession } from '@/lib/session/session';

import { refuse, signInToScriptedServer, tokensNamed } from './scripted-server';

const giveNewTokens = (response) => response.json(tokensNamed('new'));

/** The access token has run out, and `server.onRefresh` answers the refresh. */
async function withExpiredToken() {
  const { app, vault } = await signInToScriptedServer();
  const server = { onRefresh: vi.fn(giveNewTokens) };
  app
    .post('/auth/refresh', (_, response) => server.onRefresh(response))
    .use((request, response, next) =>
      request.get('authorization') === 'Bearer access-new' ? next() : refuse(response, 'unauthorized'),
    )
    .get('/children', (_, response) => response.json({ items: [] }))
    .get('/stories/:id/audio', (_, response) => response.send(Buffer.from([1, 2, 3])));
  return { server, vault };
}

test('ten simultaneous 401s cause one refresh, and all ten then succeed', async () => {
  const { server, vault } = await withExpiredToken();

  const answers = await Promise.all(Array.from({ length: 10 }, () => listChildren()));

  expect(answers).toEqual(Array(10).fill([]));
  expect(server.onRefresh).toHaveBeenCalledOnce();
  expect(JSON.parse(vault.secret)).toEqual(tokensNamed('new'));
});

test('an audio download refreshes its token like any other request', async () => {
  await withExpiredToken();
  expect(await getStoryAudio('any')).toEqual(new Uint8Array([1, 2, 3]));
});

test.each([
  ['a dropped connection', (response) => response.destroy()],
  ['a 502 from a proxy', (response) => response.status(502).send('<h1>Bad Gateway</h1>')],
  ['a 401 from a captive portal', (response) => response.status(401).send('<h1>Hotel Wi-Fi</h1>')],
  ['a 200 from a captive portal', (response) => response.send('<h1>Hotel Wi-Fi</h1>')],
  ['a 503', (response) => refuse(response, 'unavailable')],
  ['a 429', (response) => refuse(response, 'rate_limited')],
])('%s during the refresh signs nobody out', async (_, answer) => {
  const { server } = await withExpiredToken();
  server.onRefresh.mockImplementationOnce(answer);

  await expect(listChildren()).rejects.toThrow();

  expect(useSession.getState().signedIn).toBe(true);
  expect(await listChildren()).toEqual([]);
});

test('a refresh that times out signs nobody out', async () => {
  const { server } = await withExpiredToken();
  server.onRefresh.mockImplementationOnce(() => {});

  await expect(listChildren()).rejects.toMatchObject({ code: 'unreachable' });

  expect(await listChildren()).toEqual([]);
});

test('a refused refresh token ends the session and wipes the account once', async () => {
  const { server, vault } = await withExpiredToken();
  server.onRefresh.mockImplementation((response) => refuse(response, 'invalid_refresh_token'));
  const wipe = vi.fn();
  onSignOut(() => {
    throw new Error('One wipe that fails must not stop the others.');
  });
  onSignOut(wipe);

  const answers = await Promise.allSettled([listChildren(), listChildren()]);

  expect(answers.map(({ reason }) => reason.code)).toEqual(['unauthorized', 'unauthorized']);
  expect(useSession.getState()).toEqual({ signedIn: false, ending: 'expired' });
  expect(wipe).toHaveBeenCalledOnce();
  expect(vault.secret).toBeNull();
});

test('a vault that throws on a locked phone fails no request, and gets the new tokens later', async () => {
  const { vault } = await withExpiredToken();
  vault.locked = true;

  expect(await listChildren()).toEqual([]);
  expect(useSession.getState().signedIn).toBe(true);

  vault.locked = false;
  await listChildren();
  expect(JSON.parse(vault.secret)).toEqual(tokensNamed('new'));
});

test('a vault that cannot be read at launch is left whole for the next launch', async () => {
  const { vault } = await signInToScriptedServer();
  const { secret } = vault;
  await endSession('signedOut');
  Object.assign(vault, { secret, locked: true });

  await restoreSession();
  expect(useSession.getState().signedIn).toBe(false);

  vault.locked = false;
  await restoreSession();
  expect(useSession.getState().signedIn).toBe(true);
});

test('an answer for one account never reaches the next', async () => {
  const { app } = await signInToScriptedServer();
  app.get('/children', async (_, response) => {
    await endSession('signedOut');
    await beginSession(tokensNamed('neighbour'));
    response.json({ items: [] });
  });

  await expect(listChildren()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(useSession.getState().signedIn).toBe(true);
});
