import { describe, expect, it } from 'vitest';

import { endSpeech, levelSpeech } from '@/server/narration/mastering';

import { hum } from '../../storyteller/hum';

const RATE = 24_000;
const rms = (samples) => Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
const peak = (samples) => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

describe('mastering speech', () => {
  it('trims the silence around it, and keeps a pause inside it out of the level', () => {
    const speech = hum(8, { amplitude: 0.03 });
    speech.samples
      .fill(0, 0, RATE)
      .fill(0, 2 * RATE, 5 * RATE)
      .fill(0, 6 * RATE);
    const { samples } = levelSpeech(speech);

    expect(samples.length / RATE).toBeCloseTo(5.12);
    expect(rms(samples.subarray(0.25 * RATE, RATE))).toBeCloseTo(0.1);
  });

  it('neither clips on a click nor goes quiet for it', () => {
    const speech = hum(4, { amplitude: 0.05 });
    speech.samples[RATE] = 1;
    const { samples } = levelSpeech(speech);

    expect(peak(samples)).toBeLessThanOrEqual(0.9);
    expect(rms(samples)).toBeCloseTo(0.1);
  });

  it('fades out speech that runs past an exact length', () => {
    const samples = endSpeech(hum(12), { totalSec: 10 });

    expect(samples).toHaveLength(10 * RATE);
    expect(peak(samples.subarray(-RATE / 100))).toBeLessThan(0.005);
    expect(peak(samples.subarray(9 * RATE))).toBeCloseTo(0.2);
  });
});
