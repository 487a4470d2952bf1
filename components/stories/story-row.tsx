import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverThumbnail } from '@/components/cover/cover-thumbnail';
import { StageRing } from '@/components/generating/progress-card';
import { useCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { radius, space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOnline } from '@/hooks/use-online';
import { useRetryStory } from '@/hooks/use-retry-story';
import type { StorySummary } from '@shared/contracts/stories';

import { PlayButton } from './play-button';
import { StoryFacts } from './story-facts';
import { useStoryTitle } from './use-story-title';

const COVER = 56;

interface StoryRowProps {
  story: StorySummary;
  detailed?: boolean;
  /** Letting go of a swipe is not a tap. */
  isSliding?: boolean;
  trailing?: ReactNode;
}

export function StoryRow({ story, detailed, isSliding, trailing }: StoryRowProps) {
  const { t } = useTranslation(['library', 'create']);
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { title, names, language } = useStoryTitle(story);
  const { status } = story;
  const open = () => navigation.navigate(status === 'ready' ? 'Player' : 'Generating', { storyId: story.id });

  return (
    <View style={styles.row}>
      <Touchable onPress={isSliding ? undefined : open} style={styles.story}>
        {!hasLargeText && <Cover story={story} />}
        <View style={styles.words}>
          <Text weight="bold" language={language} align="start" numberOfLines={3}>
            {title}
          </Text>
          {status === 'ready' ? (
            <StoryFacts story={story} names={names} detailed={detailed} />
          ) : (
            <Text variant="small" color="muted">
              {t(status === 'failed' ? 'story.failed' : `create:generating.${status}`)}
            </Text>
          )}
        </View>
      </Touchable>
      {status === 'ready' && <PlayButton story={story} variant="outline" />}
      {status === 'failed' && <RetryButton story={story} />}
      {status !== 'ready' && status !== 'failed' && <StageRing stage={status} />}
      {trailing}
    </View>
  );
}

function Cover({ story }: { story: StorySummary }) {
  const card = useCardStyle();
  if (story.status !== 'failed') return <CoverThumbnail storyId={story.id} size={COVER} />;
  return (
    <View style={[card, styles.noCover]}>
      <Icon name="nights-stay" color="muted" />
    </View>
  );
}

function RetryButton({ story }: { story: StorySummary }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { retry, isPending } = useRetryStory();
  return (
    <IconButton
      icon="refresh"
      variant="outline"
      label={t('actions.retry')}
      loading={isPending}
      disabled={!online}
      onPress={() => retry(story)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  story: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 7,
    paddingEnd: space.sm,
  },
  noCover: {
    width: COVER,
    height: COVER,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
