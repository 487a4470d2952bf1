import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface AppearProps extends ViewProps {
  /** How far below its place it starts. */
  rise?: number;
  durationMs?: number;
}

/** Fades in once, when it mounts. */
export function Appear({ rise = 8, durationMs = 260, style, ...props }: AppearProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [progress, durationMs]);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: rise * (1 - progress.get()) }],
  }));
  return <Animated.View {...props} style={[style, motion]} />;
}
