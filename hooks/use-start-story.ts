import { accountQuery } from '@/lib/offline/queries';
import { queryClient } from '@/lib/offline/query-client';
import { storiesIn, storyListQuery } from '@/lib/offline/story-cache';
import { dropSuggestion, suggestDraft } from '@/lib/stores/draft';
import type { Choices } from '@/lib/stories/choices';
import { suggestSequel } from '@/lib/stories/suggestions';
import type { StorySummary } from '@shared/contracts/stories';
import { STORY_COST } from '@shared/limits';

import { useAppNavigation } from './use-app-navigation';

/** While the balance is unknown, the server decides. */
const lacksCredit = () =>
  (queryClient.getQueryData(accountQuery.queryKey)?.creditBalance ?? STORY_COST) < STORY_COST;

export function useStartStory() {
  const navigation = useAppNavigation();
  const buyCredit = () => navigation.navigate('Store', { resumeCreate: true });

  function startStory() {
    dropSuggestion();
    if (lacksCredit()) buyCredit();
    else navigation.navigate('Create');
  }

  function review(choices: Choices) {
    suggestDraft(choices);
    navigation.navigate('Create');
  }

  function startSequel(story: StorySummary) {
    review(suggestSequel(story, storiesIn(queryClient.getQueryData(storyListQuery().queryKey))));
  }

  return { startStory, startSequel, review, buyCredit };
}
