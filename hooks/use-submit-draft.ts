import { ApiError, hasCode } from '@/lib/api/api-error';
import { choose, clearDraft, draftKey, useDrafts } from '@/lib/stores/draft';
import type { Choices } from '@/lib/stories/choices';

import { useAppNavigation } from './use-app-navigation';
import { useChildren } from './use-children';
import { useStartStory } from './use-start-story';
import { useCreateStory } from './use-story';

export function useSubmitDraft(story: Choices) {
  const navigation = useAppNavigation();
  const { buyCredit } = useStartStory();
  const children = useChildren();
  const creation = useCreateStory();

  // It asks even with no credit: the last one may have gone on this very story, whose reply was lost.
  async function submit() {
    const idempotencyKey = draftKey();
    try {
      const { id } = await creation.mutateAsync({ story, idempotencyKey });
      if (navigation.isFocused()) {
        navigation.popToTop();
        navigation.navigate('Generating', { storyId: id });
      }
      if (useDrafts.getState().draft.idempotencyKey === idempotencyKey) clearDraft();
    } catch (error) {
      if (hasCode(error, 'no_credits') && navigation.isFocused()) buyCredit();
      const missing = error instanceof ApiError && error.code === 'not_found' && error.field;
      if (missing === 'childIds') void children.refetch();
      if (missing === 'sequelOf') choose({ sequelOf: null });
    }
  }

  return {
    submit,
    isPending: creation.isPending,
    error: hasCode(creation.error, 'no_credits') ? null : creation.error,
  };
}
