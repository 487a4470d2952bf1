import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteStoryDialog } from '@/components/library/delete-story-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet, SheetAction } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStoryStatus } from '@/hooks/use-playback';
import { addToUpNext, removeFromUpNext, useIsUpNext } from '@/hooks/use-up-next';
import { showToast } from '@/lib/stores/toast';
import type { Story } from '@shared/contracts/stories';

import { ReportSheet } from './report-sheet';
import { StoryParts } from './story-parts';

type SheetName = 'more' | 'report' | 'delete';

export function MoreButton({ story }: { story: Story }) {
  const { t } = useTranslation(['player', 'library']);
  const navigation = useAppNavigation();
  const isQueued = useIsUpNext(story.id);
  const isLoaded = useStoryStatus(story.id) !== 'idle';
  // iOS shows one sheet at a time, so the next waits until this one has gone.
  const [{ shown }, setSheets] = useState<{ shown?: SheetName; next?: SheetName }>({});
  const close = () => setSheets({});

  const toggleQueued = () => {
    close();
    if (isQueued) return removeFromUpNext(story.id);
    addToUpNext(story);
    showToast(t('library:actions.queued'));
  };
  const openPart = (storyId: string) => {
    close();
    navigation.navigate('Player', { storyId });
  };

  return (
    <>
      <IconButton icon="more-horiz" label={t('more')} onPress={() => setSheets({ shown: 'more' })} />
      <Sheet
        title={story.title}
        visible={shown === 'more'}
        onClose={close}
        onClosed={() => setSheets((now) => (now.next ? { shown: now.next } : now))}
      >
        {(isQueued || !isLoaded) && (
          <SheetAction
            icon={isQueued ? 'playlist-remove' : 'playlist-add'}
            label={t(isQueued ? 'library:actions.unqueue' : 'library:actions.queue')}
            onPress={toggleQueued}
          />
        )}
        <StoryParts story={story} onOpen={openPart} onSequel={close} />
        <SheetAction
          icon="outlined-flag"
          label={t('report.title')}
          onPress={() => setSheets({ next: 'report' })}
        />
        <SheetAction
          icon="delete-outline"
          label={t('library:actions.delete')}
          danger
          onPress={() => setSheets({ next: 'delete' })}
        />
      </Sheet>
      <ReportSheet key={story.id} story={story} visible={shown === 'report'} onClose={close} />
      <DeleteStoryDialog
        story={story}
        visible={shown === 'delete'}
        onClose={close}
        onDeleted={() => navigation.popTo('Tabs')}
      />
    </>
  );
}
