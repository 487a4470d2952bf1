import { lights, type Sky } from '@/constants/skies';

import { block, disc, dome, doorway, flame, path, peak } from './shapes';

export interface Layer {
  d: string;
  fill: string;
  opacity?: number;
}

/** Draws around `x` on ground that lies at `y`, within 36 to each side and 34 above. */
type Motif = (x: number, y: number, sky: Sky) => Layer[];

const layer = (fill: string, ...shapes: string[]): Layer => ({ fill, d: shapes.join('') });

const cypress = (x: number, y: number, height: number) =>
  flame(x, y - 3, height * 0.36, height) + block(x, y, 1, 5);
const house = (x: number, y: number, height: number) =>
  block(x, y, 9, height) + peak(x, y - height + 0.2, 12, 4.5);
const roundTree = (x: number, y: number, r: number) =>
  block(x, y, r * 0.25, r * 1.6) +
  disc(x, y - r * 2.2, r * 0.85) +
  disc(x - r * 0.65, y - r * 1.6, r * 0.65) +
  disc(x + r * 0.65, y - r * 1.6, r * 0.65) +
  disc(x, y - r * 1.55, r * 0.5);

function palm(x: number, y: number, height: number, fill: string): Layer[] {
  const [topX, topY, reach] = [x + height * 0.12, y - height, height * 0.42];
  const frond = (dx: number, dy: number) =>
    path`M${topX} ${topY}q${dx * reach * 0.55} ${(dy * 0.5 - 0.62) * reach} ${dx * reach} ${dy * reach}q${-dx * reach * 0.5} ${(-dy * 0.5 - 0.14) * reach} ${-dx * reach} ${-dy * reach}Z`;
  const fronds = (side: number) =>
    frond(0.55 * side, -0.62) + frond(side, -0.12) + frond(0.9 * side, 0.42) + frond(0.5 * side, 0.72);
  const trunk = path`M${x - 1.2} ${y}Q${x - 1} ${y - height * 0.6} ${topX - 0.6} ${topY - 1}h1.2Q${x + 0.6} ${y - height * 0.6} ${x + 1.2} ${y}Z`;
  // Mirrored fronds run anticlockwise, so they get a path of their own.
  return [layer(fill, trunk, fronds(1)), layer(fill, fronds(-1))];
}

const village: Motif = (x, y, sky) => [
  layer(
    sky.near,
    block(x, y, 14, 16),
    dome(x, y - 15.8, 12, 10),
    house(x - 14, y, 13),
    house(x + 14, y, 11.5),
    cypress(x - 26, y, 17),
    cypress(x + 25, y, 15),
    cypress(x + 31, y, 11),
  ),
  layer(
    lights.lamp,
    doorway(x, y - 8.5, 2.6, 4.4),
    doorway(x - 14, y - 6, 2.4, 4),
    doorway(x + 14, y - 5, 2.4, 4),
  ),
];

const cypresses: Motif = (x, y, sky) => [
  layer(
    sky.near,
    cypress(x - 26, y, 14),
    cypress(x + 3, y, 22),
    cypress(x + 14, y, 30),
    cypress(x + 25, y, 19),
  ),
  layer(lights.lamp, disc(x - 14, y - 9, 0.6), disc(x - 8, y - 13, 0.45), disc(x - 18, y - 14, 0.4)),
];

const boat: Motif = (x, y, sky) => [
  layer(
    lights.sail,
    path`M${x - 14} ${y - 4}Q${x - 9} ${y - 19} ${x} ${y - 29}V${y - 4}Z`,
    path`M${x + 1.6} ${y - 4}V${y - 24}Q${x + 9} ${y - 15} ${x + 12} ${y - 4}Z`,
  ),
  layer(
    sky.ground,
    path`M${x - 17} ${y - 3}H${x + 18}q-3 6 -9 6H${x - 10}q-5 0 -7 -6Z`,
    block(x + 0.8, y - 2, 0.8, 29),
  ),
  {
    ...layer(
      lights.sail,
      block(x - 3, y + 5.4, 20, 0.6),
      block(x + 24, y + 2, 8, 0.5),
      block(x - 26, y + 1, 9, 0.5),
    ),
    opacity: 0.4,
  },
];

const lanterns: Motif = (x, y, sky) => {
  const hung = [-15, 0, 15].map((dx) => ({ at: x + dx, top: y - (dx ? 24.9 : 23.2) }));
  return [
    { ...layer(lights.lamp, ...hung.map(({ at, top }) => disc(at, top + 9.5, 6.4))), opacity: 0.2 },
    layer(
      sky.near,
      block(x - 27, y, 1.4, 31),
      block(x + 27, y, 1.4, 31),
      path`M${x - 27} ${y - 29}q27 11 54 0v0.7q-27 11 -54 0Z`,
      ...hung.map(
        ({ at, top }) => block(at, top + 4, 0.5, 4) + dome(at, top + 6.6, 5, 4) + block(at, top + 13.4, 6, 7),
      ),
    ),
    layer(lights.lamp, ...hung.map(({ at, top }) => doorway(at, top + 12.4, 4, 5.4))),
  ];
};

