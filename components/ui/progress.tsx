import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { TOUCH_TARGET } from '@/constants/layout';
import type { ColorName } from '@/constants/palettes';
import { useTheme } from '@/lib/theme/theme';

const toFraction = (value: number) => Math.min(1, Math.max(0, value || 0));

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Without one, the bar is decoration. */
  label?: string;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar({
  value,
  label,
  color = 'primary',
  trackColor = 'border',
  height = 6,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = toFraction(value) * 100;
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      })}
      style={[shape, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const STROKE = 2.5;
const TURN_MS = 2_400;
const SPINNING_ARC = 0.35;

interface ProgressRingProps {
  /** From 0 to 1. Without it, the ring turns. */
  value?: number;
  size?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({ value, size = TOUCH_TARGET, color = 'gold', children }: ProgressRingProps) {
  const { colors } = useTheme();
  const isSpinning = value === undefined;
  const turns = useSharedValue(0);
  useEffect(() => {
    turns.set(isSpinning ? withRepeat(withTiming(1, { duration: TURN_MS, easing: Easing.linear }), -1) : 0);
  }, [isSpinning, turns]);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360 - 90}deg` }] }));

  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, fill: 'none', strokeWidth: STROKE };
  const length = 2 * Math.PI * ring.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, rotation]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} />
          <Circle
            {...ring}
            stroke={colors[color]}
            strokeLinecap={value === 0 ? 'butt' : 'round'}
            strokeDasharray={[length * toFraction(value ?? SPINNING_ARC), length]}
          />
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
