import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/choice-row';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TOUCH_TARGET } from '@/constants/layout';
import { useNightStatus } from '@/hooks/use-playback';
import { usePreview } from '@/hooks/use-preview';
import { bundledSounds, type NightSound } from '@/lib/playback/choices';
import { changeLocalSettings, useLocalSettings } from '@/lib/stores/local-settings';

import { nightSoundIcons } from './night-sound-icons';
import { NightVolume } from './night-volume';
import type { SheetProps } from './sheet-props';

export function NightSoundSheet({ visible, onClose }: SheetProps) {
  const { t } = useTranslation('player');
  const chosen = useLocalSettings((settings) => settings.nightSound);
  const preview = usePreview();
  // While one plays, choosing another is heard at once.
  const isHeardLive = useNightStatus() === 'playing';

  const close = () => {
    preview.stop();
    onClose();
  };
  const leadingOf = (sound: NightSound) => {
    if (sound === 'none' || isHeardLive) {
      return (
        <View style={styles.icon}>
          <Icon name={nightSoundIcons[sound]} color="muted" />
        </View>
      );
    }
    const isOn = preview.statusOf({ kind: 'night', sound }) !== 'idle';
    const name = t(`nightSound.names.${sound}`);
    return (
      <IconButton
        variant={isOn ? 'filled' : 'outline'}
        icon={isOn ? 'stop' : 'play-arrow'}
        label={t(isOn ? 'nightSound.stopPreview' : 'nightSound.preview', { sound: name })}
        onPress={() => preview.toggle({ kind: 'night', sound })}
      />
    );
  };

  return (
    <Sheet visible={visible} onClose={close} title={t('nightSound.title')} footer={<NightVolume />}>
      <Text variant="small" color="muted">
        {t('nightSound.hint')}
      </Text>
      {(['none', ...bundledSounds] as const).map((sound) => (
        <ChoiceRow
          key={sound}
          label={t(`nightSound.names.${sound}`)}
          selected={sound === chosen}
          leading={leadingOf(sound)}
          onPress={() => changeLocalSettings({ nightSound: sound })}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
