import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { togglePlayback, useNightStatus } from '@/hooks/use-playback';
import { type BundledSound, bundledSounds } from '@/lib/playback/choices';
import { playback } from '@/lib/playback/playback';
import { changeLocalSettings, useLocalSettings } from '@/lib/stores/local-settings';

import { FadingCover } from './fading-cover';
import { nightSoundIcons } from './night-sound-icons';
import { NightVolume } from './night-volume';
import { MAIN_BUTTON_SIZE, PlayButton } from './play-button';
import { PlaybackNotice } from './playback-notice';
import { PlayerHeader } from './player-header';
import { Tile, TimerTile } from './tile';
import { TimerSheet } from './timer-sheet';

function play(nightSound: BundledSound) {
  changeLocalSettings({ nightSound });
  playback.playNightSound();
}

export function NightSounds() {
  const { t } = useTranslation('player');
  const status = useNightStatus();
  const chosen = useLocalSettings(({ nightSound }) =>
    nightSound === 'none' ? bundledSounds[0] : nightSound,
  );
  const [isTimerOpen, setIsTimerOpen] = useState(false);

  const footer = (
    <>
      <PlaybackNotice status={status} />
      <NightVolume />
      <View style={styles.controls}>
        <TimerTile onPress={() => setIsTimerOpen(true)} />
        <PlayButton
          size={MAIN_BUTTON_SIZE}
          status={status}
          onPress={status === 'idle' ? () => play(chosen) : togglePlayback}
        />
      </View>
      <TimerSheet visible={isTimerOpen} onClose={() => setIsTimerOpen(false)} withStory={false} />
    </>
  );
  return (
    <Screen
      header={<PlayerHeader title={t('nightSound.screenTitle')} />}
      footer={footer}
      softEdge={false}
      contentStyle={styles.content}
    >
      <FadingCover seed={chosen} status={status} />
      <Text variant="small" color="muted" align="center">
        {t('nightSound.screenHint')}
      </Text>
      <View role="radiogroup" aria-label={t('nightSound.title')} style={styles.sounds}>
        {bundledSounds.map((sound) => (
          <Tile
            key={sound}
            icon={nightSoundIcons[sound]}
            value={t(`nightSound.names.${sound}`)}
            isSet={sound === chosen}
            onPress={() => play(sound)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  sounds: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
