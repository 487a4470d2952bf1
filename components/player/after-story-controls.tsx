import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';
import { togglePlayback, useNightStatus } from '@/hooks/use-playback';

import { NightVolume } from './night-volume';
import { MAIN_BUTTON_SIZE, PlayButton } from './play-button';

/** Takes the scrubber's place once the night sound has followed the story. */
export function AfterStoryControls() {
  const { t } = useTranslation('player');
  const status = useNightStatus();
  return (
    <View role="group" aria-label={t('nightSound.title')}>
      <NightVolume />
      <View style={styles.button}>
        <PlayButton size={MAIN_BUTTON_SIZE} status={status} onPress={togglePlayback} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', marginTop: space.sm } });
