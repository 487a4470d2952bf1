import { useTranslation } from 'react-i18next';

import { useStoryTitle } from '@/components/stories/use-story-title';
import { Sheet, SheetAction } from '@/components/ui/sheet';
import { useAfterClose } from '@/components/ui/use-after-close';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { useStartStory } from '@/hooks/use-start-story';
import { useFavouriteStory } from '@/hooks/use-story';
import { addToUpNext, removeFromUpNext, useIsUpNext } from '@/hooks/use-up-next';
import { showToast } from '@/lib/stores/toast';
import type { StorySummary } from '@shared/contracts/stories';
import { STORY_COST } from '@shared/limits';

interface StoryOptionsProps {
  story: StorySummary;
  visible: boolean;
  onClose: () => void;
  onDelete: () => void;
}

export function StoryOptions({ story, visible, onClose, onDelete }: StoryOptionsProps) {
  const { t } = useTranslation(['library', 'create']);
  const { errorText } = useErrorText();
  const navigation = useAppNavigation();
  const { title } = useStoryTitle(story);
  const { startSequel } = useStartStory();
  const favouring = useFavouriteStory();
  const isUpNext = useIsUpNext(story.id);
  const needsConnection = useOnline() ? {} : { disabled: true, description: t('actions.needsConnection') };

  const { closeThen, onClosed } = useAfterClose(onClose);

  function toggleFavourite() {
    favouring.mutate(
      { storyId: story.id, favourite: !story.favourite },
      { onError: (error) => showToast(errorText(error)) },
    );
  }

  function toggleUpNext() {
    if (isUpNext) return removeFromUpNext(story.id);
    addToUpNext(story);
    showToast(t('actions.queued'));
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={onClosed}>
      {story.status === 'ready' && (
        <>
          <SheetAction
            icon="menu-book"
            label={t('actions.read')}
            onPress={() => closeThen(() => navigation.navigate('ReadAlong', { storyId: story.id }))}
          />
          <SheetAction
            icon={story.favourite ? 'favorite' : 'favorite-border'}
            label={t(story.favourite ? 'actions.unfavourite' : 'actions.favourite')}
            onPress={() => closeThen(toggleFavourite)}
            {...needsConnection}
          />
          <SheetAction
            icon={isUpNext ? 'playlist-remove' : 'playlist-add'}
            label={t(isUpNext ? 'actions.unqueue' : 'actions.queue')}
            onPress={() => closeThen(toggleUpNext)}
          />
          <SheetAction
            icon="auto-awesome"
            label={t('create:sequel.action')}
            description={t('create:sequel.cost', { count: STORY_COST })}
            onPress={() => closeThen(() => startSequel(story))}
            {...needsConnection}
          />
        </>
      )}
      <SheetAction
        icon="delete-outline"
        label={t('actions.delete')}
        danger
        onPress={() => closeThen(onDelete)}
        {...needsConnection}
      />
    </Sheet>
  );
}
