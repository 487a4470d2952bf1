import { matchQuery, type Query } from '@tanstack/react-query';

import { latestProgressQuery } from '@/lib/offline/queries';
import { queryClient } from '@/lib/offline/query-client';
import { storyKeys, type StoryList } from '@/lib/offline/story-cache';
import type { Story } from '@shared/contracts/stories';

import { progressBook, useProgress } from './playback';

function learnFrom(query: Query, askedAt: number): void {
  if (matchQuery({ queryKey: latestProgressQuery.queryKey }, query)) {
    const latest = queryClient.getQueryData(latestProgressQuery.queryKey);
    progressBook.learnLatest(latest ? { ...latest.story, positionSec: latest.positionSec } : null, askedAt);
  } else if (matchQuery({ queryKey: storyKeys.details }, query)) {
    const story = queryClient.getQueryData<Story>(query.queryKey);
    if (story) progressBook.learnPosition(story.id, story.positionSec, askedAt);
  } else if (matchQuery({ queryKey: storyKeys.lists }, query)) {
    const pages = queryClient.getQueryData<StoryList>(query.queryKey)?.pages ?? [];
    const freshPages = query.state.fetchMeta?.fetchMore ? pages.slice(-1) : pages;
    for (const { id, positionSec } of freshPages.flatMap((page) => page.items)) {
      if (id in useProgress.getState().places) progressBook.learnPosition(id, positionSec, askedAt);
    }
  }
}

/** Every answer that holds a position tells the book what other phones have heard. */
export function watchServerProgress(): void {
  const askedAt = new WeakMap<Query, number>();
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'fetch') askedAt.set(query, progressBook.revision);
    if (action.type === 'success' && !action.manual) learnFrom(query, askedAt.get(query) ?? 0);
  });
}

/** Ours go up first, so that the server's answer has weighed them. */
export async function syncProgress(): Promise<void> {
  await progressBook.flush();
  await queryClient.prefetchQuery(latestProgressQuery);
}
