import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { Sheet, SheetAction } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStoryStatus } from '@/hooks/use-playback';
import { addToUpNext, removeFromUpNext, useIsUpNext } from '@/hooks/use-up-next';
import { showToast } from '@/lib/stores/toast';
import type { Story } from '@shared/contracts/stories';

import { ReportSheet } from './report-sheet';
import { StoryParts } from './story-parts';

export function MoreButton({ story }: { story: Story }) {
  const { t } = useTranslation(['player', 'library']);
  const navigation = useAppNavigation();
  const isQueued = useIsUpNext(story.id);
  const isLoaded = useStoryStatus(story.id) !== 'idle';
  // iOS shows one sheet at a time, so the report waits until this one has gone.
  const [sheet, setSheet] = useState<'more' | 'beforeReport' | 'report'>();
  const close = () => setSheet(undefined);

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
      <IconButton icon="more-horiz" label={t('more')} onPress={() => setSheet('more')} />
      <Sheet
        title={story.title}
        visible={sheet === 'more'}
        onClose={close}
        onClosed={() => setSheet((now) => (now === 'beforeReport' ? 'report' : now))}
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
          onPress={() => setSheet('beforeReport')}
        />
      </Sheet>
      <ReportSheet key={story.id} story={story} visible={sheet === 'report'} onClose={close} />
    </>
  );
}
