import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { seededRandom } from '@shared/random';

const draws = (count, draw) => Array.from({ length: count }, () => draw());

describe('a seeded generator', () => {
  it('repeats for one seed and differs for the next', () => {
    expect(draws(5, seededRandom('story-1').next)).toEqual(draws(5, seededRandom('story-1').next));
    expect(draws(5, seededRandom('story-1').next)).not.toEqual(draws(5, seededRandom('story-2').next));
    expect(seededRandom('').next()).toBe(seededRandom('').next());
  });

  it('keeps its numbers between releases, so that no saved story changes its cover', () => {
    expect(seededRandom('a').next()).toBe(0.44068409223109484);
  });

  it('stays within the bounds that it is given', () => {
    fc.assert(
      fc.property(fc.string(), fc.integer({ min: -1000, max: 1000 }), fc.nat(1000), (seed, min, span) => {
        const random = seededRandom(seed);
        for (const number of [random.int(min, min + span), random.range(min, min + span)]) {
          expect(number).toBeGreaterThanOrEqual(min);
          expect(number).toBeLessThanOrEqual(min + span);
        }
      }),
      { seed: 1 },
    );
  });

  it('picks evenly on the first draw, even from seeds that are nearly alike', () => {
    const counts = [0, 0, 0, 0];
    for (let seed = 0; seed < 4000; seed += 1) counts[seededRandom(`story-${seed}`).pick([0, 1, 2, 3])] += 1;
    for (const count of counts) expect(Math.abs(count - 1000)).toBeLessThan(100);
  });

  it('refuses to pick from nothing', () => {
    expect(() => seededRandom('a').pick([])).toThrow(RangeError);
  });
});
