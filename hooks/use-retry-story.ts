import { hasCode } from '@/lib/api/api-error';
import { suggestDraft } from '@/lib/stores/draft';
import { showToast } from '@/lib/stores/toast';
import { choicesOf } from '@/lib/stories/choices';
import type { StorySummary } from '@shared/contracts/stories';

import { useAppNavigation } from './use-app-navigation';
import { useErrorText } from './use-error-text';
import { useStartStory } from './use-start-story';
import { useCreateStory } from './use-story';

export function useRetryStory() {
  const navigation = useAppNavigation();
  const { errorText } = useErrorText();
  const { review, buyCredit } = useStartStory();
  const creation = useCreateStory();

  /** The key names the failed story, so its returned credit is spent once, however often Retry is tapped. */
  async function successorOf(failed: StorySummary): Promise<StorySummary> {
    const next = await creation.mutateAsync({
      story: choicesOf(failed),
      idempotencyKey: `retry-${failed.id}`,
    });
    return next.status === 'failed' ? successorOf(next) : next;
  }

  async function retry(failed: StorySummary) {
    try {
      const { id } = await successorOf(failed);
      if (navigation.isFocused()) navigation.navigate('Generating', { storyId: id });
    } catch (error) {
      if (hasCode(error, 'no_credits')) {
        suggestDraft(choicesOf(failed));
        buyCredit();
      } else if (hasCode(error, 'not_found', 'content_rejected', 'invalid_request')) {
        review(choicesOf(failed));
      } else {
        showToast(errorText(error));
      }
    }
  }

  return { retry, isPending: creation.isPending };
}
