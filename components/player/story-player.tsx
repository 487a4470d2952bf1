import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/layout';
import { useIsKeptOffline } from '@/hooks/use-kept-audio';
import { useOnline } from '@/hooks/use-online';
import { playStory, usePlayback } from '@/hooks/use-playback';
import { keepStoryQuietly } from '@/lib/playback/offline-stories';
import type { Story } from '@shared/contracts/stories';

import { AfterStoryControls } from './after-story-controls';
import { ChoiceTiles } from './choice-tiles';
import { FadingCover } from './fading-cover';
import { FavouriteButton } from './favourite-button';
import { MoreButton } from './more-button';
import { PlaybackNotice } from './playback-notice';
import { PlayerFooter } from './player-footer';
import { PlayerHeader } from './player-header';
import { StoryControls } from './story-controls';
import { StoryHeading } from './story-heading';
import { UpNextStrip } from './up-next-strip';

export function StoryPlayer({ story }: { story: Story }) {
  const { t } = useTranslation('player');
  const online = useOnline();
  const isKept = useIsKeptOffline(story.id);
  const status = usePlayback((state) => (state.story?.id === story.id ? state.status : 'idle'));
  const isOver = usePlayback((state) => state.part === 'night' && state.story?.id === story.id);

  // The audio arrives while the parent reads, so that play is instant.
  useEffect(() => {
    if (online) void keepStoryQuietly(story.id);
  }, [online, story.id]);

  function notice() {
    if (!online && !isKept) return <Banner icon="cloud-off" message={t('problem.notKept')} />;
    const again = { label: t('nightSound.again'), onPress: () => playStory(story) };
    return (
      <PlaybackNotice status={status}>
        {isOver ? (
          <Banner icon="nights-stay" message={t('nightSound.afterStory')} action={again} />
        ) : (
          <UpNextStrip afterId={story.id} />
        )}
      </PlaybackNotice>
    );
  }

  const header = (
    <PlayerHeader>
      <FavouriteButton story={story} />
      <MoreButton story={story} />
    </PlayerHeader>
  );
  const footer = (
    <>
      {notice()}
      <PlayerFooter story={story} />
    </>
  );
  return (
    <Screen header={header} footer={footer} softEdge={false} contentStyle={styles.content}>
      <FadingCover seed={story.id} status={status} />
      <View>
        <StoryHeading story={story} />
        {isOver ? <AfterStoryControls /> : <StoryControls story={story} />}
      </View>
      <ChoiceTiles withStory={!isOver} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0, paddingBottom: space.xs, gap: space.lg } });
