import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressRing } from '@/components/ui/progress';
import { TOUCH_TARGET } from '@/constants/layout';
import type { PlaybackStatus } from '@/lib/playback/playback-state';

export const MAIN_BUTTON_SIZE = 78;
const RING_INSET = 6;

interface PlayButtonProps {
  status: PlaybackStatus;
  size?: number;
  onPress: () => void;
}

/** It stays a pause button while the audio downloads, so that a slow start can be called off. */
export function PlayButton({ status, size = TOUCH_TARGET, onPress }: PlayButtonProps) {
  const { t } = useTranslation('player');
  const active = status === 'playing' || status === 'loading';
  return (
    <View>
      <IconButton
        variant="filled"
        size={size}
        icon={active ? 'pause' : 'play-arrow'}
        label={t(active ? 'pause' : 'play')}
        onPress={onPress}
      />
      {status === 'loading' && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
          <ProgressRing size={size - RING_INSET} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
