import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';
import { useLocalSettings } from '@/lib/stores/local-settings';

import { nightSoundIcons } from './night-sound-icons';
import { NightSoundSheet } from './night-sound-sheet';
import { SpeedSheet } from './speed-sheet';
import { Tile, TimerTile } from './tile';
import { TimerSheet } from './timer-sheet';

/** Speed, sleep timer and night sound, each with its sheet. */
export function ChoiceTiles({ withStory }: { withStory: boolean }) {
  const { t } = useTranslation('player');
  const speed = useLocalSettings((settings) => settings.speed);
  const nightSound = useLocalSettings((settings) => settings.nightSound);
  const [sheet, setSheet] = useState<'speed' | 'timer' | 'night'>();
  const close = () => setSheet(undefined);
  return (
    <View>
      <View style={styles.row}>
        <Tile
          icon="speed"
          label={t('speed.title')}
          value={t('speed.value', { speed })}
          isSet={speed !== 1}
          onPress={() => setSheet('speed')}
        />
        <TimerTile onPress={() => setSheet('timer')} />
        <Tile
          icon={nightSoundIcons[nightSound]}
          label={t('nightSound.title')}
          value={t(`nightSound.names.${nightSound}`)}
          isSet={nightSound !== 'none'}
          onPress={() => setSheet('night')}
        />
      </View>
      <SpeedSheet visible={sheet === 'speed'} onClose={close} />
      <TimerSheet visible={sheet === 'timer'} onClose={close} withStory={withStory} />
      <NightSoundSheet visible={sheet === 'night'} onClose={close} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
