import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test, vi } from 'vitest';

import { queryClient } from '@/lib/offline/query-client';
import { storedValue } from '@/lib/offline/storage';
import { MOST_STORED, restoreCache } from '@/lib/offline/stored-cache';
import { cacheStory, onStoryGone, storiesIn, storyListQuery, storyQuery } from '@/lib/offline/story-cache';
import { searchStories } from '@/lib/offline/story-search';
import { endSession } from '@/lib/session/session';

import { entries } from './memory-storage';
import { refuse, signInToScriptedServer } from './scripted-server';

vi.mock('@react-native-async-storage/async-storage', () => import('./memory-storage'));

const story = (fields = {}) => ({
  id: randomUUID(),
  accountId: randomUUID(),
  title: 'The Lantern',
  childIds: [randomUUID()],
  childSnapshot: [{ name: 'Maryam', age: 6, gender: 'girl' }],
  valueIds: ['patience'],
  challengeId: null,
  theme: null,
  language: 'en',
  voice: 'warm',
  audioUrl: '/audio',
  durationSec: 300,
  status: 'ready',
  failureReason: null,
  createdAt: '2026-03-01T20:00:00.000Z',
  positionSec: 0,
  paragraphCount: 1,
  favourite: false,
  sequelOf: null,
  text: 'Once.',
  paragraphStartsSec: [2],
  previousPart: null,
  nextParts: [],
  ...fields,
});

const storedCopy = () => entries.get('account/cache') ?? '';
const eventually = (read) => expect.poll(read, { timeout: 30_000 });

let app;
beforeEach(async () => {
  ({ app } = await signInToScriptedServer());
  await restoreCache();
});

test('a story whose last refresh failed is still there after a restart', async () => {
  const kept = story();
  app.get('/stories/:id', (_, response) => refuse(response, 'rate_limited'));
  cacheStory(kept);
  await queryClient.prefetchQuery({ ...storyQuery(kept.id), staleTime: 0 });
  cacheStory(story({ title: 'Saved After the Failure' }));
  await eventually(storedCopy).toContain('Saved After the Failure');

  const copy = storedCopy();
  queryClient.clear();
  entries.set('account/cache', copy);
  await restoreCache();

  expect(queryClient.getQueryState(storyQuery(kept.id).queryKey)).toMatchObject({ data: kept, error: null });
});

test('the stored copy stays under 2 MB with the longest stories, and favourites keep their place', async () => {
  const longest = { text: 'बिस्मि '.repeat(700) };
  const favourite = story({ ...longest, favourite: true });
  const pages = Array.from({ length: 40 }, () => ({ items: Array.from({ length: 30 }, () => story()) }));
  for (const favourites of [true, false]) {
    queryClient.setQueryData(storyListQuery({ favourites }).queryKey, {
      pages,
      pageParams: pages.map(String),
    });
  }
  queryClient.setQueryData(storyQuery(favourite.id).queryKey, favourite, { updatedAt: 1 });
  for (let count = 0; count < MOST_STORED.stories * 2; count++) {
    queryClient.setQueryData(storyQuery(randomUUID()).queryKey, story(longest), { updatedAt: 2 });
  }
  cacheStory(story({ title: 'Opened Last' }));

  await eventually(storedCopy).toContain('Opened Last');
  expect(storedCopy().includes(favourite.id)).toBe(true);
  expect(Buffer.byteLength(storedCopy())).toBeLessThan(2 * 1024 * 1024);
});

test('a story deleted elsewhere leaves the cache, and one that is only further down the list stays', async () => {
  const listed = story();
  const deleted = story({ createdAt: '2026-03-02T20:00:00.000Z' });
  const older = story({ createdAt: '2026-02-01T20:00:00.000Z' });
  [listed, deleted, older].forEach(cacheStory);
  app.get('/stories', (_, response) => response.json({ items: [listed], nextCursor: 'more' }));
  app.get('/stories/:id', (_, response) => refuse(response, 'not_found'));
  const gone = [];
  onStoryGone((storyId) => gone.push(storyId));

  const list = await queryClient.fetchInfiniteQuery(storyListQuery());

  await eventually(() => gone).toEqual([deleted.id]);
  expect(storiesIn(list)).toHaveLength(1);
  expect(queryClient.getQueryData(storyQuery(deleted.id).queryKey)).toBeUndefined();
  expect(queryClient.getQueryData(storyQuery(older.id).queryKey)).toEqual(older);
});

test('sign-out wipes what is the account’s, drops late writes, and keeps what is the device’s', async () => {
  cacheStory(story());
  await storedValue('device', 'speed').write(1.25);
  await eventually(storedCopy).toContain('Maryam');

  await endSession('signedOut');
  await storedValue('account', 'draft').write('Maryam');

  expect([...entries]).toEqual([['device/speed', '1.25']]);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('offline search finds titles and children, whatever the case, accents, alef or word order', () => {
  const stories = [
    story({ title: 'L’Étoile du figuier' }),
    story({ title: 'فانوس', childSnapshot: [{ name: 'أَحْمَد' }] }),
  ];
  const found = (search) => searchStories(stories, search).map((match) => stories.indexOf(match));

  expect(found(' MARYAM  etoile')).toEqual([0]);
  expect(found('احمد')).toEqual([1]);
  expect(found('  ')).toEqual([0, 1]);
  expect(found('maryam فانوس')).toEqual([]);
});
