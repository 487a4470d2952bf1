import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { StoryRow } from '@/components/stories/story-row';
import { useStoryTitle } from '@/components/stories/use-story-title';
import { IconButton } from '@/components/ui/icon-button';
import type { StorySummary } from '@shared/contracts/stories';

import type { StoryQuestion } from './story-questions';
import { SwipeToDelete } from './swipe-to-delete';

interface LibraryRowProps {
  story: StorySummary;
  onAsk: (question: StoryQuestion) => void;
}

export const LibraryRow = memo(function LibraryRow({ story, onAsk }: LibraryRowProps) {
  const { t } = useTranslation('library');
  const { title } = useStoryTitle(story);
  return (
    <SwipeToDelete onSwiped={() => onAsk({ story, about: 'delete' })}>
      {(isSliding) => (
        <StoryRow
          isSliding={isSliding}
          story={story}
          detailed
          trailing={
            <IconButton
              icon="more-vert"
              color="muted"
              label={t('story.options', { title })}
              onPress={() => onAsk({ story, about: 'options' })}
            />
          }
        />
      )}
    </SwipeToDelete>
  );
});
