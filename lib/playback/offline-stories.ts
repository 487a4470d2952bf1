import { onlineManager } from '@tanstack/react-query';

import { hasCode } from '@/lib/api/api-error';
import { queryClient } from '@/lib/offline/query-client';
import { dropStory, storiesIn, storyKeys, storyListQuery, storyQuery } from '@/lib/offline/story-cache';
import { useUpNext } from '@/lib/stores/up-next';
import type { Story } from '@shared/contracts/stories';

import { dropAudio, dropOldestAudio, keepAudio, useKeptAudio } from './audio-cache';

/** A kept story too old for the Library's first pages is asked for this often, to learn of its deletion. */
const RECHECK_MS = 7 * 24 * 60 * 60 * 1000;

const keepText = (storyId: string) =>
  queryClient.prefetchQuery({ ...storyQuery(storyId), staleTime: RECHECK_MS });

/** Keeps a story's text and audio on the phone, and gives the audio's address. */
export async function keepStory(storyId: string): Promise<string> {
  void keepText(storyId);
  try {
    return await keepAudio(storyId);
  } catch (error) {
    if (hasCode(error, 'not_found')) dropStory(storyId);
    throw error;
  }
}

/** For downloads that nobody waits for. What fails is fetched when it is played. */
export async function keepStoryQuietly(storyId: string): Promise<void> {
  if (onlineManager.isOnline()) await Promise.allSettled([keepStory(storyId)]);
}

/** The next play downloads it afresh. Offline it stays, since the fault may be the player's. */
export function distrustAudio(storyId: string): void {
  if (onlineManager.isOnline()) void Promise.allSettled([dropAudio(storyId)]);
}

/** Downloads the favourites and the queue, one at a time, and then makes room. */
export async function tendOfflineStories(): Promise<void> {
  const favouritesQuery = storyListQuery({ favourites: true });
  await queryClient.prefetchInfiniteQuery({ ...favouritesQuery, pages: Infinity });
  const opened = queryClient.getQueriesData<Story>({ queryKey: storyKeys.details });
  const favourites = [
    ...storiesIn(queryClient.getQueryData(favouritesQuery.queryKey)),
    ...opened.flatMap(([, story]) => story ?? []),
  ].filter(({ favourite, status }) => favourite && status === 'ready');
  const pinned = new Set([...useUpNext.getState().stories, ...favourites].map(({ id }) => id));

  for (const storyId of pinned) {
    if (!useKeptAudio.getState().storyIds.includes(storyId)) await keepStoryQuietly(storyId);
  }
  await dropOldestAudio(pinned);
  for (const storyId of useKeptAudio.getState().storyIds) await keepText(storyId);
}
