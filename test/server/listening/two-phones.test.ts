import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';

import { saveProgress } from '@/lib/api/progress';
import { noProgress, ProgressBook, resumeSecIn } from '@/lib/playback/progress-book';
import { installServices } from '@/lib/services';
import { beginSession, useSession } from '@/lib/session/session';

import { bedtime, platforms } from '../../fake-phone/bedtime';
import { createTestDatabase } from '../../support/database';
import { startServerProcess } from '../../support/server-process';
import { makeStory } from '../../support/stories';

const DAY_MS = 86_400_000;

// The server has a process of its own, so that it does not share the phone's false clock.
let database, server;
beforeAll(async () => {
  database = await createTestDatabase();
  server = await startServerProcess({ database, storyteller: { audioSec: 160 } });
});
afterAll(async () => {
  await server.kill();
  await database.drop();
});

async function signedInPhone(platform, { clockAheadMs = 0, accessToken = undefined } = {}) {
  const parent = await server.signUp();
  const story = await makeStory(parent);
  const link = { isUp: true };
  const vault = { isLocked: false, secret: '' };
  const write = async (secret) => {
    if (vault.isLocked) throw new Error('User interaction is not allowed.');
    vault.secret = secret;
  };
  installServices({ apiUrl: server.url, tokenVault: { write } });
  await beginSession({ accessToken: accessToken ?? parent.accessToken, refreshToken: parent.refreshToken });

  const progress = createStore(() => noProgress);
  const book = new ProgressBook(progress, {
    save: (...update) => (link.isUp ? saveProgress(...update) : Promise.reject(new Error('No signal'))),
    onMoved: (storyId) => night.controller.catchUp(storyId),
  });
  const night = bedtime(
    platform,
    {},
    {
      resumeSec: (played) => resumeSecIn(progress.getState(), played),
      record: (played, positionSec) => book.record(played, positionSec),
    },
  );
  vi.setSystemTime(Date.now() + clockAheadMs);
  night.files.set(story.id, story.durationSec);
  night.controller.play(story);
  await night.lockOnceSounding();

  const serverSec = async () => (await parent.get('/progress/latest')).body.positionSec;
  return { ...night, parent, story, link, vault, book, serverSec };
}

describe.each(platforms)('progress from a locked %s phone', (platform) => {
  it.each([
    ['right', 0],
    ['a day fast', DAY_MS],
    ['a day slow', -DAY_MS],
  ])('the latest listening wins, not the latest upload, with its clock %s', async (_, clockAheadMs) => {
    const { phone, controller, state, parent, story, link, book, serverSec } = await signedInPhone(platform, {
      clockAheadMs,
    });
    await book.flush();
    link.isUp = false;
    await phone.pass(40);
    phone.pressOnLockScreen('pause');
    await phone.pass(300);
    await parent.put(`/stories/${story.id}/progress`, { positionSec: 130 });

    link.isUp = true;
    await book.flush();
    expect(await serverSec()).toBe(130);
    expect(state().positionSec).toBe(130);

    controller.seek(15);
    await book.flush();
    expect(await serverSec()).toBe(15);
    await parent.put(`/stories/${story.id}/progress`, { positionSec: 5 });
    expect(await serverSec()).toBe(5);
  });

  it('a token store that throws signs nobody out and loses no position', async () => {
    const { phone, vault, book, serverSec } = await signedInPhone(platform, { accessToken: 'expired' });
    vault.isLocked = true;
    await phone.pass(42.5);
    phone.pressOnLockScreen('pause');
    await phone.pass(1);
    await book.flush();

    expect(vault.secret).toContain('expired');
    expect(useSession.getState().signedIn).toBe(true);
    expect(await serverSec()).toBe(42);
  });
});
