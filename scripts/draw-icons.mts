import { writeFile } from 'node:fs/promises';

import { Resvg } from '@resvg/resvg-js';

import { palettes } from '../constants/palettes';
import { lights, skies } from '../constants/skies';
import { arch, block, crescent, dome, doorway, flame, sparkle } from '../lib/cover/shapes';

const [sky] = skies;
const outline = arch(110, 0);

/** The arch of the covers, with few enough shapes to be read at the size of a fingertip. */
const emblem = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop offset="0" stop-color="${sky.near}"/>
    <stop offset="0.55" stop-color="${sky.middle}"/>
    <stop offset="0.86" stop-color="${sky.horizon}"/>
  </linearGradient>
  <clipPath id="arch"><path d="${outline}"/></clipPath>
  <g clip-path="url(#arch)">
    <rect width="100" height="110" fill="url(#sky)"/>
    <path fill="${lights.moon}" d="${crescent(49, 45, 20) + sparkle(63, 37, 7) + sparkle(18, 56, 3.5) + sparkle(83, 58, 3)}"/>
    <path fill="${sky.far}" d="M0 88Q22 80 50 88T100 86V110H0Z"/>
    <path fill="${sky.near}" d="M0 99Q25 104 50 98T100 97V110H0Z${block(72, 99, 16, 13) + dome(72, 86.2, 14, 12) + flame(87, 98, 7, 19)}"/>
    <path fill="${lights.lamp}" d="${doorway(72, 96, 4.4, 7)}"/>
  </g>
  <path d="${outline}" fill="none" stroke="${palettes.night.gold}" stroke-width="2.4" stroke-linejoin="round"/>`;

/** `share` is the emblem's part of the picture's width. Android may crop an adaptive icon to a circle of 61%. */
const pictures = [
  { name: 'icon', share: 0.66, background: palettes.night.background },
  { name: 'adaptive-icon', share: 0.42 },
  { name: 'splash', share: 0.62 },
];

for (const { name, share, background } of pictures) {
  const side = 100 / share;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${50 - side / 2} ${57 - side / 2} ${side} ${side}" width="1024" height="1024">${emblem}</svg>`;
  const png = new Resvg(svg, { background, font: { loadSystemFonts: false } }).render().asPng();
  await writeFile(new URL(`../assets/images/${name}.png`, import.meta.url), png);
}
