import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { SCENE_HEIGHT, signatureScene } from '@/lib/cover/scene';

import { Layers, SceneArt } from './scene-art';

/** A box flatter than this loses the top of its sky, so there the moon rises beside the village. */
const FLAT = 0.82;
const RISING_MOON = { x: 86, y: 68, r: 4.5 };

/** Fills its box from the ground up, and melts into the night palette's background below it. */
export const NightScene = memo(function NightScene({ width, height }: { width: number; height: number }) {
  const scene = signatureScene(height / width < FLAT ? RISING_MOON : undefined);
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 100 ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <SceneArt scene={scene}>
          <Layers layers={scene.stars} />
        </SceneArt>
      </Svg>
    </View>
  );
});
