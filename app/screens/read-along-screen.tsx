import { useTranslation } from 'react-i18next';

import { StoryGate } from '@/components/player/story-gate';
import { StoryReader } from '@/components/reader/story-reader';
import { ScreenHeader } from '@/components/ui/header';
import { useFollowQueue } from '@/hooks/use-follow-queue';
import type { ScreenProps } from '@/lib/routes';
import { useLocalSettings } from '@/lib/stores/local-settings';
import { ThemeScope } from '@/lib/theme/theme';

export function ReadAlongScreen({ route }: ScreenProps<'ReadAlong'>) {
  const { t } = useTranslation('reader');
  const { storyId } = route.params;
  const nightMode = useLocalSettings((settings) => settings.nightMode);
  useFollowQueue(storyId);
  return (
    <ThemeScope name={nightMode ? 'amber' : undefined}>
      <StoryGate storyId={storyId} header={<ScreenHeader title={t('title')} />}>
        {(story) => <StoryReader key={story.id} story={story} />}
      </StoryGate>
    </ThemeScope>
  );
}
