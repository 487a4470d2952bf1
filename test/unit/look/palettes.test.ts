import { describe, expect, it } from 'vitest';

import { palettes } from '@/constants/palettes';

/** WCAG 2's relative luminance and contrast ratio. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const grounds = ['background', 'surface', 'selected'];
const textOnGround = [
  ...['text', 'muted', 'primary', 'danger', 'onNotice'].flatMap((ink) =>
    grounds.map((ground) => [ink, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onNotice', 'notice'],
  ['primary', 'notice'],
  ['onHero', 'hero'],
  ['heroAccent', 'hero'],
];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  it('gives all text a contrast of 4.5', () => {
    expect(textOnGround.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  });

  it('gives the edge of a field a contrast of 3', () => {
    expect(contrast(colors.outline, colors.background)).toBeGreaterThanOrEqual(3);
  });
});
