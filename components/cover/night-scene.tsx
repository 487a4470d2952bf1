import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { SCENE_HEIGHT, signatureScene } from '@/lib/cover/scene';

import { Layers, SceneArt } from './scene-art';

/** Fills its box from the ground up, and melts into the night palette's background below it. */
export const NightScene = memo(function NightScene({ width, height }: { width: number; height: number }) {
  const scene = signatureScene();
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
