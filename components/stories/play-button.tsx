import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { toggleStory, useIsStoryPlaying } from '@/hooks/use-playback';
import type { StorySummary } from '@shared/contracts/stories';

type Look = Pick<ComponentProps<typeof IconButton>, 'variant' | 'size'>;

export function PlayButton({ story, ...look }: { story: StorySummary } & Look) {
  const { t } = useTranslation('library');
  const isPlaying = useIsStoryPlaying(story.id);
  return (
    <IconButton
      {...look}
      icon={isPlaying ? 'pause' : 'play-arrow'}
      label={t(isPlaying ? 'story.pause' : 'story.play', { title: story.title })}
      onPress={() => toggleStory(story)}
    />
  );
}
