import type { StorySummary } from '@shared/contracts/stories';

import { DeleteStoryDialog } from './delete-story-dialog';
import { StoryOptions } from './story-options';

/** The story stays after `about` has gone, so that a closing sheet keeps its words. */
export interface StoryQuestion {
  story: StorySummary;
  about?: 'options' | 'delete';
}

/** One sheet and one dialog serve every row of the list. */
export function StoryQuestions({
  story,
  about,
  onAsk,
}: StoryQuestion & { onAsk: (question: StoryQuestion) => void }) {
  const close = () => onAsk({ story });
  return (
    <>
      <StoryOptions
        story={story}
        visible={about === 'options'}
        onClose={close}
        onDelete={() => onAsk({ story, about: 'delete' })}
      />
      <DeleteStoryDialog story={story} visible={about === 'delete'} onClose={close} />
    </>
  );
}
