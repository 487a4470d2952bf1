import type { Random } from '@shared/random';

import { band, highPass, tilt } from './filters';
import {
  drift,
  type Grain,
  logRange,
  type Loop,
  LOOP_SEC,
  mix,
  noise,
  place,
  ring,
  scatter,
  shape,
  silence,
  TAU,
} from './signal';

const WING_STROKE_SEC = 0.034;

function chirp(hz: number, strokes: number, level: number): Grain {
  return {
    lengthSec: strokes * WING_STROKE_SEC,
    sampleAt(sec) {
      const intoStroke = sec % WING_STROKE_SEC;
      const pulse = Math.sin((Math.PI * intoStroke) / WING_STROKE_SEC) ** 4;
      // The pitch sags a little as each stroke slows.
      return level * pulse * Math.sin(TAU * hz * intoStroke * (1 - 0.7 * intoStroke));
    },
  };
}

function cricket(random: Random, hz: number, everySec: number): Loop {
  const loop = silence();
  const chirps = Math.round(LOOP_SEC / everySec);
  const nearness = drift(random, 7, 0.3);
  const phase = random.next();
  for (let index = 0; index < chirps; index++) {
    const atSec = ((index + phase + random.range(0, 0.12)) * LOOP_SEC) / chirps;
    place(loop, atSec, chirp(hz * random.range(0.995, 1.005), random.int(3, 4), nearness(atSec)));
  }
  return loop;
}

/** Four crickets at their own pitch and pace, a far chorus, and night air. */
export function crickets(random: Random): Loop {
  const air = shape(band(tilt(noise(random), 150), 70, 1500), drift(random, 6, 0.15));
  const shimmer = drift(random, 0.012, 1);
  const chorus = shape(silence().fill(1), (sec) => (shimmer(sec) - 1) * Math.sin(TAU * 3000 * sec));
  return mix(
    [air, 1],
    [chorus, 0.12],
    [cricket(random, 2600, 0.62), 0.5],
    [cricket(random, 3500, 0.47), 0.36],
    [cricket(random, 4000, 0.83), 0.22],
    [cricket(random, 4500, 0.39), 0.12],
  );
}

/** Fluttering flame, a fine crackle that comes in flurries, and the odd soft pop of wood. */
export function campfire(random: Random): Loop {
  const snap = (decaySec: number, level: number): Grain => ({
    lengthSec: 7 * decaySec,
    sampleAt: (sec) => level * Math.exp(-sec / decaySec) * random.range(-1, 1),
  });
  const flame = shape(band(tilt(noise(random), 110), 60, 900), drift(random, 0.16, 0.3));
  const hiss = shape(band(noise(random), 1500, 5000), drift(random, 1.3, 0.6));
  const flurry = drift(random, 0.35, 0.9);
  const crackle = scatter(random, 32, (sec) =>
    snap(logRange(random, 0.0003, 0.002), flurry(sec) * random.next() ** 2),
  );
  const snaps = scatter(random, 1.6, () => snap(random.range(0.003, 0.008), random.range(0.4, 1)));
  const pops = scatter(random, 0.8, () => ring(logRange(random, 300, 900), 0.004, random.range(0.5, 1)));
  return mix(
    [flame, 1],
    [hiss, 0.07],
    [band(crackle, 1300, 7000), 0.34],
    [band(snaps, 600, 4000), 0.27],
    [pops, 0.14],
  );
}

export function brown(random: Random): Loop {
  // A phone's speaker plays nothing below this, so deeper rumble would only use up the level.
  return highPass(tilt(noise(random), 90), 55);
}
