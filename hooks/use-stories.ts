import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { storiesIn, storyListQuery } from '@/lib/offline/story-cache';
import { searchStories } from '@/lib/offline/story-search';
import { storyListQuerySchema } from '@shared/contracts/stories';

import { useOnline } from './use-online';

const TYPING_PAUSE_MS = 250;

function useAfterPause(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/**
 * The library, newest first. A search answers at once from the stories on the device, and asks the server
 * only when there are more than those.
 */
export function useStories({ search = '', favourites = false } = {}) {
  const online = useOnline();
  const list = useInfiniteQuery(storyListQuery({ favourites }));
  const everything = useInfiniteQuery(storyListQuery());

  const words = storyListQuerySchema.safeParse({ q: search }).data?.q ?? '';
  const needsServer = words !== '' && online && list.hasNextPage;
  const typingHasPaused = useAfterPause(words) === words;
  const found = useInfiniteQuery({
    ...storyListQuery({ favourites, search: words }),
    enabled: needsServer && typingHasPaused,
  });
  const source = needsServer ? found : list;

  const fromServer = needsServer ? found.data : undefined;
  const onDevice = list.data ?? everything.data;
  const stories = useMemo(() => {
    const matches = fromServer ? storiesIn(fromServer) : searchStories(storiesIn(onDevice), search);
    return favourites ? matches.filter((story) => story.favourite) : matches;
  }, [fromServer, onDevice, search, favourites]);

  const hasAnswer = stories.length > 0 || (online ? source.data : onDevice) !== undefined;
  return {
    /** Undefined until there is an answer: see `error`, and whether the app is online. */
    stories: hasAnswer ? stories : undefined,
    error: source.error,
    refetch: source.refetch,
    isLoadingMore: source.isFetchingNextPage,
    loadMore: () => {
      if (source.hasNextPage && !source.isFetchingNextPage) void source.fetchNextPage();
    },
  };
}
