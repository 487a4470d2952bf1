import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { lights } from '@/constants/skies';
import type { Layer } from '@/lib/cover/motifs';
import { type Scene, SCENE_HEIGHT } from '@/lib/cover/scene';

export const Layers = ({ layers }: { layers: Layer[] }) =>
  layers.map((layer, index) => <Path key={index} {...layer} />);

/** A scene's sky and land, for the inside of an `Svg`. `children` come between the two. */
export function SceneArt({ scene: { sky, moon, land }, children }: { scene: Scene; children?: ReactNode }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.04} stopColor={sky.top} />
          <Stop offset={0.52} stopColor={sky.middle} />
          <Stop offset={0.76} stopColor={sky.horizon} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={lights.moon} stopOpacity={0.3} />
          <Stop offset={1} stopColor={lights.moon} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={SCENE_HEIGHT - 2} fill={`url(#${id}sky)`} />
      <Circle cx={moon.x} cy={moon.y} r={moon.r * 3} fill={`url(#${id}glow)`} />
      {children}
      <Layers layers={land} />
    </>
  );
}
