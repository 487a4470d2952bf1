import { useInfiniteQuery, useQueries } from '@tanstack/react-query';

import {
  isUnfinished,
  storiesIn,
  type StoryList,
  storyListQuery,
  storyQuery,
} from '@/lib/offline/story-cache';

const ASK_EVERY_MS = 3_000;

const unfinishedIds = (list: StoryList) =>
  storiesIn(list)
    .filter(isUnfinished)
    .map(({ id }) => id);

/** Keeps the rows of stories that are still being made current, whichever screen is open. */
export function useUnfinishedStories(): void {
  const { data: storyIds = [] } = useInfiniteQuery({ ...storyListQuery(), select: unfinishedIds });
  useQueries({
    queries: storyIds.map((storyId) => ({ ...storyQuery(storyId), refetchInterval: ASK_EVERY_MS })),
  });
}
