import { useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/layout';
import { clamp } from '@/lib/playback/clamp';
import { useTheme } from '@/lib/theme/theme';

import { LeftToRight } from './left-to-right';
import { ProgressBar } from './progress';

const THUMB = 18;
const STOP = 8;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface SliderProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  /** How far a screen reader's swipe or an arrow key moves it. */
  step: number;
  valueText?: string;
  /** At every move. */
  onChange?: (value: number) => void;
  /** When the finger lifts. */
  onCommit?: (value: number) => void;
  disabled?: boolean;
  /** Shows a dot at each step, and comes to rest only on those. */
  stops?: boolean;
}

export function Slider({
  label,
  value,
  min = 0,
  max,
  step,
  valueText,
  onChange,
  onCommit,
  disabled,
  stops,
}: SliderProps) {
  const { colors } = useTheme();
  const track = useRef({ pageX: 0, width: 1 });
  const [dragged, setDragged] = useState<number>();

  const snapped = (wanted: number) => (stops ? min + Math.round((wanted - min) / step) * step : wanted);
  const within = (wanted: number) => clamp(snapped(wanted), min, max);
  const fraction = max > min ? (within(dragged ?? value) - min) / (max - min) : 0;
  const valueAt = ({ nativeEvent }: GestureResponderEvent) =>
    within(min + ((nativeEvent.pageX - track.current.pageX) / track.current.width) * (max - min));

  function drag(event: GestureResponderEvent) {
    setDragged(valueAt(event));
    onChange?.(valueAt(event));
  }

  function commit(chosen: number) {
    onCommit?.(chosen);
    setDragged(undefined);
  }

  function nudge(command: string) {
    const steps = STEPS[command];
    if (!steps || disabled) return;
    const next = within(value + steps * step);
    onChange?.(next);
    commit(next);
  }

  return (
    <LeftToRight
      accessible
      // VoiceOver adjusts it only under this name: React Native gives `role="slider"` no trait on iOS.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-disabled={disabled}
      // Phones take only whole numbers here.
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      {...{ onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => nudge(nativeEvent.key) }}
      onLayout={({ nativeEvent }) => {
        track.current.width = Math.max(1, nativeEvent.layout.width - THUMB);
      }}
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        track.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB / 2;
        drag(event);
        // Keeps Android's scroll views from taking the drag over.
        return true;
      }}
      onResponderMove={drag}
      onResponderRelease={(event) => commit(valueAt(event))}
      onResponderTerminate={() => commit(dragged ?? value)}
      style={[styles.slider, disabled && styles.disabled]}
    >
      <View style={styles.untouchable}>
        {stops ? <Stops count={(max - min) / step + 1} /> : <ProgressBar value={fraction} />}
      </View>
      <View style={[styles.rail, styles.untouchable]}>
        <View style={{ flex: fraction }} />
        <View
          style={[styles.thumb, { backgroundColor: colors.primary }, dragged !== undefined && styles.held]}
        />
        <View style={{ flex: 1 - fraction }} />
      </View>
    </LeftToRight>
  );
}

function Stops({ count }: { count: number }) {
  const dot = [styles.stop, { backgroundColor: useTheme().colors.muted }];
  return (
    <View style={styles.stops}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={dot} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: (THUMB - STOP) / 2 },
  stop: { width: STOP, height: STOP, borderRadius: STOP / 2 },
  slider: { height: TOUCH_TARGET, alignSelf: 'stretch', justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
  rail: { position: 'absolute', width: '100%', height: '100%', flexDirection: 'row', alignItems: 'center' },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB / 2 },
  held: { transform: [{ scale: 1.3 }] },
  disabled: { opacity: 0.4 },
});
