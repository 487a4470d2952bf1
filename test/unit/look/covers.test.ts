import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { palettes } from '@/constants/palettes';
import { coverDesign, drawScene, signatureScene } from '@/lib/cover/scene';

const ids = [...new Set(fc.sample(fc.uuid(), { seed: 1, numRuns: 1_000 }))];

describe('a cover', () => {
  it('is the same picture whenever its story is drawn, and no other story’s', () => {
    const draw = (id) => JSON.stringify(drawScene(id));
    const pictures = ids.map(draw);
    expect([...ids].reverse().map(draw).reverse()).toEqual(pictures);
    expect(new Set(pictures).size).toBe(ids.length);
  });

  it.each(['sky', 'motif'])('has eight or more kinds of %s, and none is rare', (part) => {
    const kinds = ids.map((id) => coverDesign(id)[part]);
    const shares = [...new Set(kinds)].map(
      (kind) => kinds.filter((other) => other === kind).length / ids.length,
    );
    expect(shares.length).toBeGreaterThanOrEqual(8);
    expect(Math.min(...shares)).toBeGreaterThan(0.6 / shares.length);
  });

  it('is made of closed paths of plain numbers, since anything else crashes a phone’s SVG parser', () => {
    fc.assert(
      fc.property(fc.oneof(fc.uuid(), fc.string()), (id) => {
        const { stars, land } = drawScene(id);
        for (const { d } of [...stars, ...land]) expect(d).toMatch(/^M[MLHVQCAZmlhvqca\d .-]+Z$/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

it('ends Welcome’s scene in the colour of the screen below it', () => {
  expect(signatureScene().land.at(-1).fill).toBe(palettes.night.background);
});
