import { lights, skies, type Sky } from '@/constants/skies';
import { type Random, seededRandom } from '@shared/random';

import { type Layer, motifs, nightSoundMotifs } from './motifs';
import { crescent, disc, path, sparkle } from './shapes';

/** A scene is 100 wide and 110 high. A square cover leaves out the top of its sky. */
export const SCENE_HEIGHT = 110;
const GROUND = 94;

export interface Scene {
  sky: Sky;
  moon: { x: number; y: number; r: number };
  /** Two sets, which breathe in turn. */
  stars: [Layer, Layer];
  /** From back to front. */
  land: Layer[];
}

function hills(random: Random, level: number, swell: number): string {
  const rise = random.pick([-1, 1]) * random.range(swell / 2, swell);
  const crossing = random.range(38, 62);
  const after = (rise * (100 - crossing)) / crossing;
  return (
    path`M0 ${level}Q${crossing / 2} ${level - rise} ${crossing} ${level}` +
    path`Q${50 + crossing / 2} ${level + after} 100 ${level}V${SCENE_HEIGHT + 1}H0Z`
  );
}

function stars(random: Random, moon: Scene['moon'], fill: string): Layer {
  const shapes = Array.from({ length: 22 }, (_, index) => {
    const [x, y] = [random.range(2, 98), random.range(2, 60)];
    if (Math.hypot(x - moon.x, y - moon.y) < moon.r + 3) return '';
    return index < 3 ? sparkle(x, y, random.range(1.6, 2.4)) : disc(x, y, random.range(0.16, 0.42));
  });
  return { d: shapes.join(''), fill };
}

/** What sets one story's cover apart at a glance. */
export function coverDesign(storyId: string) {
  const random = seededRandom(storyId);
  // The moon stays inside the arch, and above the tallest motif.
  const moon = { x: random.range(35, 65), y: random.range(32, 40), r: random.range(8, 9.5) };
  return { sky: random.pick(skies), motif: nightSoundMotifs.get(storyId) ?? random.pick(motifs), moon };
}

export function drawScene(storyId: string, { sky, motif, moon } = coverDesign(storyId)): Scene {
  const random = seededRandom(`${storyId}/details`);
  return {
    sky,
    moon,
    stars: [stars(random, moon, lights.moon), stars(random, moon, lights.star)],
    land: [
      { d: crescent(moon.x, moon.y, moon.r), fill: lights.moon },
      { d: hills(random, GROUND - 15, 7), fill: sky.far },
      { d: hills(random, GROUND - 2.6, 3), fill: sky.near },
      ...motif(random.range(44, 56), GROUND, sky),
      { d: hills(random, GROUND + 9, 4), fill: sky.ground },
    ],
  };
}

/** The app's own picture: the village under the sky whose ground is the night palette's background. */
export const signatureScene = (moon = { x: 63, y: 42, r: 8.5 }) =>
  drawScene('layluna', { sky: skies[0], motif: motifs[0], moon });
