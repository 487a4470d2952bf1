import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { audioFiles } from '@/lib/device/audio-files';
import { queryClient } from '@/lib/offline/query-client';
import { refreshStory, storyQuery } from '@/lib/offline/story-cache';
import { audioNameOf, dropOldestAudio, restoreAudio, useKeptAudio } from '@/lib/playback/audio-cache';
import { startListening } from '@/lib/playback/listening';
import { keepStory, tendOfflineStories } from '@/lib/playback/offline-stories';
import { playback, progressBook, useProgress } from '@/lib/playback/playback';
import { positionIn } from '@/lib/playback/progress-book';
import { syncProgress } from '@/lib/playback/server-progress';
import { installServices } from '@/lib/services';
import { beginSession, endSession, onSignOut } from '@/lib/session/session';
import { useUpNext } from '@/lib/stores/up-next';

import { startTestServer } from '../../support/server';
import { makeStory } from '../../support/stories';
import { disk, Paths } from '../../unit/client/fake-file-system';

vi.mock('@react-native-async-storage/async-storage', () => import('../../unit/client/memory-storage'));
vi.mock('expo-file-system', () => import('../../unit/client/fake-file-system'));
vi.mock('expo-video', () => import('../../fake-phone/expo-video'));
vi.mock('expo-asset', () => ({}));

const folder = mkdtempSync(path.join(tmpdir(), 'layluna-'));
let server, parent, story;

beforeAll(async () => {
  server = await startTestServer();
  Paths.document = path.join(folder, 'first');
  installServices({
    apiUrl: server.url,
    audioFiles,
    tokenVault: { write: async () => {}, clear: async () => {} },
  });
  onSignOut(audioFiles.clear);
  await startListening();
});
beforeEach(async () => {
  parent = await server.signUp();
  story = await makeStory(parent);
  await beginSession({ accessToken: parent.accessToken, refreshToken: parent.refreshToken });
  await Promise.all([syncProgress(), tendOfflineStories()]);
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

const keptText = ({ id }) => queryClient.getQueryData(storyQuery(id).queryKey)?.text;

it('keeps the text and audio of a favourite from another phone, and of no other story', async () => {
  await makeStory(parent);
  await parent.patch(`/stories/${story.id}`, { favourite: true });
  await queryClient.invalidateQueries();
  await tendOfflineStories();
  expect(await audioFiles.list()).toEqual([audioNameOf(story.id)]);
  expect(keptText(story)).toBe(story.text);
});

it('finds the audio without the server after the app’s folder has moved', async () => {
  await keepStory(story.id);
  await expect.poll(() => keptText(story)).toBe(story.text);
  await parent.delete(`/stories/${story.id}`);
  renameSync(Paths.document, (Paths.document = path.join(folder, 'second')));
  await restoreAudio();
  expect(await keepStory(story.id)).toContain(Paths.document);
});

it('does not count a download that was cut short, and fetches it again', async () => {
  disk.isFull = true;
  await expect(keepStory(story.id)).rejects.toThrow('No space');
  disk.isFull = false;
  expect(useKeptAudio.getState().storyIds).toEqual([]);
  await keepStory(story.id);
  expect(useKeptAudio.getState().storyIds).toEqual([story.id]);
});

it('forgets the audio, place and turn of a story that was deleted elsewhere', async () => {
  await keepStory(story.id);
  playback.upNext.add(story);
  progressBook.record(story, 20);
  await progressBook.flush();
  await parent.delete(`/stories/${story.id}`);
  refreshStory(story.id);
  await expect.poll(audioFiles.list, { timeout: 30_000 }).toEqual([]);
  expect(useUpNext.getState().stories).toEqual([]);
  expect(useProgress.getState()).toEqual({ places: {}, latest: null });
});

it('leaves nothing after sign-out, not even a download that was under way', async () => {
  playback.upNext.add(story);
  progressBook.record(story, 20);
  const underWay = Promise.allSettled([keepStory(story.id), progressBook.flush()]);
  await endSession('signedOut');
  await underWay;
  expect(await audioFiles.list()).toEqual([]);
  expect(
    JSON.stringify([useUpNext, useProgress, useKeptAudio].map((store) => store.getState())),
  ).not.toContain(story.id);
});

it('continues with the story that another phone played last', async () => {
  const other = await makeStory(parent);
  progressBook.record(story, 20);
  await progressBook.flush();
  await parent.put(`/stories/${other.id}/progress`, { positionSec: 33 });
  await syncProgress();
  const progress = useProgress.getState();
  expect([progress.latest.id, positionIn(progress, other), positionIn(progress, story)]).toEqual([
    other.id,
    33,
    20,
  ]);
});

it('drops the audio played longest ago beyond a hundred stories, but never a pinned one', async () => {
  const storyIds = Array.from({ length: 103 }, (_, index) => String(index));
  for (const id of storyIds) await audioFiles.save(audioNameOf(id), new Uint8Array(1));
  useKeptAudio.setState({ storyIds });
  await dropOldestAudio(new Set(['102']));
  expect(useKeptAudio.getState().storyIds).toEqual([...storyIds.slice(0, 100), '102']);
  expect(await audioFiles.list()).toHaveLength(101);
});
