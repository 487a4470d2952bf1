import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { LeftToRight } from '@/components/ui/left-to-right';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/layout';
import { skipStory, toggleStory, useStoryStatus } from '@/hooks/use-playback';
import { SKIP_SEC } from '@/lib/playback/choices';
import type { StorySummary } from '@shared/contracts/stories';

import { MAIN_BUTTON_SIZE, PlayButton } from './play-button';
import { Scrubber } from './scrubber';

export function StoryControls({ story }: { story: StorySummary }) {
  const status = useStoryStatus(story.id);
  return (
    <LeftToRight>
      <Scrubber story={story} />
      <View style={styles.buttons}>
        <SkipButton story={story} bySec={-SKIP_SEC} />
        <PlayButton size={MAIN_BUTTON_SIZE} status={status} onPress={() => toggleStory(story)} />
        <SkipButton story={story} bySec={SKIP_SEC} />
      </View>
    </LeftToRight>
  );
}

function SkipButton({ story, bySec }: { story: StorySummary; bySec: number }) {
  const { t } = useTranslation('player');
  return (
    <Touchable
      aria-label={t(bySec < 0 ? 'skipBack' : 'skipForward')}
      onPress={() => skipStory(story, bySec)}
      style={styles.skip}
    >
      <View style={bySec > 0 && styles.mirrored}>
        <Icon name="replay" size={48} />
      </View>
      <Text
        aria-hidden
        variant="caption"
        weight="bold"
        language="en"
        allowFontScaling={false}
        style={styles.seconds}
      >
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxl },
  skip: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  seconds: { position: 'absolute', top: 22, lineHeight: 16 },
});
