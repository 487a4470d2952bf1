import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { StoryParts } from '@/components/player/story-parts';
import { Banner } from '@/components/ui/banner';
import { CrescentDivider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsStoryPlaying } from '@/hooks/use-playback';
import { useSpokenParagraph } from '@/hooks/use-spoken-paragraph';
import { playback } from '@/lib/playback/playback';
import { useLocalSettings } from '@/lib/stores/local-settings';
import type { Story } from '@shared/contracts/stories';

import { ForTomorrow } from './for-tomorrow';
import { Paragraph } from './paragraph';
import { fontSizeOf } from './text-sizes';

/** The last lines of the paragraph before stay in view. */
const ROOM_ABOVE = 96;
/** A parent who has scrolled away to read ahead is left there for this long. */
const READ_AHEAD_MS = 30_000;
const TITLE_SCALE = 1.3;

export function StoryPages({ story }: { story: Story }) {
  const { t } = useTranslation('reader');
  const navigation = useAppNavigation();
  const fontSize = useLocalSettings(({ textSize }) => fontSizeOf(textSize));
  const isPlaying = useIsStoryPlaying(story.id);
  const spoken = useSpokenParagraph(story);
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef<number[]>([]);
  const draggedAt = useRef(0);

  useEffect(() => {
    const y = offsets.current[spoken];
    if (y !== undefined && Date.now() - draggedAt.current > READ_AHEAD_MS)
      scroller.current?.scrollTo({ y, animated });
  }, [animated, spoken]);

  function place(index: number, top: number) {
    const y = index === 0 ? 0 : top - ROOM_ABOVE;
    offsets.current[index] = y;
    if (index === spoken && isPlaying) scroller.current?.scrollTo({ y, animated: false });
  }

  function playFrom(index: number) {
    draggedAt.current = 0;
    playback.play(story, story.paragraphStartsSec[index]);
  }

  return (
    <ScrollView
      ref={scroller}
      onScrollBeginDrag={() => (draggedAt.current = Date.now())}
      contentContainerStyle={styles.page}
    >
      <Banner icon="visibility" message={t('preRead')} />
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="storyTitle"
          color="primary"
          align="center"
          size={Math.round(fontSize * TITLE_SCALE)}
          language={story.language}
        >
          {story.title}
        </Text>
        <CrescentDivider />
      </View>
      {story.text.split('\n\n').map((text, index) => (
        <Paragraph
          key={index}
          text={text}
          language={story.language}
          fontSize={fontSize}
          isSpoken={index === spoken}
          isResting={isPlaying && spoken >= 0 && index !== spoken}
          onPress={() => playFrom(index)}
          onPlaced={(top) => place(index, top)}
        />
      ))}
      <View style={styles.after}>
        <CrescentDivider />
        <ForTomorrow story={story} />
        <StoryParts story={story} onOpen={(storyId) => navigation.popTo('Player', { storyId })} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.gutter, paddingBottom: space.lg, gap: space.xs },
  heading: { marginTop: space.lg, marginBottom: space.sm, gap: space.xs },
  after: { marginTop: space.sm, gap: space.md },
});
