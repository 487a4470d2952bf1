import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import { hasCode } from '@/lib/api/api-error';
import type { Story } from '@shared/contracts/stories';

import { accountQuery, childrenQuery, latestProgressQuery } from './queries';
import { queryClient } from './query-client';
import { storage } from './storage';
import { storyKeys, type StoryList } from './story-cache';

/** Raise it when a stored shape changes: the old copy is then dropped. */
const CACHE_VERSION = '1';
const SAVE_EVERY_MS = 500;

/** Together these stay under the 2 MB that Android reads as one value, even in Hindi. */
export const MOST_STORED = { listPages: 10, stories: 100 };

const STORED_KEYS: QueryKey[] = [
  accountQuery.queryKey,
  childrenQuery.queryKey,
  latestProgressQuery.queryKey,
  storyKeys.details,
  [...storyKeys.lists, { search: '' }],
];

type StoredQuery = DehydratedState['queries'][number];

const isStory = ({ queryKey }: StoredQuery) => partialMatchKey(queryKey, storyKeys.details);

function favouritesThenLatest(a: StoredQuery, b: StoredQuery) {
  const rank = ({ state }: StoredQuery) => Number((state.data as Story).favourite);
  return rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

function firstPages({ pages, pageParams }: StoryList): StoryList {
  return {
    pages: pages.slice(0, MOST_STORED.listPages),
    pageParams: pageParams.slice(0, MOST_STORED.listPages),
  };
}

/** The last good answer, without whatever went wrong since, and due to be asked for again. */
function settled(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: partialMatchKey(query.queryKey, storyKeys.lists) ? firstPages(data as StoryList) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function serialize({ clientState: { queries }, ...client }: PersistedClient): string {
  const stories = queries.filter(isStory).sort(favouritesThenLatest).slice(0, MOST_STORED.stories);
  const kept = [...queries.filter((query) => !isStory(query)), ...stories];
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: kept.map(settled) } });
}

/** Fills the cache from the device, and keeps that copy current from then on. */
export async function restoreCache(): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage: storage.account,
    key: 'cache',
    throttleTime: SAVE_EVERY_MS,
    serialize,
  });
  const [, restored] = persistQueryClient({
    queryClient,
    // An unreadable copy is an empty one. Left to reject, it would also stop new copies from being saved.
    persister: {
      ...persister,
      restoreClient: () => Promise.resolve(persister.restoreClient()).catch(() => undefined),
    },
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined &&
        !hasCode(state.error, 'not_found') &&
        STORED_KEYS.some((stored) => partialMatchKey(queryKey, stored)),
    },
  });
  await restored;
}
