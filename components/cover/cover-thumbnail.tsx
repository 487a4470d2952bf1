import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { radius } from '@/constants/layout';
import { drawScene, SCENE_HEIGHT } from '@/lib/cover/scene';

import { Layers, SceneArt } from './scene-art';

/** Closer in than the arch, so that the motif can be told at a glance. */
const VIEW_BOX = `6 ${SCENE_HEIGHT - 90} 88 88`;

export const CoverThumbnail = memo(function CoverThumbnail({
  storyId,
  size = 56,
}: {
  storyId: string;
  size?: number;
}) {
  const scene = drawScene(storyId);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: Math.min(radius.button, size / 4.5),
        overflow: 'hidden',
      }}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <SceneArt scene={scene}>
          <Layers layers={[scene.stars[0]]} />
        </SceneArt>
      </Svg>
    </View>
  );
});
