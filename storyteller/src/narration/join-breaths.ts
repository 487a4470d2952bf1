import type { Speech } from '@shared/storyteller';

const SILENCE = 0.003;
/** Kept around the sound, so that a soft first or last consonant is not clipped. */
const MARGIN_SEC = 0.06;
const REST_SEC = 0.45;

/** Each model leaves its own amount of silence around a sentence. */
export function trimSilence({ samples, sampleRate }: Speech): Speech {
  const sounds = (sample: number) => Math.abs(sample) > SILENCE;
  const first = samples.findIndex(sounds);
  const margin = Math.round(MARGIN_SEC * sampleRate);
  const end = first < 0 ? 0 : samples.findLastIndex(sounds) + margin;
  return { samples: samples.subarray(Math.max(0, first - margin), end), sampleRate };
}

/** Sentences in a row, with an even rest between them that lengthens as the pace slows. */
export function joinBreaths(breaths: Speech[], sampleRate: number, pace: number): Speech {
  const rest = Math.round((REST_SEC / pace ** 2) * sampleRate);
  const samples = new Float32Array(
    breaths.reduce((total, breath) => total + breath.samples.length + rest, -rest),
  );
  let offset = 0;
  for (const breath of breaths) {
    samples.set(breath.samples, offset);
    offset += breath.samples.length + rest;
  }
  return { samples: samples.map((sample) => Math.max(-1, Math.min(1, sample))), sampleRate };
}
