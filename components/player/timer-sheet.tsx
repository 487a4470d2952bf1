import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePlayback } from '@/hooks/use-playback';
import { sleepLengths } from '@/lib/playback/choices';
import { playback } from '@/lib/playback/playback';
import { changeLocalSettings, useLocalSettings } from '@/lib/stores/local-settings';

import type { SheetProps } from './sheet-props';

export function TimerSheet({ visible, onClose, withStory }: SheetProps & { withStory: boolean }) {
  const { t } = useTranslation('player');
  const sleepMinutes = useLocalSettings((settings) => settings.sleepMinutes);
  const atStoryEnd = usePlayback(({ timer }) => timer.atStoryEnd);
  const isCounting = usePlayback(({ timer, status }) => timer.remainingSec !== null && status !== 'idle');

  const choose = (choice: number | 'storyEnd') => {
    if (choice !== 'storyEnd') changeLocalSettings({ sleepMinutes: choice });
    playback.setTimer(choice);
    onClose();
  };
  const extend = () => {
    playback.addFiveMinutes();
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('timer.title')}
      footer={isCounting && <Button icon="more-time" label={t('timer.fiveMore')} onPress={extend} />}
    >
      <Text variant="small" color="muted">
        {t('timer.hint')}
      </Text>
      <ChipGroup label={t('timer.title')}>
        {sleepLengths.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            style={styles.length}
            label={minutes === 0 ? t('timer.off') : t('timer.minutes', { count: minutes })}
            selected={!atStoryEnd && minutes === sleepMinutes}
            onPress={() => choose(minutes)}
          />
        ))}
      </ChipGroup>
      {withStory && (
        <ChoiceRow
          icon="auto-stories"
          label={t('timer.storyEnd')}
          description={t('timer.storyEndHint')}
          selected={atStoryEnd}
          onPress={() => choose('storyEnd')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ length: { flexGrow: 1, flexBasis: '45%' } });
