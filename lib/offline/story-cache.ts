import { type InfiniteData, infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { hasCode } from '@/lib/api/api-error';
import { getStory, listStories } from '@/lib/api/stories';
import { type Story, type StoryPage, type StorySummary, storySummarySchema } from '@shared/contracts/stories';

import { FIRST_PAGE, latestProgressQuery, refreshBalance } from './queries';
import { FRESH_FOR_MS, onFetched, queryClient } from './query-client';

export const storyKeys = { lists: ['stories'], details: ['story'] } as const;

const SEARCH_KEPT_MS = 60_000;

export type StoryList = InfiniteData<StoryPage>;

export const storyListQuery = ({ favourites = false, search = '' } = {}) =>
  infiniteQueryOptions({
    queryKey: [...storyKeys.lists, { favourites, search }],
    queryFn: ({ pageParam, signal }) =>
      listStories(
        { q: search || undefined, favourite: favourites || undefined, cursor: pageParam || undefined },
        signal,
      ),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => page.nextCursor,
    ...(search && { gcTime: SEARCH_KEPT_MS }),
  });

export const storyQuery = (storyId: string) =>
  queryOptions({
    queryKey: [...storyKeys.details, storyId],
    queryFn: async ({ signal }): Promise<Story> => {
      try {
        const story = await getStory(storyId, signal);
        showInLists(story);
        return story;
      } catch (error) {
        if (hasCode(error, 'not_found')) dropStory(storyId);
        throw error;
      }
    },
    staleTime: ({ state: { data } }) => (data && isUnfinished(data) ? 0 : FRESH_FOR_MS),
  });

export const storiesIn = (list: StoryList | undefined) => list?.pages.flatMap((page) => page.items) ?? [];

export const isUnfinished = ({ status }: Pick<StorySummary, 'status'>) =>
  status !== 'ready' && status !== 'failed';

const cachedStories = () =>
  queryClient
    .getQueriesData<Story>({
      queryKey: storyKeys.details,
      predicate: ({ state }) => !hasCode(state.error, 'not_found'),
    })
    .flatMap(([, story]) => story ?? []);

function changeLists(change: (items: StorySummary[]) => StorySummary[]) {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: storyKeys.lists })) {
    queryClient.setQueryData<StoryList>(
      queryKey,
      (list) =>
        list && { ...list, pages: list.pages.map((page) => ({ ...page, items: change(page.items) })) },
      // News of one story does not make the rest of a list fresh.
      { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt },
    );
  }
}

function showInLists(story: Story) {
  const summary = storySummarySchema.parse(story);
  changeLists((items) => items.map((item) => (item.id === story.id ? summary : item)));
  if (story.status === 'failed') refreshBalance();
  const previousPart = story.sequelOf && queryClient.getQueryData(storyQuery(story.sequelOf).queryKey);
  if (story.status === 'ready' && previousPart && !linksTo(previousPart, story.id))
    refreshStory(previousPart.id);
}

function linksTo({ previousPart, nextParts }: Story, storyId: string) {
  return [previousPart, ...nextParts].some((part) => part?.id === storyId);
}

/** Asks for the story again, whether or not a screen shows it. */
export function refreshStory(storyId: string): void {
  const query = storyQuery(storyId);
  void queryClient.cancelQueries(query).then(() => queryClient.prefetchQuery({ ...query, staleTime: 0 }));
}

export function cacheStory(story: Story): void {
  queryClient.setQueryData(storyQuery(story.id).queryKey, story);
  showInLists(story);
}

export function cacheNewStory(story: Story): void {
  queryClient.setQueryData(storyListQuery().queryKey, (list) => {
    const [first, ...rest] = list?.pages ?? [];
    if (!list || !first || storiesIn(list).some(({ id }) => id === story.id)) return list;
    return { ...list, pages: [{ ...first, items: [story, ...first.items] }, ...rest] };
  });
  cacheStory(story);
  refetchListsInFlight();
}

export function cacheFavourite(storyId: string, favourite: boolean): void {
  queryClient.setQueryData(storyQuery(storyId).queryKey, (story) => story && { ...story, favourite });
  changeLists((items) => items.map((item) => (item.id === storyId ? { ...item, favourite } : item)));
}

/** A list that was asked for before a change would undo it on arrival. */
export function refetchListsInFlight(): void {
  for (const { queryKey } of queryClient
    .getQueryCache()
    .findAll({ queryKey: storyKeys.lists, fetchStatus: 'fetching' })) {
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.refetchQueries({ queryKey }));
  }
}

const goneListeners = new Set<(storyId: string) => unknown>();

/** Tells the listener of each story that turns out to be deleted, here or on another device. */
export function onStoryGone(listener: (storyId: string) => unknown): void {
  goneListeners.add(listener);
}

export function dropStory(storyId: string): void {
  changeLists((items) => items.filter(({ id }) => id !== storyId));
  refetchListsInFlight();
  // A screen that shows the story keeps its query, which then holds `not_found` and is not stored.
  queryClient.removeQueries({ queryKey: storyQuery(storyId).queryKey, type: 'inactive' });
  if (queryClient.getQueryData(latestProgressQuery.queryKey)?.storyId === storyId) {
    queryClient.setQueryData(latestProgressQuery.queryKey, null);
  }
  for (const part of cachedStories().filter((story) => linksTo(story, storyId))) refreshStory(part.id);
  goneListeners.forEach((listener) => listener(storyId));
}

// A cached story that the list should hold, and does not, may have been deleted elsewhere: ask.
onFetched(storyListQuery().queryKey, (list) => {
  const listed = storiesIn(list);
  const listedIds = new Set(listed.map(({ id }) => id));
  const reachesBackTo = (list.pages.at(-1)?.nextCursor && listed.at(-1)?.createdAt) || '';
  for (const { id, createdAt } of cachedStories()) {
    if (!listedIds.has(id) && createdAt >= reachesBackTo) refreshStory(id);
  }
});
