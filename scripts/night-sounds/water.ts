import type { Random } from '@shared/random';

import { band, lowPass, tilt } from './filters';
import { drift, logRange, type Loop, LOOP_SEC, mix, noise, ring, scatter, shape } from './signal';

/** A distant wash, a patter on leaves, nearer drops, and now and then a drip into a puddle. */
export function rain(random: Random): Loop {
  const shower = drift(random, 9, 0.14);
  const wash = shape(band(tilt(noise(random), 1100), 220, 7000), shower);
  const patter = scatter(random, 220, (sec) =>
    ring(logRange(random, 1400, 7000), random.range(0.0003, 0.001), shower(sec) * random.next() ** 3),
  );
  const drops = scatter(random, 13, () =>
    ring(logRange(random, 600, 3000), random.range(0.0008, 0.0025), random.range(0.3, 1)),
  );
  const drips = scatter(random, 0.9, () =>
    ring(logRange(random, 900, 2200), random.range(0.008, 0.016), random.range(0.4, 1), 0.05),
  );
  return mix([wash, 1], [patter, 0.65], [drops, 0.5], [drips, 0.2]);
}

const WAVES = 13;

/** Each wave gathers low, breaks, and runs out as foam. */
export function ocean(random: Random): Loop {
  const waves = Array.from({ length: WAVES }, (_, index) => ({
    startSec: ((index + random.range(0.1, 0.35)) * LOOP_SEC) / WAVES,
    size: random.range(0.7, 1),
  }));
  const swell = (delaySec: number, peakSec: number, rest: number) => (sec: number) =>
    waves.reduce((sum, { startSec, size }) => {
      const age = ((sec - startSec - delaySec + 2 * LOOP_SEC) % LOOP_SEC) / peakSec;
      return age > 7 ? sum : sum + size * (age * Math.exp(1 - age)) ** 3;
    }, rest);
  const gather = shape(band(tilt(noise(random), 120), 60, 600), swell(0, 2.8, 0.4));
  const surf = shape(band(tilt(noise(random), 500), 250, 2600), swell(1.2, 2.1, 0.14));
  const fizz = shape(band(tilt(noise(random), 2000), 1800, 7500), drift(random, 0.04, 0.35));
  return mix([gather, 0.9], [surf, 1], [shape(fizz, swell(2, 2.5, 0.04)), 0.36]);
}

/** Running water is bubbles: many small and quick, a few large and slow. */
export function stream(random: Random): Loop {
  const bubbles = (perSec: number, fromHz: number, toHz: number) => {
    const eddy = drift(random, 0.22, 0.7);
    return scatter(random, perSec, (sec) => {
      const hz = logRange(random, fromHz, toHz);
      const level = eddy(sec) * random.range(0.3, 1) ** 2;
      return ring(hz, random.range(6, 12) / hz, level, random.range(0.02, 0.07));
    });
  };
  const flow = shape(band(tilt(noise(random), 600), 180, 4500), drift(random, 0.6, 0.15));
  const layers = mix(
    [flow, 0.6],
    [bubbles(14, 280, 650), 0.55],
    [bubbles(75, 600, 1700), 0.85],
    [bubbles(160, 1600, 4200), 0.35],
  );
  return lowPass(layers, 6000);
}
