import { readFileSync } from 'node:fs';

import { MPEGDecoder } from 'mpg123-decoder';
import { beforeAll, describe, expect, it } from 'vitest';

import { bundledSounds } from '@/lib/playback/choices';
import { band, highPass, loudness } from '@/scripts/night-sounds/filters';
import { renderSounds } from '@/scripts/night-sounds/render';
import { rms, SAMPLE_RATE } from '@/scripts/night-sounds/signal';

const fileOf = (sound) => readFileSync(`assets/sounds/${sound}.mp3`);
const decibels = (ratio) => 20 * Math.log10(ratio);
const quantile = (numbers, share) =>
  Float32Array.from(numbers).sort()[Math.floor(share * (numbers.length - 1))];

function levels(samples, windowSec) {
  const size = Math.round(windowSec * SAMPLE_RATE);
  const count = Math.floor(samples.length / size);
  return Array.from({ length: count }, (_, index) =>
    decibels(rms(samples.subarray(index * size, (index + 1) * size))),
  );
}

/** The change into each entry from the one before. The first is the seam, where the end meets the start. */
const steps = (numbers) => numbers.map((value, index) => Math.abs(value - numbers.at(index - 1)));

/** How often the level climbs from its usual height to `overDb` above it. */
function peaksPerSec(samples, windowSec, overDb) {
  const curve = levels(samples, windowSec);
  const usual = quantile(curve, 0.5);
  let peaks = 0;
  let isUp = false;
  for (const level of curve) {
    if (!isUp && level > usual + overDb) peaks++;
    isUp = level > usual + (isUp ? 0 : overDb);
  }
  return peaks / (samples.length / SAMPLE_RATE);
}

const decoded = {};
beforeAll(async () => {
  for (const sound of bundledSounds) {
    const decoder = new MPEGDecoder();
    await decoder.ready;
    const { channelData, sampleRate, errors } = decoder.decode(fileOf(sound));
    decoder.free();
    expect([sampleRate, errors]).toEqual([SAMPLE_RATE, []]);
    decoded[sound] = channelData[0];
  }
}, 60_000);

it('weigh under 8 MB together', () => {
  expect(bundledSounds.reduce((sum, sound) => sum + fileOf(sound).length, 0)).toBeLessThan(8e6);
});

it('are within one decibel of each other in loudness', () => {
  const all = bundledSounds.map((sound) => loudness(decoded[sound]));
  expect(Math.max(...all) - Math.min(...all)).toBeLessThan(1);
  expect(Math.max(...all)).toBeLessThan(-25);
});

it('come from the seeded script', async () => {
  const { name, mp3 } = (await renderSounds().next()).value;
  expect(mp3.equals(fileOf(name))).toBe(true);
});

describe.each(bundledSounds)('%s', (sound) => {
  it('lasts two minutes or more, with no loud peak and no shrill top', () => {
    const samples = decoded[sound];
    expect(samples.length / SAMPLE_RATE).toBeGreaterThanOrEqual(120);
    expect(samples.every((sample) => Math.abs(sample) < 0.6)).toBe(true);
    expect(decibels(rms(highPass(samples, 8000)) / rms(samples))).toBeLessThan(-12);
  });

  it('joins itself with no click, gap or step in level', () => {
    const samples = decoded[sound];
    const [seamJump, ...nearJumps] = steps([...samples.subarray(0, 320), ...samples.subarray(-320)]);
    nearJumps.splice(319, 1);
    expect(seamJump).toBeLessThanOrEqual(Math.max(...nearJumps));

    const moments = levels(samples, 0.005);
    expect(Math.min(moments[0], moments.at(-1))).toBeGreaterThan(quantile(moments.slice(10, -10), 0.001));

    const [seamStep, ...otherSteps] = steps(levels(samples, 0.5));
    expect(seamStep).toBeLessThan(Math.min(3, Math.max(...otherSteps)));
  });
});

describe('each has its own character', () => {
  it.each([
    { sound: 'rain', events: 'drops', hz: [1000, 7000], windowSec: 0.003, overDb: 6, perSec: [3, 30] },
    { sound: 'ocean', events: 'swells', hz: [100, 4000], windowSec: 0.5, overDb: 3, perSec: [0.08, 0.13] },
    { sound: 'stream', events: 'bubbles', hz: [500, 1800], windowSec: 0.008, overDb: 5, perSec: [2, 30] },
    { sound: 'crickets', events: 'chirps', hz: [2400, 4600], windowSec: 0.05, overDb: 4, perSec: [1, 5] },
    {
      sound: 'campfire',
      events: 'crackles',
      hz: [1300, 7000],
      windowSec: 0.003,
      overDb: 14,
      perSec: [2, 20],
    },
    { sound: 'brown', events: 'no events', hz: [1000, 7000], windowSec: 0.008, overDb: 5, perSec: [0, 0] },
  ])('$sound has $events', ({ sound, hz, windowSec, overDb, perSec }) => {
    const rate = peaksPerSec(band(decoded[sound], ...hz), windowSec, overDb);
    expect(rate).toBeGreaterThanOrEqual(perSec[0]);
    expect(rate).toBeLessThanOrEqual(perSec[1]);
  });
});
