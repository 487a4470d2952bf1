import { type Loop, rms, SAMPLE_RATE, TAU } from './signal';

type Taps = [number, number, number];

/** It first runs over the loop's last second, so that it enters the start as a next lap would. */
function biquad(loop: Loop, [b0, b1, b2]: Taps, [a0, a1, a2]: Taps): Loop {
  let first = 0;
  let second = 0;
  const step = (input: number) => {
    const output = (b0 * input + first) / a0;
    first = b1 * input - a1 * output + second;
    second = b2 * input - a2 * output;
    return output;
  };
  loop.subarray(-SAMPLE_RATE).forEach(step);
  return loop.map(step);
}

function tuning(hz: number, q: number) {
  const cos = Math.cos((TAU * hz) / SAMPLE_RATE);
  const alpha = Math.sin((TAU * hz) / SAMPLE_RATE) / (2 * q);
  const poles: Taps = [1 + alpha, -2 * cos, 1 - alpha];
  return { cos, alpha, poles };
}

export function lowPass(loop: Loop, hz: number): Loop {
  const { cos, poles } = tuning(hz, Math.SQRT1_2);
  return biquad(loop, [(1 - cos) / 2, 1 - cos, (1 - cos) / 2], poles);
}

export function highPass(loop: Loop, hz: number, q = Math.SQRT1_2): Loop {
  const { cos, poles } = tuning(hz, q);
  return biquad(loop, [(1 + cos) / 2, -1 - cos, (1 + cos) / 2], poles);
}

export const band = (loop: Loop, fromHz: number, toHz: number) => lowPass(highPass(loop, fromHz), toHz);

/** Falls 6 dB an octave above `hz`, which turns white noise brown. */
export function tilt(loop: Loop, hz: number): Loop {
  const keep = Math.exp((-TAU * hz) / SAMPLE_RATE);
  return biquad(loop, [1 - keep, 0, 0], [1, -keep, 0]);
}

function highShelf(loop: Loop, hz: number, gainDb: number): Loop {
  const { cos, alpha } = tuning(hz, Math.SQRT1_2);
  const gain = 10 ** (gainDb / 40);
  const [sum, difference, slope] = [gain + 1, gain - 1, 2 * Math.sqrt(gain) * alpha];
  return biquad(
    loop,
    [
      gain * (sum + difference * cos + slope),
      -2 * gain * (difference + sum * cos),
      gain * (sum + difference * cos - slope),
    ],
    [sum - difference * cos + slope, 2 * (difference - sum * cos), sum - difference * cos - slope],
  );
}

/** K-weighted loudness in LUFS. It needs no gate, since these sounds never pause. */
export function loudness(loop: Loop): number {
  return 20 * Math.log10(rms(highPass(highShelf(loop, 1500, 4), 38, 0.5))) - 0.691;
}
