import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '@/components/player/play-button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { LeftToRight } from '@/components/ui/left-to-right';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { toggleStory, useStoryStatus } from '@/hooks/use-playback';
import { changeLocalSettings, useLocalSettings } from '@/lib/stores/local-settings';
import type { StorySummary } from '@shared/contracts/stories';

import { TEXT_STEPS } from './text-sizes';

export function ReaderToolbar({ story }: { story: StorySummary }) {
  const { t } = useTranslation('reader');
  const status = useStoryStatus(story.id);
  const textSize = useLocalSettings((settings) => settings.textSize);
  const nightMode = useLocalSettings((settings) => settings.nightMode);

  const letter = (size: number) => (
    <Text aria-hidden weight="bold" size={size} allowFontScaling={false}>
      {t('sizeLetter')}
    </Text>
  );

  return (
    <LeftToRight>
      <Card style={styles.bar}>
        <PlayButton status={status} onPress={() => toggleStory(story)} />
        <View style={styles.sizes}>
          {letter(14)}
          <View style={styles.slider}>
            <Slider
              label={t('textSize')}
              value={textSize}
              valueText={t('textSizeValue', { step: textSize, steps: TEXT_STEPS })}
              min={1}
              max={TEXT_STEPS}
              step={1}
              stops
              onChange={(step) => changeLocalSettings({ textSize: Math.round(step) })}
            />
          </View>
          {letter(24)}
        </View>
        <IconButton
          variant="outline"
          icon="bedtime"
          color={nightMode ? 'primary' : 'muted'}
          label={t('nightMode')}
          selected={nightMode}
          onPress={() => changeLocalSettings({ nightMode: !nightMode })}
        />
      </Card>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  sizes: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  slider: { flex: 1 },
});
