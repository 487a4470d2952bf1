import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { LeftToRight } from '@/components/ui/left-to-right';
import { Slider } from '@/components/ui/slider';
import { space } from '@/constants/layout';
import { changeLocalSettings, useLocalSettings } from '@/lib/stores/local-settings';

/** A sound that could be set to nothing would seem broken on another night. */
const QUIETEST_PERCENT = 5;

const setVolume = (percent: number) => changeLocalSettings({ nightSoundVolume: Math.round(percent) / 100 });

export function NightVolume() {
  const { t } = useTranslation('player');
  const percent = useLocalSettings((settings) => Math.round(settings.nightSoundVolume * 100));
  return (
    <LeftToRight style={styles.row}>
      <Icon name="volume-mute" color="muted" />
      <View style={styles.slider}>
        <Slider
          label={t('nightSound.volume')}
          value={percent}
          valueText={`${percent}%`}
          min={QUIETEST_PERCENT}
          max={100}
          step={5}
          onChange={setVolume}
          onCommit={setVolume}
        />
      </View>
      <Icon name="volume-up" color="muted" />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1 },
});
