import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ARCH_RATIO } from '@/components/cover/cover-arch';
import { usePlayback } from '@/hooks/use-playback';
import { FADE_MS } from '@/lib/playback/sleep-timer';

const WIDEST = 300;
const DIMMED = 0.25;
const BRIGHTEN_MS = 600;

/** Gives an arch the room that the controls leave, and dims it in step with the sleep timer's fade. */
export function FadingArt({ children }: { children: (width: number) => ReactNode }) {
  const [height, setHeight] = useState(0);
  const isDim = usePlayback(({ timer }) => timer.fading || timer.ranOut);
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
        {height > 0 && children(Math.min(WIDEST, Math.floor(height / ARCH_RATIO)))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 84 },
  art: { alignItems: 'center', justifyContent: 'center' },
});
