import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverThumbnail } from '@/components/cover/cover-thumbnail';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { LeftToRight } from '@/components/ui/left-to-right';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { togglePlayback, toggleStory, usePlayback, useStoryPosition } from '@/hooks/use-playback';
import { formatClock } from '@/lib/playback/clock-time';
import { playback } from '@/lib/playback/playback';
import { useLocalSettings } from '@/lib/stores/local-settings';
import { useUpNext } from '@/lib/stores/up-next';
import { useTheme } from '@/lib/theme/theme';
import type { StorySummary } from '@shared/contracts/stories';

import { nightSoundIcons } from './night-sound-icons';
import { PlayButton } from './play-button';

export function MiniPlayer() {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const status = usePlayback((state) => state.status);
  const loaded = usePlayback((state) => (state.part === 'story' ? state.story : null));
  const queued = useUpNext(({ stories }) => stories[0] ?? null);
  const nightSound = useLocalSettings((settings) => settings.nightSound);
  // With nothing loaded, it offers to start the queue.
  const story = status === 'idle' ? queued : loaded;
  if (status === 'idle' && !story) return null;

  const title = story?.title ?? t(`nightSound.names.${nightSound}`);
  const open = () =>
    story ? navigation.navigate('Player', { storyId: story.id }) : navigation.navigate('NightSounds');
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <View style={styles.row}>
        <Touchable aria-label={t('mini.open', { title })} onPress={open} style={styles.opener}>
          {story ? (
            <CoverThumbnail storyId={story.id} size={TOUCH_TARGET} />
          ) : (
            <View style={[styles.sound, { backgroundColor: colors.selected }]}>
              <Icon name={nightSoundIcons[nightSound]} color="primary" />
            </View>
          )}
          <View style={styles.words}>
            <Text variant="small" weight="bold" align="start" language={story?.language} numberOfLines={1}>
              {title}
            </Text>
            <Detail story={story} />
          </View>
        </Touchable>
        <PlayButton status={status} onPress={story ? () => toggleStory(story) : togglePlayback} />
        {status !== 'idle' && (
          <IconButton icon="close" color="muted" label={t('stop')} onPress={() => playback.stop()} />
        )}
      </View>
      {loaded && <Heard story={loaded} />}
    </View>
  );
}

function Detail({ story }: { story: StorySummary | null }) {
  const { t } = useTranslation('player');
  const count = useUpNext(({ stories }) => stories.length);
  const detail = usePlayback(({ status, positionSec, timer }) => {
    if (status === 'idle') return t('upNext.count', { count });
    if (status === 'loading' || status === 'failed') return t(`mini.${status}`);
    const leftSec = story ? (story.durationSec ?? 0) - Math.floor(positionSec) : timer.remainingSec;
    return leftSec === null ? t('nightSound.title') : t('mini.left', { time: formatClock(leftSec) });
  });
  return (
    <Text variant="small" color="muted" numberOfLines={2}>
      {detail}
    </Text>
  );
}

function Heard({ story }: { story: StorySummary }) {
  const positionSec = useStoryPosition(story);
  return (
    <LeftToRight aria-hidden>
      <ProgressBar value={positionSec / (story.durationSec || 1)} height={2} />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingStart: space.gutter,
    paddingEnd: space.sm,
    gap: space.xs,
  },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  sound: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
