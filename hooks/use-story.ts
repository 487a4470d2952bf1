import { useMutation, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/lib/api/api-error';
import { createStory, deleteStory, reportStory, setFavourite } from '@/lib/api/stories';
import { refreshBalance } from '@/lib/offline/queries';
import { queryClient } from '@/lib/offline/query-client';
import {
  cacheFavourite,
  cacheNewStory,
  cacheStory,
  dropStory,
  refetchListsInFlight,
  storyKeys,
  storyQuery,
} from '@/lib/offline/story-cache';
import type { NewReport, NewStory } from '@shared/contracts/stories';
import { STORY_COST } from '@shared/limits';

export const useStory = (storyId: string) => useQuery(storyQuery(storyId));

/** The same key gives the same story, however often it is sent. A new story needs a new key. */
export const useCreateStory = () =>
  useMutation({
    mutationFn: ({ story, idempotencyKey }: { story: NewStory; idempotencyKey: string }) =>
      createStory(story, idempotencyKey),
    onSuccess: (story) => {
      cacheNewStory(story);
      refreshBalance((balance) => Math.max(0, balance - STORY_COST));
    },
    onError: () => refreshBalance(),
  });

export const useDeleteStory = () =>
  useMutation({
    mutationFn: (storyId: string) => deleteStory(storyId).catch(ignoreNotFound),
    onSuccess: (_, storyId) => {
      dropStory(storyId);
      refreshBalance();
    },
  });

/** The heart changes at once, and changes back if the server does not take it. */
export const useFavouriteStory = () =>
  useMutation({
    mutationFn: ({ storyId, favourite }: { storyId: string; favourite: boolean }) =>
      setFavourite(storyId, favourite),
    scope: { id: 'favourite' },
    onMutate: ({ storyId, favourite }) => cacheFavourite(storyId, favourite),
    onError: (_, { storyId, favourite }) => cacheFavourite(storyId, !favourite),
    onSuccess: (story) => {
      cacheStory(story);
      refetchListsInFlight();
      void queryClient.invalidateQueries({ queryKey: [...storyKeys.lists, { favourites: true }] });
    },
  });

export const useReportStory = () =>
  useMutation({
    mutationFn: ({ storyId, report }: { storyId: string; report: NewReport }) => reportStory(storyId, report),
  });
