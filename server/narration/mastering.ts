import type { Speech } from '@shared/storyteller';

/** Speech is followed by a pause, or is padded or faded to an exact length. */
export type Ending = { pauseSec: number } | { totalSec: number };

const BLOCK_SEC = 0.02;
/** -20 dBFS, where audiobooks sit. */
const TARGET_RMS = 0.1;
/** -60 dBFS. Nothing quieter is speech. */
const SILENT_POWER = 1e-6;
/** 15 dB under the average: the gaps between words do not count toward the level. */
const LEVEL_GATE = 0.03;
/** 35 dB under the level: a soft first or last consonant is not trimmed. */
const EDGE_GATE = 0.0003;
const EDGE_MARGIN_BLOCKS = 3;
const EDGE_FADE_SEC = 0.01;
const CUT_FADE_SEC = 0.5;
/** Peaks above the knee bend toward the ceiling, so one click does not decide a passage's level. */
const LIMITER = { knee: 0.6, ceiling: 0.9 };

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

function blockPowers(samples: Float32Array, blockLength: number): number[] {
  return Array.from({ length: Math.ceil(samples.length / blockLength) }, (_, block) => {
    let energy = 0;
    for (let index = block * blockLength; index < (block + 1) * blockLength; index++) {
      energy += (samples[index] ?? 0) ** 2;
    }
    return energy / blockLength;
  });
}

function limit(sample: number): number {
  const over = Math.abs(sample) - LIMITER.knee;
  const room = LIMITER.ceiling - LIMITER.knee;
  return over > 0 ? Math.sign(sample) * (LIMITER.knee + room * Math.tanh(over / room)) : sample;
}

/** The speech at the common level, without the silence around it. Empty if it is silent or broken. */
export function levelSpeech({ samples, sampleRate }: Speech): Speech {
  const blockLength = Math.ceil(BLOCK_SEC * sampleRate);
  const powers = blockPowers(samples, blockLength);
  const sounding = powers.filter((power) => power > SILENT_POWER);
  if (sounding.length === 0 || !powers.every(Number.isFinite))
    return { samples: new Float32Array(), sampleRate };

  const gate = mean(sounding) * LEVEL_GATE;
  const level = mean(sounding.filter((power) => power > gate));
  const isSpeech = (power: number) => power > level * EDGE_GATE;
  const start = Math.max(0, powers.findIndex(isSpeech) - EDGE_MARGIN_BLOCKS) * blockLength;
  const end = (powers.findLastIndex(isSpeech) + 1 + EDGE_MARGIN_BLOCKS) * blockLength;
  const gain = TARGET_RMS / Math.sqrt(level);
  return { samples: samples.subarray(start, end).map((sample) => limit(sample * gain)), sampleRate };
}

/** Fades both edges, so that no join clicks, and adds the silence that follows. */
export function endSpeech({ samples, sampleRate }: Speech, ending: Ending): Float32Array {
  const count = (seconds: number) => Math.round(seconds * sampleRate);
  const ended = new Float32Array(
    'totalSec' in ending ? count(ending.totalSec) : samples.length + count(ending.pauseSec),
  );
  const spoken = ended.subarray(0, samples.length);
  spoken.set(samples.subarray(0, spoken.length));

  const head = spoken.subarray(0, count(EDGE_FADE_SEC));
  const tail = spoken.subarray(-count(spoken.length < samples.length ? CUT_FADE_SEC : EDGE_FADE_SEC));
  head.set(head.map((sample, index) => (sample * index) / head.length));
  tail.set(tail.map((sample, index) => sample * (1 - (index + 1) / tail.length)));
  return ended;
}
