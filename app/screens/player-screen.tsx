import { PlayerHeader } from '@/components/player/player-header';
import { StoryGate } from '@/components/player/story-gate';
import { StoryPlayer } from '@/components/player/story-player';
import { useFollowQueue } from '@/hooks/use-follow-queue';
import type { ScreenProps } from '@/lib/routes';
import { ThemeScope } from '@/lib/theme/theme';

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const { storyId } = route.params;
  useFollowQueue(storyId);
  return (
    <ThemeScope name="night">
      <StoryGate storyId={storyId} header={<PlayerHeader />}>
        {(story) => <StoryPlayer story={story} />}
      </StoryGate>
    </ThemeScope>
  );
}
