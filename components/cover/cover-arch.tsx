import { memo, type ReactNode, useEffect, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { drawScene, SCENE_HEIGHT } from '@/lib/cover/scene';
import { arch } from '@/lib/cover/shapes';
import { useTheme } from '@/lib/theme/theme';

import { SceneArt } from './scene-art';

export const ARCH_RATIO = SCENE_HEIGHT / 100;

const OUTLINE = arch(SCENE_HEIGHT, 0.5);
const BREATH = { duration: 3_600, easing: Easing.inOut(Easing.sin) };
const AT_REST = 0.5;

interface CoverArchProps {
  storyId: string;
  width: number;
  breathing?: boolean;
}

export const CoverArch = memo(function CoverArch({ storyId, width, breathing }: CoverArchProps) {
  const { colors } = useTheme();
  const scene = useMemo(() => drawScene(storyId), [storyId]);

  const breath = useSharedValue(AT_REST);
  useEffect(() => {
    const inAndOut = () => withRepeat(withSequence(withTiming(1, BREATH), withTiming(0, BREATH)), -1);
    breath.set(breathing ? inAndOut() : withTiming(AT_REST, BREATH));
  }, [breathing, breath]);
  // The stars are views of their own, so that breathing changes an opacity and redraws no picture.
  const waxing = useAnimatedStyle(() => ({ opacity: Math.min(1, 0.2 + 1.3 * breath.get()) }));
  const waning = useAnimatedStyle(() => ({ opacity: Math.min(1, 1.5 - 1.3 * breath.get()) }));

  return (
    <View aria-hidden style={[styles.arch, { width, height: width * ARCH_RATIO }]}>
      <InArch>
        <SceneArt scene={scene} />
        <Path d={OUTLINE} fill="none" stroke={colors.gold} strokeOpacity={0.7} strokeWidth={200 / width} />
      </InArch>
      {scene.stars.map((stars, set) => (
        <Animated.View key={set} style={[StyleSheet.absoluteFill, set === 0 ? waxing : waning]}>
          <InArch>
            <Path {...stars} />
          </InArch>
        </Animated.View>
      ))}
    </View>
  );
});

function InArch({ children }: { children: ReactNode }) {
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 100 ${SCENE_HEIGHT}`}>
      <Defs>
        <ClipPath id={id}>
          <Path d={OUTLINE} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </Svg>
  );
}

const styles = StyleSheet.create({ arch: { alignSelf: 'center' } });
