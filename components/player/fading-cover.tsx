import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ARCH_RATIO, CoverArch } from '@/components/cover/cover-arch';
import { usePlayback } from '@/hooks/use-playback';
import type { PlaybackStatus } from '@/lib/playback/playback-state';
import { FADE_MS } from '@/lib/playback/sleep-timer';

/** With less room than this, the controls have it all. */
const NARROWEST = 56;
const WIDEST = 300;
const DIMMED = 0.25;
const BRIGHTEN_MS = 600;

/** It takes the room that the controls leave, and dims in step with the sleep timer's fade. */
export function FadingCover({ seed, status }: { seed: string; status: PlaybackStatus }) {
  const [height, setHeight] = useState(0);
  const isDim = usePlayback(({ timer }) => timer.fading || timer.ranOut) && status !== 'idle';
  const width = Math.min(WIDEST, Math.floor(height / ARCH_RATIO));
  const dimming = useAnimatedStyle(() => ({
    opacity: withTiming(isDim ? DIMMED : 1, {
      duration: isDim ? FADE_MS : BRIGHTEN_MS,
      easing: Easing.linear,
      // Nothing moves, and a sudden drop in light would be the harsher of the two.
      reduceMotion: ReduceMotion.Never,
    }),
  }));
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.art, dimming]}>
        {width >= NARROWEST && <CoverArch storyId={seed} width={width} breathing={status === 'playing'} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  art: { alignItems: 'center', justifyContent: 'center' },
});