const tent: Motif = (x, y, sky) => [
  layer(
    sky.near,
    path`M${x - 28} ${y}Q${x - 12} ${y - 10} ${x - 6} ${y - 23}Q${x} ${y - 10} ${x + 16} ${y}Z`,
    block(x - 6, y - 21, 0.6, 7),
    path`M${x - 6} ${y - 28}l5 1.5l-5 1.6Z`,
  ),
  ...palm(x + 21, y, 22, sky.near),
  layer(
    lights.lamp,
    path`M${x - 11} ${y - 1}Q${x - 7} ${y - 6} ${x - 6} ${y - 13}Q${x - 5} ${y - 6} ${x - 1} ${y - 1}Z`,
  ),
];

const garden: Motif = (x, y, sky) => {
  const tulips = [13, 19, 15, 22, 16, 12].map((height, index) => ({ at: x - 25 + index * 10, height }));
  const leaves = (at: number) =>
    path`M${at} ${y - 2}q0 -6 4.4 -8q0 6 -4.4 8ZM${at} ${y - 2}q-4 -1 -4 -6.4q4 1.4 4 6.4Z`;
  const head = (at: number, top: number) =>
    path`M${at - 2.7} ${top - 5.4}l1.5 1.6l1.2 -2.2l1.2 2.2l1.5 -1.6c1 7.6 -6.4 7.6 -5.4 0Z`;
  const heads = (parity: number) =>
    tulips.filter((_, index) => index % 2 === parity).map(({ at, height }) => head(at, y - height));
  return [
    layer(sky.near, ...tulips.map(({ at, height }) => block(at, y, 0.8, height) + leaves(at))),
    layer(lights.blossom, ...heads(0)),
    layer(lights.sail, ...heads(1)),
  ];
};

const oasis: Motif = (x, y, sky) => [
  ...palm(x - 20, y, 26, sky.near),
  ...palm(x - 5, y, 18, sky.near),
  ...palm(x + 20, y, 21, sky.near),
  { ...layer(sky.horizon, path`M${x - 10} ${y + 2}a15 2.2 0 1 1 30 0a15 2.2 0 1 1 -30 0Z`), opacity: 0.55 },
];

const orchard: Motif = (x, y, sky) => [
  layer(sky.near, roundTree(x, y, 10), roundTree(x - 23, y, 6.5), roundTree(x + 24, y, 7.5)),
  layer(
    lights.lamp,
    disc(x - 3, y - 24, 1),
    disc(x + 4, y - 21, 1),
    disc(x - 7, y - 16, 1),
    disc(x + 8, y - 14.5, 1),
    disc(x, y - 15.5, 1),
    disc(x - 25, y - 11, 0.8),
    disc(x - 21, y - 15, 0.8),
    disc(x + 22, y - 17, 0.8),
    disc(x + 28, y - 12, 0.8),
  ),
];

const minaret: Motif = (x, y, sky) => [
  layer(
    sky.near,
    block(x - 5, y, 30, 11),
    dome(x - 5, y - 10.8, 16, 13),
    dome(x - 17, y - 10.8, 5, 4.5),
    dome(x + 7, y - 10.8, 5, 4.5),
    block(x + 17, y, 3.8, 28),
    block(x + 17, y - 20, 6.4, 1.4),
    dome(x + 17, y - 27.8, 4.2, 5.5),
    cypress(x + 27, y, 13),
    cypress(x - 28, y, 15),
  ),
  layer(
    lights.lamp,
    ...[-13, -5, 3].map((dx) => doorway(x + dx, y - 3.5, 2.8, 4.8)),
    doorway(x + 17, y - 23, 1.4, 3),
  ),
];

const lighthouse: Motif = (x, y, sky) => [
  { ...layer(lights.lamp, path`M${x + 10} ${y - 25}l-42 5v-11Z`), opacity: 0.22 },
  layer(
    sky.near,
    path`M${x + 4.5} ${y}l2.7 -22h5.6l2.7 22Z`,
    block(x + 10, y - 21.5, 9, 1.3),
    block(x + 10, y - 22, 5.4, 6),
    dome(x + 10, y - 27.8, 6, 4.6),
    house(x + 22, y, 9),
  ),
  layer(
    lights.lamp,
    block(x + 10, y - 23.2, 3.6, 3.8),
    doorway(x + 22, y - 4, 2.2, 3.4),
    doorway(x + 10, y - 10, 1.6, 3),
  ),
];

export const motifs = [
  village,
  cypresses,
  boat,
  lanterns,
  tent,
  garden,
  oasis,
  orchard,
  minaret,
  lighthouse,
] as const;

/** A night sound's cover is seeded by its name, and shows where it might be heard. */
export const nightSoundMotifs = new Map<string, (typeof motifs)[number]>([
  ['rain', village],
  ['ocean', lighthouse],
  ['stream', oasis],
  ['crickets', garden],
  ['campfire', tent],
  ['brown', lanterns],
]);
