import { useTranslation } from 'react-i18next';

import { SheetAction } from '@/components/ui/sheet';
import { useStartStory } from '@/hooks/use-start-story';
import type { Story } from '@shared/contracts/stories';
import { STORY_COST } from '@shared/limits';

interface StoryPartsProps {
  story: Story;
  onOpen: (storyId: string) => void;
  onSequel?: () => void;
}

/** The parts before and after this one, and the way to a new one. */
export function StoryParts({ story, onOpen, onSequel }: StoryPartsProps) {
  const { t } = useTranslation(['player', 'create']);
  const { startSequel } = useStartStory();
  const { previousPart, nextParts } = story;
  return (
    <>
      {previousPart && (
        <SheetAction
          icon="arrow-back"
          label={t('parts.previous')}
          description={previousPart.title}
          onPress={() => onOpen(previousPart.id)}
        />
      )}
      {nextParts.map(({ id, title }) => (
        <SheetAction
          key={id}
          icon="arrow-forward"
          label={t('parts.next')}
          description={title}
          onPress={() => onOpen(id)}
        />
      ))}
      <SheetAction
        icon="auto-awesome"
        label={t('create:sequel.action')}
        description={t('create:sequel.cost', { count: STORY_COST })}
        onPress={() => {
          onSequel?.();
          startSequel(story);
        }}
      />
    </>
  );
}
