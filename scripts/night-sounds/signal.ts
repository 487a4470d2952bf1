import type { Random } from '@shared/random';

export const SAMPLE_RATE = 32_000;
export const LOOP_SEC = 126;
const LENGTH = SAMPLE_RATE * LOOP_SEC;
export const TAU = 2 * Math.PI;

/** One lap. Every operation here treats it as a circle, so its end always runs on into its start. */
export type Loop = Float32Array;

export const silence = (): Loop => new Float32Array(LENGTH);

export const noise = (random: Random): Loop => silence().map(() => random.range(-1, 1));

export function rms(loop: Loop): number {
  return Math.sqrt(loop.reduce((sum, sample) => sum + sample * sample, 0) / loop.length);
}

/** Adds layers, each brought to its own level first. */
export function mix(...layers: [layer: Loop, level: number][]): Loop {
  return layers.reduce((sum, [layer, level]) => {
    const gain = level / rms(layer);
    return sum.map((sample, index) => sample + gain * (layer[index] ?? 0));
  }, silence());
}

export function shape(loop: Loop, gainAt: (sec: number) => number): Loop {
  return loop.map((sample, index) => sample * gainAt(index / SAMPLE_RATE));
}

/** A smooth random curve between 1 − depth and 1 + depth, with a turn every `everySec`. */
export function drift(random: Random, everySec: number, depth: number): (sec: number) => number {
  const turns = Array.from({ length: Math.round(LOOP_SEC / everySec) }, () => random.range(-depth, depth));
  const turn = (index: number) => turns[index % turns.length] ?? 0;
  return (sec) => {
    const place = (sec / LOOP_SEC) * turns.length;
    const blend = (1 - Math.cos(Math.PI * (place % 1))) / 2;
    return 1 + turn(Math.floor(place)) * (1 - blend) + turn(Math.floor(place) + 1) * blend;
  };
}

export interface Grain {
  lengthSec: number;
  sampleAt(sec: number): number;
}

export function place(loop: Loop, atSec: number, grain: Grain): void {
  const start = Math.round(atSec * SAMPLE_RATE);
  for (let offset = 0; offset < grain.lengthSec * SAMPLE_RATE; offset++) {
    const index = (start + offset) % LENGTH;
    loop[index] = (loop[index] ?? 0) + grain.sampleAt(offset / SAMPLE_RATE);
  }
}

/** Grains at random times, like drops on a roof. */
export function scatter(random: Random, perSec: number, grainAt: (sec: number) => Grain): Loop {
  const loop = silence();
  for (let count = 0; count < perSec * LOOP_SEC; count++) {
    const atSec = random.range(0, LOOP_SEC);
    place(loop, atSec, grainAt(atSec));
  }
  return loop;
}

/** Evenly spread to the ear, which hears ratios. */
export const logRange = (random: Random, min: number, max: number) => min * (max / min) ** random.next();

/** A struck note that dies away. With `rise` its pitch climbs, as a bubble's does near the surface. */
export function ring(hz: number, decaySec: number, level: number, rise = 0): Grain {
  return {
    lengthSec: 7 * decaySec,
    sampleAt: (sec) =>
      level *
      (1 - Math.exp(-sec * hz)) *
      Math.exp(-sec / decaySec) *
      Math.sin(TAU * hz * sec * (1 + (rise * sec) / decaySec)),
  };
}
