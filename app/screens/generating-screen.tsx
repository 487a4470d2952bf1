import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { GrowingStory } from '@/components/generating/growing-story';
import { ProgressCard } from '@/components/generating/progress-card';
import { StoryFailure } from '@/components/generating/story-failure';
import { ScreenHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useStory } from '@/hooks/use-story';
import { useStoryStream } from '@/hooks/use-story-stream';
import type { ScreenProps } from '@/lib/routes';
import { ThemeScope } from '@/lib/theme/theme';

export function GeneratingScreen({ route, navigation }: ScreenProps<'Generating'>) {
  const { t } = useTranslation(['create', 'common']);
  const { storyId } = route.params;
  const story = useStory(storyId).data;
  const { status, gone, title, paragraphs } = useStoryStream(storyId);

  // The stream says "ready" a moment before the finished story, which the Player needs, has been fetched.
  const stage = status === 'ready' ? 'narrating' : status;
  const isReady = story?.status === 'ready';
  useEffect(() => {
    if (isReady) navigation.replace('Player', { storyId });
  }, [isReady, navigation, storyId]);

  const close = { label: t('common:actions.close'), onPress: navigation.goBack };
  const isUnderWay = !gone && stage !== 'failed';
  return (
    <ThemeScope name="night">
      <Screen
        header={<ScreenHeader backIcon="expand-more" backLabel={close.label} />}
        footer={isUnderWay && <ProgressCard stage={stage} />}
      >
        {isUnderWay && (
          <GrowingStory
            storyId={storyId}
            title={title}
            paragraphs={paragraphs}
            language={story?.language}
            isWriting={stage !== 'narrating'}
          />
        )}
        {stage === 'failed' && <StoryFailure story={story} />}
        {gone && (
          <EmptyState
            icon="auto-stories"
            title={t('generating.gone')}
            message={t('generating.goneHint')}
            action={close}
          />
        )}
      </Screen>
    </ThemeScope>
  );
}
